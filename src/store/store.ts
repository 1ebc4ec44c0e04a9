import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { Mutex } from "async-mutex";

import { createDatabase } from "../db/database";
import type { Device } from "../device/device";
import { isEntryChange, journalOpened } from "./changes";
import { reads } from "./reads";
import type { Services } from "./services";
import { counting } from "./slices/counting";
import { filters } from "./slices/filters";
import { flags } from "./slices/flags";
import { journal } from "./slices/journal";
import { recent } from "./slices/recent";
import { timers } from "./slices/timers";
import { undo } from "./slices/undo";

const reducer = combineSlices(journal, timers, undo, recent, filters, counting, flags, reads);

export type State = ReturnType<typeof reducer>;
export type Store = ReturnType<typeof createStore>;
export type Thunk<Result = void> = ThunkAction<Promise<Result>, State, Services, UnknownAction>;

export function createStore(device: Device) {
  const services: Services = {
    device,
    db: createDatabase(device.openDatabase),
    starts: new Mutex(),
  };
  const { middleware, startListening } = createListenerMiddleware<State>();

  startListening({
    matcher: isAnyOf(isEntryChange, journalOpened),
    effect: (_, { dispatch }) => void dispatch(reads.util.invalidateTags(["entries"])),
  });
  startListening({
    predicate: (_, state, before) => state.flags !== before.flags,
    // Flags that can't be saved still hold until the app closes.
    effect: (_, { getState }) =>
      device.flagStorage.write(JSON.stringify(getState().flags)).catch(() => {}),
  });

  return configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      // The two checks log the state, which holds journal text.
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(middleware)
        .concat(reads.middleware),
    // React batches already, and this would hold each finished read back for a frame.
    enhancers: (defaults) => defaults({ autoBatch: false }),
  });
}
