import { useEffect, useRef, useState } from "react";

import type { Progress } from "../utils/progress";
import { useAttempt } from "./useAttempt";

const LONGEST_STRETCH_MS = 30;

export interface JobStatus {
  label: string;
  fraction: number;
}

interface JobPlan {
  label: string;
  failure: string;
  /** It changes nothing and may never report again, so Cancel doesn't wait for it. */
  canHang?: boolean;
}

export type Job = ReturnType<typeof useJob>;

/** Long work that shows its progress. Cancel, or closing the screen, stops it when it next reports. */
export function useJob() {
  const { attempt, error } = useAttempt();
  const [status, setStatus] = useState<JobStatus | null>(null);
  const [outcome, setOutcome] = useState<string>();
  const stop = useRef(() => {});
  useEffect(() => () => stop.current(), []);

  /** `work` may end with words that say what it did. */
  function run(
    { label, failure, canHang }: JobPlan,
    work: (progress: Progress) => Promise<string | void>,
  ) {
    const job = { cancelled: false, drewAt: performance.now() };

    async function progress(fraction: number) {
      const isDue = fraction === 1 || performance.now() - job.drewAt > LONGEST_STRETCH_MS;
      if (isDue && !job.cancelled) {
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
          if (canHang) resolve();
        };
      });
      setOutcome(undefined);
      setStatus({ label, fraction: 0 });
      const ending = work(progress).then(
        (said) => setOutcome(said ?? undefined),
        (cause) => (job.cancelled ? undefined : Promise.reject(cause)),
      );
      return Promise.race([ending, cancellation]).finally(() => setStatus(null));
    }, failure);
  }

  return { run, status, outcome, error, cancel: () => stop.current() };
}
