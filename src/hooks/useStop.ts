import { formatTimeFrom } from "../data/timeText";
import { selectSettings } from "../store/slices/journal";
import { stopEvent } from "../store/writes/timing";
import { useAttempt } from "./useAttempt";
import { useAppDispatch, useAppSelector } from "./useStore";
import { useToday } from "./useTime";

/** Stop for one event. A failure shows wherever that event's Stop does, since a retry keeps its time. */
export function useStop(id: string) {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { attempt } = useAttempt();
  const error = useAppSelector((state) => {
    const tappedAt = state.timers.failedStops[id];
    if (tappedAt === undefined) return undefined;
    const time = formatTimeFrom(today, tappedAt, selectSettings(state).clock24h);
    return `The stop couldn’t be saved, so this is still running. Tap Stop again to end it at ${time}.`;
  });
  return { error, run: () => attempt(() => dispatch(stopEvent(id))) };
}
