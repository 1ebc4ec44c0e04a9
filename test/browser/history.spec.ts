import { buildJournal } from "../../dev/journalBuilder";
import { HOUR, MINUTE } from "../../src/constants/time";
import { expect, NOW, test } from "../support/browserTest";

const JOURNAL = buildJournal(NOW)
  .event("Migraine", NOW - 30 * HOUR, 2 * HOUR, { severity: 8 })
  .event("Migraine", NOW - 300 * HOUR, 4 * HOUR, { severity: 5 })
  .event("Vertigo", NOW - 50 * HOUR, 30 * MINUTE)
  .event("Vertigo", NOW - 1500 * HOUR, HOUR, { severity: 2 })
  .reading(NOW - HOUR, 128, 82);

test.beforeEach(async ({ app }) => {
  await app.load(JOURNAL);
  await app.tab("History");
});

const expectTotals = (app, pattern) => expect(app.group("Totals")).toHaveText(pattern);

test("History filters by range, kind and severity, and Clear filters shows everything", async ({
  app,
}) => {
  await expectTotals(app, /^4entries6:30total duration6.5average severity\s\(2 rated\)$/);
  await expect(app.group("Migraine").getByRole("img")).toHaveAccessibleName(/hours a day/);

  await app.tap(/^History, /);
  await app.pick("From", "2027-01-06");
  await app.pick("To", "2027-01-05");
  await expect(app.error("can’t be before the first")).toBeVisible();
  await app.pick("From", "2027-01-05");
  await app.answer("Range", "Apply");
  await expectTotals(app, /^1entry0:30/);

  await app.tap("Any severity");
  await app.rate(5);
  await app.answer("Minimum severity", "Done");
  await app.tap("Clear filters");
  await expectTotals(app, /^5entries7:30/);

  await app.tap("All kinds");
  await app.checkbox("Blood pressure").click();
  await app.answer("Kinds", "Done");
  await expect(app.rows()).toHaveAccessibleName(/128 over 82/);
});

test("History shows what was recorded or edited while it was hidden", async ({ app }) => {
  await expectTotals(app, /^4entries/);
  await app.tab("Journal");
  await app.tap("Start Migraine");
  await app.tap(/^Vertigo.*30 minutes$/);
  await app.pick("End", "2027-01-05T09:41");
  await app.tap("Save");
  await app.tab("History");
  await expectTotals(app, /^5entries\s\(1 ongoing\)8:00/);
});

test("Export takes over the range and kinds, not the severity, and its preset is remembered", async ({
  app,
}) => {
  await app.tap("All kinds");
  await app.checkbox("Vertigo").click();
  await app.answer("Kinds", "Done");
  await app.tap("Any severity");
  await app.rate(9);
  await app.answer("Minimum severity", "Done");
  await app.tap("Export");
  await expect(app.text("severity filter doesn’t apply")).toBeVisible();
  await expect(app.text("1 entry, as an A4 report")).toBeVisible();

  await app.checkbox("Vertigo").click();
  await expect(app.error("Nothing to export in this range")).toBeVisible();
  await expect(app.button("Generate")).toBeDisabled();
  await app.checkbox("Vertigo").click();
  await app.radio("90 days").click();
  await expect(app.text("2 entries, as")).toBeVisible();
  await app.tap("Generate");
  await app.answer("Share", "Close");
  await app.button("Generate").waitFor();
  await app.open("/history");
  await expect(app.text("Last 90 days")).toBeVisible();
});

test("Cancel frees the screen from a print that hangs, and a failed one opens no share sheet", async ({
  app,
  page,
}) => {
  await app.tap("Export");
  await page.evaluate(
    () => void (window.preview.device.printer.toPdf = () => new Promise(() => {})),
  );
  await app.tap("Generate");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await app.tap("Cancel");

  await page.evaluate(
    () => void (window.preview.device.printer.toPdf = () => Promise.reject(new Error("Full"))),
  );
  await app.tap("Generate");
  await expect(app.error("couldn’t be made")).toBeVisible();
  await expect(app.sheet("Share")).toBeHidden();
});
