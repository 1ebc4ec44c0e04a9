import { useState } from "react";

import { newEventNews } from "../../data/entryText";
import type { EventFields, EventKind, Instant } from "../../data/types";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectKinds } from "../../store/slices/journal";
import { addEvent } from "../../store/writes/entries";
import { type EventProblems, eventProblems } from "./eventProblems";

/** A null time stands for the moment of the tap on Save. */
interface NewEvent {
  kindId?: string;
  isPast: boolean;
  startAt: Instant | null;
  endAt: Instant | null;
  /** The "Just ended, lasted" chip that gave the times. */
  lasted?: number;
  severity: number | null;
  notes: string;
}

export const NO_KINDS = "Every kind is archived. Unarchive one, or add a new one.";

const BLANK: NewEvent = { isPast: false, startAt: null, endAt: null, severity: null, notes: "" };

function toFields(values: NewEvent, kind: EventKind, now: Instant): EventFields {
  const fields = { kindId: kind.id, severity: values.severity, notes: values.notes };
  const startAt = values.startAt ?? now;
  if (!kind.isTimed) return { ...fields, startAt, endAt: startAt };
  if (values.isPast) return { ...fields, startAt, endAt: values.endAt ?? now };
  return { ...fields, startAt: now, endAt: null };
}

export function useNewEvent() {
  const dispatch = useAppDispatch();
  const kinds = useAppSelector(selectKinds).filter(({ archived }) => !archived);
  const [values, setValues] = useState(BLANK);
  const kind = kinds.find(({ id }) => id === values.kindId) ?? kinds[0];

  return {
    kinds,
    kind,
    values,
    change: (changes: Partial<NewEvent>) => setValues((current) => ({ ...current, ...changes })),
    isChanged: values.notes !== "" || (values.severity ?? values.startAt ?? values.endAt) !== null,
    check(now: Instant): EventProblems {
      if (!kind) return { kindId: NO_KINDS };
      if (kind.isTimed && values.isPast && values.startAt === null)
        return { startAt: "Choose when it started, or how long it lasted." };
      const fields = toFields(values, kind, now);
      return eventProblems(fields, fields, now);
    },
    save: (now: Instant) => dispatch(addEvent(toFields(values, kind!, now))),
    news: kind && newEventNews(toFields(values, kind, 0), kind.name),
  };
}
