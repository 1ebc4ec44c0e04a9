import { EntryList } from "../components/entries/EntryList";
import { ReadFailure } from "../components/feedback/ReadFailure";
import { Canvas } from "../components/frames/Canvas";
import { spanOfDays } from "../data/days";
import { useClock } from "../hooks/useClock";
import { useEntryPages } from "../hooks/useEntryPages";
import { useAppSelector } from "../hooks/useStore";
import { selectTopics } from "../store/slices/journal";
import { BackupHint } from "./BackupHint";
import { DateCapsule } from "./DateCapsule";
import { EmptyJournal } from "./EmptyJournal";
import { QuickRow } from "./QuickRow";
import { ReadingAdvice } from "./ReadingAdvice";
import { Timers } from "./timers/Timers";
import { UndoToast } from "./UndoToast";

export function HomeScreen() {
  const clock = useClock();
  const topics = useAppSelector(selectTopics);
  const day = useAppSelector((state) => state.filters.homeDay);
  const lastAddedId = useAppSelector((state) => state.recent.addedId);
  const { entries, failed, loadMore, retry } = useEntryPages({
    hideRunning: true,
    to: day ? spanOfDays(day).to : undefined,
  });

  return (
    <Canvas>
      <DateCapsule day={day} today={clock.today} />
      <EntryList
        items={entries ?? []}
        topics={topics}
        clock={clock}
        topKey={`${day} ${lastAddedId} ${failed}`}
        onEndReached={loadMore}
        header={
          <>
            <Timers clock={clock} />
            <ReadingAdvice clock={clock} />
            <QuickRow />
            <BackupHint listed={entries?.length ?? 0} />
            {failed && <ReadFailure onRetry={retry} />}
            {!failed && entries?.length === 0 && <EmptyJournal day={day} />}
          </>
        }
      />
      <UndoToast />
    </Canvas>
  );
}
