import { useSyncExternalStore } from "react";

import { watchedValue } from "../src/utils/watchedValue";

/** The state of the make-believe phone, which the panel and the browser tests change. */
export const switches = watchedValue({
  failNextWrite: false,
  denyNotifications: false,
  screenReaderOn: false,
  scheduledReminder: "off",
});

export function setSwitches(changed: Partial<ReturnType<typeof switches.get>>) {
  switches.set({ ...switches.get(), ...changed });
}

export function useSwitches() {
  return useSyncExternalStore(switches.subscribe, switches.get);
}
