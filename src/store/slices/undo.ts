import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import type { EventEntry } from "../../data/types";
import { entryEdited, entryRemoved, journalOpened } from "../changes";

/** The quick entry that the Undo toast names. */
export const undo = createSlice({
  name: "undo",
  initialState: null as EventEntry | null,
  reducers: {
    undoOffered: (_, { payload }: PayloadAction<EventEntry>) => payload,
    undoLapsed: () => null,
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalOpened, () => null)
      .addMatcher(isAnyOf(entryEdited, entryRemoved), (offer, { payload }) =>
        offer?.id === payload.id ? null : offer,
      ),
});

export const { undoOffered, undoLapsed } = undo.actions;
