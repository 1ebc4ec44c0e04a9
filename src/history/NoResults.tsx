import { Button } from "../components/base/Button";
import { Message } from "../components/feedback/Message";
import type { Selection } from "../data/range";
import { useAppDispatch } from "../hooks/useStore";
import { useOldestEntryQuery } from "../store/reads";
import { historyFiltersCleared } from "../store/slices/filters";

export function NoResults({
  selection: { range, topicIds, minSeverity },
}: {
  selection: Selection;
}) {
  const dispatch = useAppDispatch();
  const { data: oldest } = useOldestEntryQuery();
  if (oldest === undefined) return null;

  const words = oldest
    ? { title: "No entries match", text: "Try a longer range, more kinds or any severity." }
    : {
        title: "Nothing to count yet",
        text: "What you record in the Journal is counted and charted here.",
      };
  const isFiltered = range !== "all" || topicIds !== undefined || minSeverity !== undefined;
  return (
    <Message {...words}>
      {isFiltered && (
        <Button large label="Clear filters" onPress={() => dispatch(historyFiltersCleared())} />
      )}
    </Message>
  );
}
