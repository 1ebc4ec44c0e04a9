import { resumableUntil } from "../data/timing";
import type { EventEntry } from "../data/types";
import { selectKind } from "../store/slices/journal";
import { selectRunning } from "../store/slices/timers";
import { resumeEvent } from "../store/writes/timing";
import { useAttempt } from "./useAttempt";
import { useAppDispatch, useAppSelector } from "./useStore";
import { useIsBefore } from "./useTime";

/** Resume after a mistaken Stop, for as long as that is on offer. */
export function useResume(event: EventEntry) {
  const dispatch = useAppDispatch();
  const { attempt, error } = useAttempt();
  const until = useAppSelector((state) =>
    selectKind(state, event.kindId)?.isTimed ? resumableUntil(event, selectRunning(state)) : null,
  );
  const offered = useIsBefore(until);
  return { offered, error, run: () => attempt(() => dispatch(resumeEvent(event))) };
}
