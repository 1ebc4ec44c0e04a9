import { durationInBrief } from "../../data/duration";
import { Button } from "../base/Button";
import { SectionHeading } from "../base/Label";
import { Row } from "../base/Row";
import { Chip } from "./Chip";

interface Props {
  heading: string;
  lengths: number[];
  chosen: number | undefined;
  /** Anything longer is not offered. */
  longest?: number;
  /** Undefined when the chosen chip is tapped again. */
  onChange: (length: number | undefined) => void;
  /** Adds a last chip that opens a picker. */
  pick?: { label: string; onPress: () => void };
}

export function LengthChips({
  heading,
  lengths,
  chosen,
  longest = Infinity,
  onChange,
  pick,
}: Props) {
  return (
    <>
      <SectionHeading text={heading} />
      <Row wrap gap={6} role="group" aria-label={heading}>
        {lengths.map((length) => (
          <Chip
            key={length}
            oneOf={5}
            role="checkbox"
            label={durationInBrief(length)}
            chosen={length === chosen}
            disabled={length > longest && length !== chosen}
            onPress={() => onChange(length === chosen ? undefined : length)}
          />
        ))}
        {pick && <Button oneOf={5} label="Pick" aria-label={pick.label} onPress={pick.onPress} />}
      </Row>
    </>
  );
}
