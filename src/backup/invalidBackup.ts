import { Refusal } from "../utils/refusal";

/** `cause` is one line that names what is wrong. */
export function invalidBackup(cause: string): Refusal {
  return new Refusal(`This file is not a valid backup.\n${cause}`);
}
