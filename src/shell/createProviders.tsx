import type { PropsWithChildren } from "react";
import { Provider } from "react-redux";

import type { Device } from "../device/device";
import { DeviceContext } from "../hooks/useDevice";
import { createStore } from "../store/store";
import { openJournal } from "../store/writes/journal";

/** Makes the store outside React, so it outlives any remount, and opens the journal meanwhile. */
export function createProviders(device: Device) {
  const store = createStore(device);
  void store.dispatch(openJournal());

  return function Providers({ children }: PropsWithChildren) {
    return (
      <Provider store={store}>
        <DeviceContext value={device}>{children}</DeviceContext>
      </Provider>
    );
  };
}
