import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import type { EventEntry, Instant } from "../../data/types";
import { entryAdded, entryEdited, entryRemoved, journalOpened } from "../changes";

interface TimersState {
  running: EventEntry[];
  /** The latest event to stop, whose card stays until Done or the next start. */
  justStopped: EventEntry | null;
  /** When Stop was first tapped, by event id, for a stop that could not be written. */
  failedStops: Record<string, Instant>;
}

const initialState: TimersState = {
  running: [],
  justStopped: null,
  failedStops: {},
};

function dropCard(state: TimersState, id: string) {
  state.running = state.running.filter((event) => event.id !== id);
  if (state.justStopped?.id === id) state.justStopped = null;
  delete state.failedStops[id];
}

function follow(state: TimersState, event: EventEntry) {
  const place = state.running.findIndex(({ id }) => id === event.id);
  const wasRunning = place >= 0;
  if (event.endAt === null && wasRunning) {
    state.running[place] = event;
  } else if (event.endAt === null) {
    state.running.push(event);
    state.justStopped = null;
  } else if (wasRunning) {
    dropCard(state, event.id);
    state.justStopped = event;
  } else if (state.justStopped?.id === event.id) {
    state.justStopped = event;
  }
}

export const timers = createSlice({
  name: "timers",
  initialState,
  reducers: {
    stopFailed(state, { payload }: PayloadAction<{ id: string; tappedAt: Instant }>) {
      state.failedStops[payload.id] = payload.tappedAt;
    },
    stoppedCardClosed(state, { payload: id }: PayloadAction<string>) {
      dropCard(state, id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(journalOpened, (_, { payload: { running } }) => ({
        ...initialState,
        running,
      }))
      .addCase(entryRemoved, (state, { payload }) => dropCard(state, payload.id))
      .addMatcher(isAnyOf(entryAdded, entryEdited), (state, { payload }) => {
        if (payload.type === "event") follow(state, payload);
      }),
  selectors: {
    selectRunning: (state) => state.running,
    selectKindIsRunning: (state, kindId: string | undefined) =>
      state.running.some((event) => event.kindId === kindId),
  },
});

export const { stopFailed, stoppedCardClosed } = timers.actions;
export const { selectRunning, selectKindIsRunning } = timers.selectors;
