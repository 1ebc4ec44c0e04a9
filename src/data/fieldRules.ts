// Each field's rule is declared here once, for the forms and for restore.
import * as v from "valibot";

import { formatCount } from "../utils/counts";
import { cleanText, countCharacters } from "./text";

interface Bounds {
  min: number;
  max: number;
}

export const BOUNDS = {
  severity: { min: 1, max: 10 },
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  pulse: { min: 30, max: 220 },
} satisfies Record<string, Bounds>;

export const NOTES_LIMIT = 2000;
const NAME_LIMIT = 40;

function wholeNumber(label: string, { min, max }: Bounds) {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return v.pipe(
    v.number(message),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, message),
  );
}

function textUpTo(label: string, limit: number) {
  return v.pipe(
    v.string(`${label} must be text.`),
    v.transform(cleanText),
    v.check(
      (text) => countCharacters(text) <= limit,
      `${label} can have at most ${formatCount(limit)} characters.`,
    ),
  );
}

export const rules = {
  severity: v.nullable(wholeNumber("Severity", BOUNDS.severity)),
  systolic: wholeNumber("Systolic", BOUNDS.systolic),
  diastolic: wholeNumber("Diastolic", BOUNDS.diastolic),
  pulse: v.nullable(wholeNumber("Pulse", BOUNDS.pulse)),
  notes: textUpTo("Notes", NOTES_LIMIT),
  kindName: v.pipe(
    textUpTo("A name", NAME_LIMIT),
    v.check((name) => name.trim() !== "", "A kind needs a name."),
  ),
};

/** The message of the first rule that `value` breaks. */
export function problemWith(rule: v.GenericSchema, value: unknown): string | undefined {
  return v.safeParse(rule, value).issues?.[0].message;
}

const [EARLIEST, LATEST] = [Date.UTC(1900, 0), Date.UTC(2200, 0)];

/** A slip in the year would stretch the calendar and all-time summaries over millennia. */
export function instantProblem(at: number): string | undefined {
  return at >= EARLIEST && at < LATEST ? undefined : "The year must be from 1900 to 2199.";
}

export function timeOrderProblem(startAt: number, endAt: number | null): string | undefined {
  return endAt !== null && endAt < startAt ? "The end can’t be before the start." : undefined;
}

export function pressureOrderProblem(systolic: number, diastolic: number): string | undefined {
  return systolic <= diastolic ? "Systolic must be greater than diastolic." : undefined;
}
