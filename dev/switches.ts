import { useSyncExternalStore } from "react";

/** The state of the make-believe phone, which the panel and the browser tests change. */
export const switches = {
  current: {
    failNextWrite: false,
    denyNotifications: false,
    screenReaderOn: false,
    scheduledReminder: "off",
  },
};

export type Switches = typeof switches.current;

const listeners = new Set<() => void>();

export function setSwitches(changed: Partial<Switches>) {
  switches.current = { ...switches.current, ...changed };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useSwitches(): Switches {
  return useSyncExternalStore(subscribe, () => switches.current);
}
