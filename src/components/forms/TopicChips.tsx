import type { Topic } from "../../data/types";
import { Row } from "../base/Row";
import { Chip } from "./Chip";

interface Props {
  topics: Topic[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
}

export function TopicChips({ topics, chosenIds, onChange }: Props) {
  return (
    <Row wrap role="group" aria-label="Kinds">
      {topics.map(({ id, name, color }) => {
        const chosen = chosenIds.includes(id);
        const next = chosen ? chosenIds.filter((other) => other !== id) : [...chosenIds, id];
        return (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            color={color}
            chosen={chosen}
            onPress={() => onChange(next)}
          />
        );
      })}
    </Row>
  );
}
