import { buildJournal } from "../../dev/journalBuilder";
import { sampleJournal } from "../../dev/sampleJournal";
import { HOUR } from "../../src/constants/time";
import { expect, NOW, test } from "../support/browserTest";

function readings(count) {
  const journal = buildJournal(NOW);
  for (let index = 1; index <= count; index++)
    journal.reading(NOW - index * 48 * HOUR, 120, 80, { notes: `#${index}` });
  return journal;
}

test("the calendar marks each day that a kind touches, and shows the journal from a chosen day", async ({
  app,
}) => {
  await app.load(sampleJournal(NOW).event("Vertigo", NOW - HOUR, null));
  await app.tap(/^Journal, /);
  await expect(app.button("Tuesday 5 January 2027, Migraine, Blood pressure")).toBeInViewport();
  await expect(app.button("Friday 8 January 2027")).toBeDisabled();
  await app.answer("Go to a day", "Sunday 20 December 2026, Vertigo");

  await expect(app.button(/Looking up at a shelf/)).toBeInViewport();
  await expect(app.heading("Yesterday")).toBeHidden();
  await expect(app.timers).toBeInViewport();
  await app.tap("Back to today");
  await expect(app.heading("Yesterday")).toBeInViewport();
});

test("a long journal mounts only what is in view, in the list and in the calendar", async ({
  app,
  page,
}) => {
  await app.load(readings(600));
  await app.rows().first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.button(/#600$/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await app.tap(/#599$/);
  await app.field("Notes").fill("Edited far down");
  expect(await page.getByText("120/80").count()).toBeLessThan(40);
  await app.tap("Save");
  await expect(app.button(/Edited far down$/)).toBeInViewport();

  await app.tap(/^Journal, /);
  await expect(app.heading("January 2027")).toBeInViewport();
  expect(await page.getByRole("heading", { level: 3 }).count()).toBeLessThan(6);
  await app.heading("January 2027").hover();
  for (const month of ["August 2026", "July 2026", "March 2026"]) {
    await expect(async () => {
      await page.mouse.wheel(0, -150);
      await expect(app.heading(month)).toBeInViewport({ timeout: 150 });
    }).toPass({ intervals: [0] });
  }
  await app.answer("Go to a day", "First entry");
  await expect(app.rows()).toHaveAccessibleName(/#600$/);
});

test("Home says once, at 20 entries, that a backup is the only copy", async ({ app }) => {
  const hint = app.text("a backup file is your only copy");
  await app.load(readings(19));
  await app.rows().first().waitFor();
  await expect(hint).toBeHidden();
  await app.tap("Start Migraine");
  await expect(hint).toBeVisible();
  await app.tap("Not now");
  await app.open();
  await app.rows().first().waitFor();
  await expect(hint).toBeHidden();
});
