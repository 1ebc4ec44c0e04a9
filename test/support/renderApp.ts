import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { datePicker } from "../../src/device/expo/datePicker";
import { createProviders } from "../../src/shell/createProviders";
import { launch } from "./headlessApp";
import { createTestDevice } from "./testDevice";

export const local = (text) => new Date(text).getTime();
export const NOW = local("2027-01-07T09:41");

/** Shows the real screens on the device, as after a launch. */
export async function show(device) {
  const now = Date.now();
  renderRouter("src/app", { wrapper: createProviders(device) });
  jest.setSystemTime(now);
  await wait(0);
}

/** Gives the journal without its screens too, to see what they have stored. */
export async function renderApp(journal?) {
  jest.useFakeTimers({ now: NOW });
  const stored = await launch(createTestDevice({ datePicker }));
  if (journal) await stored.restore(journal);
  await show(stored.device);
  return stored;
}

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const press = (control) =>
  fireEvent.press(control, { nativeEvent: { pageX: 100, pageY: 100 } });

export async function tap(name, role = "button") {
  press(screen.getByRole(role, { name }));
  await wait(0);
}
