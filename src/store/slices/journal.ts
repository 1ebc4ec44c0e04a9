import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { BLOOD_PRESSURE } from "../../data/entry";
import type { EventKind, Settings, Topic } from "../../data/types";
import { journalOpened, kindsChanged, settingsChanged } from "../changes";

interface JournalState {
  /** How many times a journal has been opened: 0 while loading, and up with each restore or erase. */
  generation: number;
  /** Why the journal would not open. */
  failure: string | null;
  kinds: EventKind[];
  settings: Settings | null;
}

const initialState: JournalState = { generation: 0, failure: null, kinds: [], settings: null };

const kindsOf = (state: JournalState) => state.kinds;

export const journal = createSlice({
  name: "journal",
  initialState,
  reducers: {
    openingFailed(state, { payload }: PayloadAction<string>) {
      state.failure = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalOpened, (state, { payload: { kinds, settings } }) => ({
        generation: state.generation + 1,
        failure: null,
        kinds,
        settings,
      }))
      .addCase(kindsChanged, (state, { payload }) => {
        state.kinds = payload;
      })
      .addCase(settingsChanged, (state, { payload }) => {
        state.settings = payload;
      }),
  selectors: {
    selectKinds: kindsOf,
    selectKind: (state, id: string | undefined) => state.kinds.find((kind) => kind.id === id),
    selectTopics: createSelector(kindsOf, (kinds): Topic[] => [...kinds, BLOOD_PRESSURE]),
    // No screen mounts before the journal is open.
    selectSettings: (state) => state.settings!,
  },
});

export const { openingFailed } = journal.actions;
export const { selectKinds, selectKind, selectTopics, selectSettings } = journal.selectors;
