import { problemWith, rules } from "../../data/fieldRules";
import { timeProblems } from "../../data/timing";
import type { EventFields, Instant } from "../../data/types";

export type EventProblems = Partial<Record<keyof EventFields, string>>;

export function eventProblems(
  fields: EventFields,
  changed: Partial<EventFields>,
  now: Instant,
): EventProblems {
  return { ...timeProblems(fields, changed, now), notes: problemWith(rules.notes, fields.notes) };
}
