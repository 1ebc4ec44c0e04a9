import { useDeferredValue } from "react";

import { EntryList, type LeadingCard } from "../components/entries/EntryList";
import { ReadFailure } from "../components/feedback/ReadFailure";
import { Canvas } from "../components/frames/Canvas";
import { BLOOD_PRESSURE } from "../data/entry";
import { filterOf } from "../data/range";
import type { Summary } from "../data/summary/summary";
import type { EventKind } from "../data/types";
import { useClock } from "../hooks/useClock";
import { useEntryPages } from "../hooks/useEntryPages";
import { useAppSelector } from "../hooks/useStore";
import { selectKinds, selectTopics } from "../store/slices/journal";
import { Filters } from "./Filters";
import { KindCard } from "./KindCard";
import { NoResults } from "./NoResults";
import { PressureCard } from "./PressureCard";
import { RangeCapsule } from "./RangeCapsule";
import { Totals } from "./Totals";
import { useSummary } from "./useSummary";

function cardsOf(summary: Summary, kinds: EventKind[]): LeadingCard[] {
  const cards = kinds
    .filter(({ id }) => id in summary.kinds)
    .map((kind) => ({ id: kind.id, content: <KindCard kind={kind} summary={summary} /> }));
  if (summary.pressure)
    cards.push({ id: BLOOD_PRESSURE.id, content: <PressureCard summary={summary} /> });
  return cards.map((card) => ({ ...card, type: "card" }));
}

export function HistoryScreen() {
  const clock = useClock();
  const kinds = useAppSelector(selectKinds);
  const topics = useAppSelector(selectTopics);
  const selection = useAppSelector((state) => state.filters.history);
  const pages = useEntryPages(filterOf(selection, clock.today));
  const { summary, isError, refetch } = useSummary(selection, clock.today);
  // The totals are drawn first, and the charts and rows in a task of their own.
  const charted = useDeferredValue(summary);
  const failed = pages.failed || isError;

  function retry() {
    pages.retry();
    void refetch();
  }

  return (
    <Canvas>
      <RangeCapsule selection={selection} clock={clock} />
      <EntryList
        items={summary && charted ? [...cardsOf(charted, kinds), ...(pages.entries ?? [])] : []}
        topics={topics}
        clock={clock}
        topKey={JSON.stringify([selection, failed])}
        onEndReached={pages.loadMore}
        header={
          <>
            <Filters selection={selection} topics={topics} />
            {failed && <ReadFailure onRetry={retry} />}
            {summary?.entries === 0 ? (
              <NoResults selection={selection} />
            ) : (
              <Totals summary={summary} />
            )}
          </>
        }
      />
    </Canvas>
  );
}
