import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { BLOOD_PRESSURE } from "../../data/entry";
import { presetOr30Days, type Selection } from "../../data/range";
import type { Day } from "../../data/types";
import { entryAdded, journalOpened, kindsChanged } from "../changes";

interface FiltersState {
  /** The day that Home's list begins at, or null for today. */
  homeDay: Day | null;
  history: Selection;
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
      .addCase(kindsChanged, ({ history }, { payload: kinds }) => {
        const exists = (id: string) => [...kinds, BLOOD_PRESSURE].some((topic) => topic.id === id);
        if (history.topicIds?.some(exists) === false) history.topicIds = undefined;
      })
      // A new entry would be hidden by a list that begins in the past.
      .addCase(entryAdded, (state) => {
        state.homeDay = null;
      }),
});

export const { homeDayChosen, historyFiltered, historyFiltersCleared } = filters.actions;
