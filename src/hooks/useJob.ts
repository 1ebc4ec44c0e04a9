import { useEffect, useRef, useState } from "react";

import type { Progress } from "../utils/progress";
import { useAttempt } from "./useAttempt";

const LONGEST_STRETCH_MS = 30;

export interface JobStatus {
  label: string;
  fraction: number;
}

export type Job = ReturnType<typeof useJob>;

/**
 * Long work that shows its progress. Cancel, or closing the screen, frees the screen at once and
 * stops the work when it next reports.
 */
export function useJob() {
  const { attempt, error } = useAttempt();
  const [status, setStatus] = useState<JobStatus | null>(null);
  const [outcome, setOutcome] = useState<string>();
  const stop = useRef(() => {});
  useEffect(() => () => stop.current(), []);

  /** `work` may end with words that say what it did. */
  function run(
    words: { label: string; failure: string },
    work: (progress: Progress) => Promise<string | void>,
  ) {
    const { label, failure } = words;
    const job = { cancelled: false, drewAt: performance.now() };

    async function progress(fraction: number) {
      if (!job.cancelled && performance.now() - job.drewAt > LONGEST_STRETCH_MS) {
        setStatus({ label, fraction });
        await new Promise((resolve) => setTimeout(resolve));
        job.drewAt = performance.now();
      }
      if (job.cancelled) throw new Error("Cancelled");
    }

    return attempt(() => {
      const cancellation = new Promise<void>((resolve) => {
        stop.current = () => {
          job.cancelled = true;
          resolve();
        };
      });
      setOutcome(undefined);
      setStatus({ label, fraction: 0 });
      return Promise.race([
        work(progress).then((said) => setOutcome(said ?? undefined)),
        cancellation,
      ]).finally(() => setStatus(null));
    }, failure);
  }

  return { run, status, outcome, error, cancel: () => stop.current() };
}
