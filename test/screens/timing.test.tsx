import { fireEvent, screen } from "expo-router/testing-library";

import { buildJournal } from "../../dev/journalBuilder";
import { AppText } from "../../src/components/base/AppText";
import { HOUR, MINUTE, SECOND } from "../../src/constants/time";
import { NOW, press, renderApp, show, tap, wait } from "../support/renderApp";
import { createTestDevice } from "../support/testDevice";

test("an event is started, found running after a relaunch, and stopped", async () => {
  const stored = await renderApp();
  await tap("Start Migraine");
  expect(screen.getByRole("timer")).toHaveTextContent("0:00:00");

  screen.unmount();
  jest.setSystemTime(NOW + 2 * MINUTE);
  await show(stored.device);
  expect(screen.getByRole("timer")).toHaveTextContent("0:02:00");
  await tap("Stop Migraine");
  fireEvent(screen.getByLabelText("Severity"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  await wait(0);
  expect(await stored.entries()).toMatchObject([
    { startAt: NOW, endAt: NOW + 2 * MINUTE, severity: 1 },
  ]);
});

test("taps that land before the first is written start one event", async () => {
  const stored = await renderApp();
  const button = screen.getByRole("button", { name: "Start Migraine" });
  for (let taps = 0; taps < 3; taps++) press(button);
  await wait(0);
  expect(await stored.entries()).toHaveLength(1);
});

test("a tick redraws the digits and no row", async () => {
  await renderApp(
    buildJournal(NOW)
      .event("Migraine", NOW - HOUR, null)
      .reading(NOW - HOUR, 128, 82),
  );
  await wait(5 * SECOND);
  expect(screen.getByText("128/82")).toBeOnTheScreen();

  const textsNow = () => screen.UNSAFE_getAllByType(AppText).map(({ props }) => props);
  const before = textsNow();
  await wait(SECOND);
  expect(
    textsNow()
      .filter((props) => !before.includes(props))
      .map(({ children }) => children),
  ).toEqual(["1:00", ":06"]);
});

test("the empty state never shows while the journal is opening, or when it won't open", async () => {
  let refuse;
  await show(
    createTestDevice({ openDatabase: () => new Promise((_, reject) => (refuse = reject)) }),
  );
  expect(screen.queryByText("No entries yet")).toBeNull();

  refuse(new Error("disk I/O error"));
  await wait(0);
  expect(screen.getByText(/disk I\/O error.*left as it is/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("the system's Back closes a sheet and leaves its screen open", async () => {
  await renderApp(buildJournal(NOW).reading(NOW, 128, 82));
  await tap(/128\/82|128 over 82/);
  await tap("Delete entry");
  const sheet = () => screen.UNSAFE_getAllByProps({ hasCloseRequestHandler: true })[0];
  expect(sheet().props.index).toBe(1);
  fireEvent(sheet(), "closeRequest");
  expect(sheet().props.index).toBe(0);
  expect(screen.getByLabelText("Systolic")).toBeOnTheScreen();
});

test("a launch sweeps cached files that are over a day old", async () => {
  const { device } = await renderApp();
  await wait(SECOND);
  expect(device.seen.sweptBefore).toBe(Date.now() - 24 * HOUR);
});
