import { buildJournal } from "../../dev/journalBuilder";
import { HOUR, MINUTE } from "../../src/constants/time";
import { expect, NOW, test } from "../support/browserTest";

const ADVICE = /measure again.*medical advice.*emergency number/;

test("Just ended, lasted 30 s keeps the seconds", async ({ app, page }) => {
  await page.clock.setFixedTime("2027-01-07T07:41:30Z");
  await app.tap("New entry");
  await app.radio("Vertigo").click();
  await app.radio("Past event").click();
  await app.tap("Save");
  await expect(app.error("Choose when it started")).toBeVisible();
  await app.checkbox("30 s").click();
  await app.tap("Save");
  await expect(app.rows()).toHaveAccessibleName("Vertigo, 07:41, 30 seconds");
  await expect(app.rows()).toContainText("0:00 (30 s)");
});

test("the form warns before a kind runs twice", async ({ app }) => {
  await app.tap("Start Migraine");
  await app.timers.waitFor();
  await app.tap("New entry");
  await expect(app.text("Migraine is already running")).toBeVisible();
  await app.tap("Save");
  await expect(app.timers).toHaveCount(2);
});

test("a kind that asks for severity opens the slider with no value", async ({ app, page }) => {
  await app.load(buildJournal(NOW).kind("Nausea", { asksSeverity: true, isTimed: false }));
  await app.tap("New entry");
  await expect(app.toggle("Severity at its worst")).not.toBeChecked();
  await app.radio("Nausea").click();
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuetext", "Not rated");
  await app.pick("Time", "2027-01-07T08:15");
  await app.tap("Save");
  await expect(app.rows()).toHaveAccessibleName("Nausea, 08:15");
});

test("typed text survives a note too long, a failed write and a slip on Close", async ({ app }) => {
  const notes = app.field("Notes");
  await app.tap("New entry");
  await notes.fill("a".repeat(2001));
  await app.tap("Save");
  await expect(app.error("at most 2,000 characters")).toBeVisible();
  await expect(notes).toHaveValue("a".repeat(2001));

  await notes.fill("Worth keeping");
  await app.flip({ failNextWrite: true });
  await app.tap("Save");
  await expect(app.error("couldn’t be saved")).toBeVisible();
  await app.tap("Close");
  await app.answer("Discard your changes?", "Keep editing");
  await expect(notes).toHaveValue("Worth keeping");

  await app.tap("Close");
  await app.answer("Discard your changes?", "Discard");
  await expect(app.heading("No entries yet")).toBeVisible();
});

test("Stop in an open form stays stopped after Save, and Resume lapses after an hour", async ({
  app,
  page,
}) => {
  await app.load(buildJournal(NOW).event("Migraine", NOW - HOUR, null));
  await app.timers.click();
  await app.field("Notes").fill("Typed while running");
  await app.tap("Stop Migraine");
  await expect(app.button("Resume")).toBeVisible();
  await page.clock.fastForward(HOUR + MINUTE);
  await expect(app.button("Resume")).toBeHidden();
  await app.tap("Save");
  await expect(app.rows()).toHaveAccessibleName(/1 hour.*Typed while running$/);
});

test("moving an entry to an untimed kind asks before it drops the duration", async ({ app }) => {
  await app.load(
    buildJournal(NOW)
      .kind("Nosebleed", { isTimed: false })
      .event("Migraine", NOW - 3 * HOUR, HOUR),
  );
  await app.rows().click();
  await app.tap("Migraine. Change kind");
  await app.radio("Nosebleed").click();
  await app.answer("Drop the duration?", "Drop duration");
  await app.pick("Time", "2027-01-07T07:00");
  await app.tap("Save");
  await expect(app.rows()).toHaveAccessibleName("Nosebleed, 07:00");
});

test("an entry is deleted only after confirmation, and its link then says so", async ({
  app,
  page,
}) => {
  await app.load(buildJournal(NOW).reading(NOW, 128, 82));
  await app.rows().click();
  await app.tap("Delete entry");
  await app.answer("Delete this entry?", "Cancel");
  const link = new URL(page.url()).pathname;
  await app.tap("Delete entry");
  await app.answer("Delete this entry?", "Delete");
  await expect(app.heading("No entries yet")).toBeVisible();

  await app.open(link);
  await expect(app.heading("This entry isn’t here")).toBeVisible();
  await app.tap("Go to the journal");
  await expect(app.heading("No entries yet")).toBeVisible();
});

test("a reading is edited, and the next begins with its arm and position", async ({ app }) => {
  await app.load(buildJournal(NOW).reading(NOW - HOUR, 128, 82, { pulse: 71 }));
  await app.rows().click();
  await app.field("Systolic").fill("۱۳۱");
  await app.field("Pulse").fill("");
  await app.radio("Right").click();
  await app.radio("Lying").click();
  await app.tap("Save");
  await expect(app.rows()).toHaveAccessibleName("Blood pressure, 08:41, 131 over 82");

  await app.tap("Blood pressure");
  await expect(app.radio("Right")).toBeChecked();
  await expect(app.radio("Lying")).toBeChecked();
});

test("advice shows in the form, on Home until dismissed, and in the entry", async ({ app }) => {
  await app.tap("Blood pressure");
  await app.field("Systolic").pressSequentially("280");
  await expect(app.field("Systolic")).toBeFocused();
  await app.tap("Save");
  await expect(app.error("from 60 to 260")).toBeVisible();
  await expect(app.text(ADVICE)).toBeVisible();

  await app.field("Systolic").fill("180");
  await app.field("Diastolic").fill("80");
  await app.tap("Save");
  await app.rows().waitFor();
  await app.open();
  await expect(app.text(ADVICE)).toBeVisible();
  await app.tap("Dismiss advice");
  await expect(app.text(ADVICE)).toBeHidden();
  await app.rows().click();
  await expect(app.text(ADVICE)).toBeVisible();
});

test("going back to a timed kind brings a dropped duration back", async ({ app }) => {
  await app.load(
    buildJournal(NOW)
      .kind("Nosebleed", { isTimed: false })
      .event("Migraine", NOW - HOUR, null)
      .event("Vertigo", NOW, null),
  );
  await app.timers.first().click();
  await app.tap("Migraine. Change kind");
  await app.radio("Nosebleed").click();
  await app.answer("Drop the duration?", "Drop duration");
  await app.tap("Nosebleed. Change kind");
  await app.radio("Panic attack").click();
  await app.tap("Save");
  await expect(app.button("Adjust times of Panic attack")).toBeVisible();
});

test("a point of a timed kind can be given an end", async ({ app }) => {
  await app.load(buildJournal(NOW).event("Migraine", NOW - HOUR, 0));
  await app.rows().click();
  await app.pick("End", "2027-01-07T09:00");
  await app.tap("Save");
  await expect(app.rows()).toHaveAccessibleName("Migraine, 08:41 to 09:00, 19 minutes");
});

test("switching to the other type of entry asks before dropping what was typed", async ({
  app,
}) => {
  await app.tap("New entry");
  await app.field("Notes").fill("Worth keeping");
  await app.radio("Blood pressure").click();
  await app.answer("Discard your changes?", "Keep editing");
  await expect(app.field("Notes")).toHaveValue("Worth keeping");
  await app.radio("Blood pressure").click();
  await app.answer("Discard your changes?", "Discard");
  await expect(app.field("Systolic")).toBeVisible();
});
