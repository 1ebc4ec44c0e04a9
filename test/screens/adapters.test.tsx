// The phone's adapters, on Expo's own in-memory file system. The dialogs are answered by the tests.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { scheduleNotificationAsync } from "expo-notifications";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { files } from "../../src/device/expo/files";
import { printer } from "../../src/device/expo/printer";
import { reminders } from "../../src/device/expo/reminders";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-notifications", () => ({
  scheduleNotificationAsync: jest.fn(),
  SchedulableTriggerInputTypes: { WEEKLY: "weekly", MONTHLY: "monthly" },
}));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const JOB = { html: "", name: "journal.pdf", width: 595, height: 842, margin: 40 };

const cachedNames = () =>
  new Directory(Paths.cache).list().flatMap((folder) => folder.list().map(({ name }) => name));

function fileWith(text, ...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

async function write(name, ...parts) {
  const writer = await files.create(name, "json");
  for (const part of parts) await writer.append(part);
  return writer;
}

beforeEach(() => {
  // The stand-in's own checksum is of the file's address.
  jest.spyOn(File.prototype, "md5", "get").mockImplementation(function () {
    return this.textSync();
  });
  return files.sweep(Infinity);
});
afterEach(() => jest.restoreAllMocks());

test("a file has its name only when whole, replaces its namesake, and leaves nothing if abandoned", async () => {
  const first = await write("a.json", "old");
  expect(cachedNames()).not.toContain("a.json");
  await first.finish();
  const { uri } = await (await write("a.json", "Übel", "keit")).finish();
  await (await write("b.json", "half")).abandon();
  expect([cachedNames(), await new File(uri).text()]).toEqual([["a.json"], "Übelkeit"]);
});

test("a sweep takes only what is older, the printer's leftovers included", async () => {
  fileWith("left", Paths.cache, "Print", "stray.pdf");
  const { uri } = await (await write("new.json", "{}")).finish();
  await files.sweep(new File(uri).lastModified);
  expect(cachedNames()).toEqual(["new.json"]);
});

test("a picked file's copy is deleted, and never Android's original", async () => {
  const given = fileWith("{}", Paths.document, "picked.json");
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: given.uri }] });
  const picked = await files.pickFile();
  expect([picked.size, [...(await picked.bytes())]]).toEqual([2, [123, 125]]);
  await picked.release();
  expect([cachedNames(), given.exists]).toEqual([[], Platform.OS === "android"]);
});

test("a backup is saved in the chosen folder, and cancelling either picker gives nothing", async () => {
  const code = Platform.select({
    ios: "ERR_FILE_PICKING_CANCELLED",
    android: "ERR_PICKER_CANCELLED",
  });
  jest
    .spyOn(Directory, "pickDirectoryAsync")
    .mockResolvedValueOnce(Paths.document)
    .mockRejectedValueOnce({ code });
  await (await files.pickFolder()).save(await (await write("backup.json", "{}")).finish());
  expect(await new File(Paths.document, "backup.json").text()).toBe("{}");

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect([await files.pickFolder(), await files.pickFile()]).toEqual([null, null]);
});

test("a save that doesn't read back whole fails, and leaves no half file", async () => {
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(Paths.document);
  const backup = await (await write("cut.json", "{}")).finish();
  jest.spyOn(File.prototype, "bytes").mockResolvedValue(Uint8Array.of(123));
  await expect((await files.pickFolder()).save(backup)).rejects.toThrow("did not read back whole");
  expect(new File(Paths.document, "cut.json").exists).toBe(false);
});

test("the one reminder is set for Sunday or the 1st at 18:00, and says nothing about health", async () => {
  await reminders.schedule("weekly");
  await reminders.schedule("monthly");
  const [weekly, monthly] = scheduleNotificationAsync.mock.calls.flat();
  expect(weekly.trigger).toMatchObject({ type: "weekly", weekday: 1, hour: 18, minute: 0 });
  expect(monthly.trigger).toMatchObject({ type: "monthly", day: 1, hour: 18, minute: 0 });
  expect(monthly).toMatchObject({
    identifier: weekly.identifier,
    content: { title: "Ebbnote", body: "It’s time to make a backup." },
  });
});

test("a print that hangs is given up, and the next one works", async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const hung = printer.toPdf(JOB).catch(({ message }) => message);
  await jest.runAllTimersAsync();
  expect(await hung).toMatch(/took too long/);

  printToFileAsync.mockResolvedValueOnce({
    uri: fileWith("%PDF", Paths.cache, "Print", "1.pdf").uri,
  });
  await printer.toPdf(JOB);
  expect(cachedNames()).toEqual(["journal.pdf"]);
});
