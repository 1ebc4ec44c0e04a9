import { Button } from "../components/base/Button";
import { Message } from "../components/feedback/Message";
import type { Selection } from "../data/range";
import { useAppDispatch } from "../hooks/useStore";
import { historyFiltersCleared } from "../store/slices/filters";

export function NoResults({
  selection: { range, topicIds, minSeverity },
}: {
  selection: Selection;
}) {
  const dispatch = useAppDispatch();
  if (range === "all" && !topicIds && !minSeverity) {
    return (
      <Message
        title="No entries yet"
        text="What you record in the Journal is counted and charted here."
      />
    );
  }
  return (
    <Message title="No entries match" text="Try a longer range, more kinds or any severity.">
      <Button large label="Clear filters" onPress={() => dispatch(historyFiltersCleared())} />
    </Message>
  );
}
