import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { callsForAdvice } from "../../data/advice";
import { isRunning } from "../../data/entry";
import { type Flags, NO_FLAGS } from "../../data/flags";
import { LONG_RUN_SNOOZE } from "../../data/timing";
import type { Instant, Reading } from "../../data/types";
import { entryEdited, entryRemoved, journalOpened } from "../changes";

export const flags = createSlice({
  name: "flags",
  initialState: NO_FLAGS,
  reducers: {
    flagsSet(state, { payload }: PayloadAction<Partial<Flags>>) {
      Object.assign(state, payload);
    },
    measuresSaved(state, { payload: { id, systolic, diastolic } }: PayloadAction<Reading>) {
      const others = state.adviceFor.filter((other) => other !== id);
      state.adviceFor = callsForAdvice(systolic, diastolic) ? [...others, id] : others;
    },
    longRunSnoozed(state, { payload }: PayloadAction<{ id: string; at: Instant }>) {
      state.snoozedUntil[payload.id] = payload.at + LONG_RUN_SNOOZE;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalOpened, (_, { payload }) => payload.flags)
      .addCase(entryEdited, (state, { payload: entry }) => {
        if (!isRunning(entry)) delete state.snoozedUntil[entry.id];
      })
      .addCase(entryRemoved, (state, { payload: { id } }) => {
        delete state.snoozedUntil[id];
        state.adviceFor = state.adviceFor.filter((other) => other !== id);
      }),
});

export const { flagsSet, measuresSaved, longRunSnoozed } = flags.actions;
