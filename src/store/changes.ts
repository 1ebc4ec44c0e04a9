// What SQLite has committed. The slices, reads and lists follow these and never run ahead of them.
import { createAction, isAnyOf } from "@reduxjs/toolkit";

import type { Flags } from "../data/flags";
import type { Entry, EventEntry, EventKind, Settings } from "../data/types";

/** At launch, and after a restore or an erase: all earlier state is void. */
export const journalOpened = createAction<{
  kinds: EventKind[];
  settings: Settings;
  running: EventEntry[];
  flags: Flags;
}>("journalOpened");

export const entryAdded = createAction<Entry>("entryAdded");
export const entryEdited = createAction<Entry>("entryEdited");
export const entryRemoved = createAction<Pick<Entry, "id">>("entryRemoved");
export const kindsChanged = createAction<EventKind[]>("kindsChanged");
export const settingsChanged = createAction<Settings>("settingsChanged");

export const isEntryChange = isAnyOf(entryAdded, entryEdited, entryRemoved);
