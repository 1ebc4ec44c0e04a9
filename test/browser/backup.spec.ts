import { sampleJournal } from "../../dev/sampleJournal";
import { expect, NOW, test } from "../support/browserTest";

const VERSION_1 = { path: "test/fixtures/backup-v1.json" };
const OFFER = "Restore this backup?";

test.beforeEach(async ({ app }) => {
  await app.load(sampleJournal(NOW).event("Migraine", NOW - 1, null));
  await app.tap("Back up");
});

test("Last backup moves only when the file is known to be saved, and counts changes since", async ({
  app,
}) => {
  await app.tap("Create backup");
  await app.answer("Share", "Close");
  await app.tap("Not yet");
  await expect(app.text("Never")).toBeVisible();

  await app.tap("Save to a folder");
  await expect(app.text("No entries added or changed since.")).toBeVisible();
  await expect(app.text("7 Jan 2027")).toBeVisible();
  await app.tap("Back");
  await app.tap("Stop Migraine");
  await app.tab("Settings");
  await app.tap("Backup & restore 7 Jan");
  await expect(app.text("1 entry added or changed since.")).toBeVisible();
});

test("the summary says what comes and what goes, and offers a backup first", async ({ app }) => {
  await app.chooseBackup({ text: "" });
  await expect(app.error("It is empty.")).toBeVisible();
  await app.chooseBackup(VERSION_1);
  await expect(app.sheet(OFFER)).toContainText(
    "Entries8Still running1Dates30 Sep 2026 to 31 Oct 2026App version1.0.0",
  );
  await expect(app.sheet(OFFER)).toContainText(
    "This removes the 42 entries on this phone, 1 of them still running.",
  );

  await app.tap("Back up this phone first");
  expect(JSON.parse((await app.takeShared()).text).events).toHaveLength(28);
  await app.tap("Yes");
  await app.answer(OFFER, "Replace all");
  await expect(app.text("8 entries restored")).toBeVisible();
  await expect(app.text("This journal was restored from a file after that.")).toBeVisible();
  await app.tap("Back");
  await expect(app.button(/^Stop/)).toHaveAccessibleName("Stop Asthma attack");
  await expect(app.heading("Yesterday")).toBeHidden();
});

test("a restore that fails says so, and Cancel leaves the journal as it was", async ({ app }) => {
  await app.chooseBackup(VERSION_1);
  await app.flip({ failNextWrite: true });
  await app.tap("Replace all");
  await expect(app.error("your journal is as it was")).toBeVisible();
  await app.answer(OFFER, "Cancel");
  await app.open("/erase");
  await expect(app.text("your 42 entries")).toBeVisible();
});

test("cancelling the picker does nothing", async ({ app, page }) => {
  const chooser = page.waitForEvent("filechooser");
  await app.tap("Restore");
  await (await chooser).element().dispatchEvent("cancel");
  await expect(app.button("Restore")).toBeVisible();
  await expect(page.getByRole("alert").or(page.getByRole("dialog"))).toHaveCount(0);
});
