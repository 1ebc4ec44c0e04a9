import { useEffect } from "react";

import { HOUR, SECOND } from "../constants/time";
import { useDevice } from "../hooks/useDevice";
import { useInForeground } from "../hooks/useInForeground";
import { useAppDispatch } from "../hooks/useStore";
import { checkReminder } from "../store/writes/settings";

// An app that a file was shared with may read it long after the share sheet closes.
const CACHED_FILES_LIVE = 24 * HOUR;

/** Chores for each time the app comes to the front. They wait, so that a first tap never does. */
export function useUpkeep() {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const inForeground = useInForeground();

  useEffect(() => {
    if (!inForeground) return;
    const timeout = setTimeout(() => {
      // One that fails is tried again next time.
      void Promise.allSettled([
        dispatch(checkReminder()),
        files.sweep(Date.now() - CACHED_FILES_LIVE),
      ]);
    }, SECOND);
    return () => clearTimeout(timeout);
  }, [dispatch, files, inForeground]);
}
