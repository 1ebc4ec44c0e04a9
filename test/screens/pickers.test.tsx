import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { buildJournal } from "../../dev/journalBuilder";
import { HOUR } from "../../src/constants/time";
import { local, NOW, renderApp, tap } from "../support/renderApp";

/** Answers the platform's picker as its native half would. A null time backs out of it. */
async function pick(label, day, time) {
  const row = new RegExp(`^${label}, `);
  if (Platform.OS === "ios") {
    await tap(row);
    const picker = screen.getByLabelText(`${label} picker`);
    const openedOn = picker.props.date;
    if (time) fireEvent(picker, "change", { nativeEvent: { timestamp: local(`${day}T${time}`) } });
    await tap(row);
    return openedOn;
  }

  const open = jest.spyOn(DateTimePickerAndroid, "open").mockClear();
  open.mockImplementation(({ mode, value, onValueChange, onDismiss }) => {
    const answer = new Date(value);
    const [year, month, date] = day.split("-");
    if (mode === "date") answer.setFullYear(year, month - 1, date);
    else if (time) answer.setHours(...time.split(":"));
    else return onDismiss();
    answer.setSeconds(0, 0);
    onValueChange({}, answer);
  });
  await tap(row);
  expect(open.mock.calls.map(([{ mode, is24Hour }]) => [mode, is24Hour])).toEqual([
    ["date", true],
    ["time", true],
  ]);
  return open.mock.calls[0][0].value.getTime();
}

test("a past event takes its start and end from the pickers", async () => {
  const stored = await renderApp();
  await tap("New entry");
  await tap("Past event", "radio");
  await pick("Start", "2027-01-04", "23:10");
  await pick("End", "2027-01-04", "04:00");
  await tap("Save");
  expect(screen.getByText("The end can’t be before the start.")).toBeOnTheScreen();

  await pick("End", "2027-01-05", "04:00");
  await tap("Save");
  expect(await stored.entries()).toMatchObject([
    { startAt: local("2027-01-04T23:10"), endAt: local("2027-01-05T04:00") },
  ]);
});

describe("with an event that began at 06:12:41.250", () => {
  const startAt = local("2027-01-06T06:12:41.250");
  const journal = buildJournal(NOW).event("Migraine", startAt, HOUR, { notes: "The entry" });

  test("a picker opens on its field's value, and confirming or cancelling changes nothing", async () => {
    const stored = await renderApp(journal);
    await tap(/The entry/);
    expect(await pick("Start", "2027-01-06", "06:12")).toBe(startAt);
    expect(await pick("End", "2027-01-01", null)).toBe(startAt + HOUR);
    await tap("Save");
    expect(await stored.entries()).toEqual(journal.entries);
  });

  test("an end picked in the start's own minute becomes the start", async () => {
    const stored = await renderApp(journal);
    await tap(/The entry/);
    await pick("End", "2027-01-06", "06:12");
    await tap("Save");
    expect(await stored.entries()).toMatchObject([{ startAt, endAt: startAt }]);
  });
});
