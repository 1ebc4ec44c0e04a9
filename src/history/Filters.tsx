import { useUnistyles } from "react-native-unistyles";

import { AppText } from "../components/base/AppText";
import { Card } from "../components/base/Card";
import { Row } from "../components/base/Row";
import { SeveritySlider } from "../components/forms/SeveritySlider";
import { TopicChips } from "../components/forms/TopicChips";
import type { Selection } from "../data/range";
import type { Topic } from "../data/types";
import { useAppDispatch } from "../hooks/useStore";
import { historyFiltered } from "../store/slices/filters";
import { FilterButton } from "./FilterButton";

export function Filters({
  selection: { topicIds, minSeverity },
  topics,
}: {
  selection: Selection;
  topics: Topic[];
}) {
  const dispatch = useAppDispatch();
  const { theme } = useUnistyles();
  const filter = (change: Partial<Selection>) => dispatch(historyFiltered(change));
  const chosen = topics.filter(({ id }) => topicIds?.includes(id));
  const chosenNames = chosen.length === 1 ? chosen[0]!.name : `${chosen.length} kinds`;

  return (
    <Row wrap>
      <FilterButton
        title="Kinds"
        unset="All kinds"
        value={topicIds && chosenNames}
        onUnset={() => filter({ topicIds: undefined })}
      >
        <TopicChips
          topics={topics}
          chosenIds={chosen.map(({ id }) => id)}
          onChange={(ids) => filter({ topicIds: ids.length > 0 ? ids : undefined })}
        />
      </FilterButton>
      <FilterButton
        title="Minimum severity"
        unset="Any severity"
        value={minSeverity ? `Severity ${minSeverity}+` : undefined}
        onUnset={() => filter({ minSeverity: undefined })}
      >
        <Card>
          <SeveritySlider
            value={minSeverity ?? null}
            color={theme.colors.secondary}
            onChange={(least) => filter({ minSeverity: least })}
          />
        </Card>
        <AppText as="small" tone="muted" centered>
          A minimum hides readings and unrated events.
        </AppText>
      </FilterButton>
    </Row>
  );
}
