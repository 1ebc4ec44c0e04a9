import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { presetOr30Days, type Selection } from "../../data/range";
import type { Day } from "../../data/types";
import { entryAdded, journalOpened } from "../changes";

interface FiltersState {
  /** The day that Home's list begins at, or null for today. */
  homeDay: Day | null;
  history: Selection;
  /** How much of that selection has been counted, while a long count is under way. */
  counted?: number;
}

const initialState: FiltersState = { homeDay: null, history: { range: "30" } };

export const filters = createSlice({
  name: "filters",
  initialState,
  reducers: {
    homeDayChosen(state, { payload }: PayloadAction<Day | null>) {
      state.homeDay = payload;
    },
    historyFiltered(state, { payload }: PayloadAction<Partial<Selection>>) {
      Object.assign(state.history, payload);
      state.counted = undefined;
    },
    summaryProgressed(state, { payload: fraction }: PayloadAction<number>) {
      state.counted = fraction < 1 ? fraction : undefined;
    },
    historyFiltersCleared(state) {
      state.history = { range: "all" };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalOpened, (_, { payload }) => ({
        homeDay: null,
        history: { range: presetOr30Days(payload.settings.lastExportRange) },
      }))
      // A new entry would be hidden by a list that begins in the past.
      .addCase(entryAdded, (state) => {
        state.homeDay = null;
      }),
});

export const { homeDayChosen, historyFiltered, historyFiltersCleared, summaryProgressed } =
  filters.actions;
