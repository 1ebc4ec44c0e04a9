import { utcOffsetAt } from "../../data/days";
import { cleanText } from "../../data/text";
import type {
  Entry,
  EventEntry,
  EventFields,
  Instant,
  Reading,
  ReadingFields,
} from "../../data/types";
import { deleteEvent, insertEvents, updateEvent } from "../../db/repositories/events";
import { scrubFile } from "../../db/repositories/journal";
import { deleteReading, insertReadings, updateReading } from "../../db/repositories/readings";
import type { Sql } from "../../device/sql";
import { hasFields } from "../../utils/changedFields";
import { Refusal } from "../../utils/refusal";
import { entryAdded, entryEdited, entryRemoved } from "../changes";
import { measuresSaved } from "../slices/flags";
import type { Thunk } from "../store";

function stampNew(id: string, at: Instant, notes: string) {
  const now = Date.now();
  return {
    id,
    notes: cleanText(notes),
    utcOffsetMin: utcOffsetAt(at),
    createdAt: now,
    updatedAt: now,
  };
}

function stampEdit(at: Instant | undefined, notes: string | undefined) {
  return {
    notes: notes && cleanText(notes),
    utcOffsetMin: at === undefined ? undefined : utcOffsetAt(at),
    updatedAt: Date.now(),
  };
}

/** This takes longer as the journal grows, so the screen doesn't wait for it. */
function scrubAfterNotesGo(sql: Sql) {
  scrubFile(sql).catch(() => {});
}

function stillThere<T>(entry: T | undefined): T {
  if (!entry) throw new Refusal("This entry has been deleted, so it can’t be changed.");
  return entry;
}

export const addEvent =
  (fields: EventFields): Thunk<EventEntry> =>
  async (dispatch, _, { db, device }) => {
    const event: EventEntry = {
      type: "event",
      ...fields,
      ...stampNew(device.newId(), fields.startAt, fields.notes),
    };
    await insertEvents(db, [event]);
    dispatch(entryAdded(event));
    return event;
  };

/** Writes only `changed`, so an edit never undoes what happened to the entry meanwhile. */
export const editEvent =
  (id: string, changed: Partial<EventFields>): Thunk =>
  async (dispatch, _, { db }) => {
    if (!hasFields(changed)) return;
    const fields = { ...changed, ...stampEdit(changed.startAt, changed.notes) };
    dispatch(entryEdited(stillThere(await updateEvent(db, id, fields))));
    if (changed.notes === "") scrubAfterNotesGo(db);
  };

export const addReading =
  (fields: ReadingFields): Thunk =>
  async (dispatch, _, { db, device }) => {
    const reading: Reading = {
      type: "reading",
      ...fields,
      ...stampNew(device.newId(), fields.measuredAt, fields.notes),
    };
    await insertReadings(db, [reading]);
    dispatch(entryAdded(reading));
    dispatch(measuresSaved(reading));
  };

export const editReading =
  (id: string, changed: Partial<ReadingFields>): Thunk =>
  async (dispatch, _, { db }) => {
    if (!hasFields(changed)) return;
    const fields = { ...changed, ...stampEdit(changed.measuredAt, changed.notes) };
    const reading = stillThere(await updateReading(db, id, fields));
    dispatch(entryEdited(reading));
    if (changed.notes === "") scrubAfterNotesGo(db);
    if (changed.systolic || changed.diastolic) dispatch(measuresSaved(reading));
  };

export const removeEntry =
  ({ type, id, notes }: Entry): Thunk =>
  async (dispatch, _, { db }) => {
    await (type === "event" ? deleteEvent : deleteReading)(db, id);
    dispatch(entryRemoved({ id }));
    if (notes !== "") scrubAfterNotesGo(db);
  };
