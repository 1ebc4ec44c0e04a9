import { useRef, useState } from "react";

import { explain, WRITE_FAILED } from "../utils/refusal";

/** Runs one write at a time, ignoring repeats meanwhile, and keeps the words for its failure. */
export function useAttempt() {
  const underWay = useRef(false);
  const [error, setError] = useState<string>();

  /** Never rejects. Gives whether the work was done. */
  async function attempt(work: () => Promise<unknown>, failure = WRITE_FAILED): Promise<boolean> {
    if (underWay.current) return false;
    underWay.current = true;
    setError(undefined);
    const done = await work().then(
      () => true,
      (cause) => {
        setError(explain(cause, failure));
        return false;
      },
    );
    underWay.current = false;
    return done;
  }

  return { attempt, error };
}
