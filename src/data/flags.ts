import * as v from "valibot";

const flagsSchema = v.object({
  /** When to ask "Still running?" again, by event id. */
  snoozedUntil: v.optional(v.record(v.string(), v.number()), {}),
  /** The reading whose advice banner Home shows. */
  adviceFor: v.optional(v.nullable(v.string()), null),
  backupHintDismissed: v.optional(v.boolean(), false),
  /** The reminder was turned off because notifications are not allowed. */
  reminderBlocked: v.optional(v.boolean(), false),
});

export type Flags = v.InferOutput<typeof flagsSchema>;

export const NO_FLAGS: Flags = v.getDefaults(flagsSchema);

/** Flags only quieten prompts, so unreadable ones count as none. */
export function parseFlags(text: string | null): Flags {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), flagsSchema), text);
  return result.success ? result.output : NO_FLAGS;
}
