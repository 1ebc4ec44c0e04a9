import { useState } from "react";

import { WRITE_FAILED } from "../utils/refusal";

/** For controls where a second choice counts even while the first is being written. */
export function useEveryWrite() {
  const [error, setError] = useState<string>();

  async function write(writing: Promise<unknown>) {
    setError(undefined);
    await writing.catch(() => setError(WRITE_FAILED));
  }

  return { write, error };
}
