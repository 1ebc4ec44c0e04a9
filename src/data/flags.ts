import * as v from "valibot";

const flagsSchema = v.object({
  /** When to ask "Still running?" again, by event id. */
  snoozedUntil: v.optional(v.record(v.string(), v.number()), {}),
  /** The readings whose advice has not been dismissed. */
  adviceFor: v.optional(v.array(v.string()), []),
  backupHintDismissed: v.optional(v.boolean(), false),
  /** So the last backup says nothing about what is in the journal now. */
  restoredSinceBackup: v.optional(v.boolean(), false),
  /** The reminder was turned off because notifications are not allowed. */
  reminderBlocked: v.optional(v.boolean(), false),
});

export type Flags = v.InferOutput<typeof flagsSchema>;

export const NO_FLAGS: Flags = v.parse(flagsSchema, {});

/** Flags only decide which notices show, so unreadable ones must not stop a launch. */
export function parseFlags(text: string | null): Flags {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), flagsSchema), text);
  return result.success ? result.output : NO_FLAGS;
}
