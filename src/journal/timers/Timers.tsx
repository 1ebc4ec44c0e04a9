import { Sheet } from "../../components/frames/Sheet";
import type { Clock } from "../../data/timeText";
import type { EventEntry } from "../../data/types";
import { useSheet } from "../../hooks/useSheet";
import { useAppSelector } from "../../hooks/useStore";
import { selectRunning } from "../../store/slices/timers";
import { AdjustTimes } from "./AdjustTimes";
import { RateRunning } from "./RateRunning";
import { RunningCard } from "./RunningCard";
import { StoppedCard } from "./StoppedCard";

/** The cards that head Home, and the sheets that they open. */
export function Timers({ clock }: { clock: Clock }) {
  const running = useAppSelector(selectRunning);
  const justStopped = useAppSelector((state) => state.timers.justStopped);
  const adjusting = useSheet<EventEntry>();
  const rating = useSheet<EventEntry>();

  return (
    <>
      {running.map((event) => (
        <RunningCard
          key={event.id}
          event={event}
          clock={clock}
          compact={running.length > 1}
          onAdjust={adjusting.open}
          onRate={rating.open}
        />
      ))}
      {justStopped && (
        <StoppedCard
          key={justStopped.id}
          event={justStopped}
          clock={clock}
          onAdjust={adjusting.open}
        />
      )}
      {adjusting.subject && (
        <AdjustTimes
          key={adjusting.openings}
          sheet={adjusting}
          event={adjusting.subject}
          clock={clock}
        />
      )}
      <Sheet control={rating} title="Severity at its worst">
        {rating.subject && <RateRunning event={rating.subject} onDone={rating.close} />}
      </Sheet>
    </>
  );
}
