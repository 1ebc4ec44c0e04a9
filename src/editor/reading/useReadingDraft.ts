import { useState } from "react";

import type { Instant, Reading, ReadingFields } from "../../data/types";
import { useAppDispatch } from "../../hooks/useStore";
import { useLatestReadingQuery } from "../../store/reads";
import { addReading, editReading } from "../../store/writes/entries";
import { changedFields, hasFields } from "../../utils/changedFields";
import { type Measure, parseWholeNumber, readingProblems } from "./readingInput";

/** The measures are as typed. A null time stands for the moment of the tap on Save. */
interface ReadingValues
  extends Record<Measure, string>, Pick<ReadingFields, "arm" | "position" | "notes"> {
  measuredAt: Instant | null;
}

function toValues(reading: Partial<Reading>): ReadingValues {
  return {
    systolic: String(reading.systolic ?? ""),
    diastolic: String(reading.diastolic ?? ""),
    pulse: String(reading.pulse ?? ""),
    arm: reading.arm ?? "unknown",
    position: reading.position ?? "sitting",
    measuredAt: reading.measuredAt ?? null,
    notes: reading.notes ?? "",
  };
}

function toFields(values: ReadingValues, now: Instant): ReadingFields {
  return {
    ...values,
    systolic: parseWholeNumber(values.systolic) ?? NaN,
    diastolic: parseWholeNumber(values.diastolic) ?? NaN,
    pulse: parseWholeNumber(values.pulse),
    measuredAt: values.measuredAt ?? now,
  };
}

/** A stored reading's form or, without one, a new reading's, with the last one's arm and position. */
export function useReadingDraft(stored?: Reading) {
  const dispatch = useAppDispatch();
  const { data: latest } = useLatestReadingQuery(undefined, { skip: stored !== undefined });
  const habits = latest?.type === "reading" ? { arm: latest.arm, position: latest.position } : {};
  const initial = toValues(stored ?? habits);
  const [edits, setEdits] = useState<Partial<ReadingValues>>({});
  const values = { ...initial, ...edits };

  return {
    values,
    change: (more: Partial<ReadingValues>) => setEdits((current) => ({ ...current, ...more })),
    isChanged: hasFields(changedFields(initial, edits)),
    check(now: Instant) {
      const fields = toFields(values, now);
      return readingProblems(fields, stored ? changedFields(stored, fields) : fields, now);
    },
    save(now: Instant) {
      const fields = toFields(values, now);
      return dispatch(
        stored ? editReading(stored.id, changedFields(stored, fields)) : addReading(fields),
      );
    },
  };
}
