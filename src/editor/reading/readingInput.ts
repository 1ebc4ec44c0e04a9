import { BOUNDS, pressureOrderProblem, problemWith, rules } from "../../data/fieldRules";
import { enteredTimeProblem } from "../../data/timing";
import type { Instant, ReadingFields } from "../../data/types";

export type Measure = "systolic" | "diastolic" | "pulse";
export type ReadingProblems = Partial<Record<keyof ReadingFields, string>>;

// The zeros of the Arabic, Persian, Devanagari and full-width digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0xff10];

function toLatinDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Null for a blank field, and NaN for anything but digits. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.trim().replace(/\D/g, toLatinDigit);
  if (digits === "") return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Whether the focus can move on: the value is in range, and no further digit could keep it so. */
export function isComplete(measure: Measure, text: string): boolean {
  const value = parseWholeNumber(text);
  return value !== null && !problemWith(rules[measure], value) && value * 10 > BOUNDS[measure].max;
}

export function readingProblems(
  fields: ReadingFields,
  changed: Partial<ReadingFields>,
  now: Instant,
): ReadingProblems {
  const systolic = problemWith(rules.systolic, fields.systolic);
  const diastolic = problemWith(rules.diastolic, fields.diastolic);
  return {
    systolic:
      systolic ?? (diastolic ? undefined : pressureOrderProblem(fields.systolic, fields.diastolic)),
    diastolic,
    pulse: problemWith(rules.pulse, fields.pulse),
    measuredAt: enteredTimeProblem(changed.measuredAt, now),
    notes: problemWith(rules.notes, fields.notes),
  };
}
