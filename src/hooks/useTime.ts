// Values that follow the wall clock. Each redraws its component only when it changes, sleeps in
// the background, and is read afresh in the first render after the app returns.
import { useCallback, useSyncExternalStore } from "react";

import { MINUTE, SECOND } from "../constants/time";
import { dayOf } from "../data/days";
import { elapsed } from "../data/timing";
import type { Day, Instant } from "../data/types";
import { useInForeground } from "./useInForeground";

/** Looks at `read` every `period`, in step with `origin`. A null origin pauses it. */
function useOnTheBeat<T>(origin: Instant | null, period: number, read: (now: Instant) => T): T {
  const inForeground = useInForeground();
  const subscribe = useCallback(
    (look: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      function beat(from: Instant) {
        look();
        const sinceBeat = (((Date.now() - from) % period) + period) % period;
        timeout = setTimeout(() => beat(from), period - sinceBeat);
      }
      if (inForeground && origin !== null) beat(origin);
      return () => clearTimeout(timeout);
    },
    [inForeground, origin, period],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}

const wholeSeconds = (ms: number) => Math.floor(ms / SECOND) * SECOND;

/** Whole seconds since `startAt`, in milliseconds. */
export function useElapsed(startAt: Instant, paused: boolean): number {
  return useOnTheBeat(paused ? null : startAt, SECOND, (now) =>
    wholeSeconds(elapsed({ startAt, endAt: null }, now)),
  );
}

export function useIsBefore(deadline: Instant | null): boolean {
  return useOnTheBeat(deadline, MINUTE, (now) => deadline !== null && now < deadline);
}

export function useToday(): Day {
  return useOnTheBeat(0, MINUTE, dayOf);
}

/** The time to the second, or null while it isn't wanted. */
export function useNow(wanted: boolean): Instant | null {
  return useOnTheBeat(wanted ? 0 : null, SECOND, (now) => (wanted ? wholeSeconds(now) : null));
}
