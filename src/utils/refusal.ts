/** An error whose message is written for the user: what happened and what to do. */
export class Refusal extends Error {}

export const WRITE_FAILED =
  "That couldn’t be saved, so nothing has changed. Check that the phone has free space and try again.";

/** Other errors may quote journal text, so they are neither shown nor logged. */
export function explain(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}
