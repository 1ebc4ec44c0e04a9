import { buildJournal } from "../../dev/journalBuilder";
import { HOUR } from "../../src/constants/time";
import { expect, NOW, test } from "../support/browserTest";

test("kinds are ordered by dragging or by buttons, and the quick row follows", async ({
  app,
  page,
}) => {
  await app.tap("Manage kinds");
  await app.toggle("Quick button for Panic attack").click();
  // The list can be dragged once it has measured its rows and placed them itself.
  await page.locator('[style*="position: absolute"]', { hasText: "Built in" }).first().waitFor();
  const { x, y, height } = await app.button(/^Migraine, built/).boundingBox();
  await page.mouse.move(x - 24, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(300);
  // The list follows the pointer a frame at a time.
  for (let step = 1; step <= 20; step++) {
    await page.mouse.move(x - 24, y + height / 2 + (step * height) / 9);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
  await expect.poll(app.spoken).toContain("Moved to place 3 of 4");

  await app.tap("Reorder without dragging");
  await app.tap("Move Asthma attack up");
  await app.tap("Back");
  await expect(app.button(/^Start/, app.group("Quick entries"))).toHaveText([
    /Asthma attack/,
    /Vertigo/,
    /Migraine/,
  ]);
});

test("a kind in use can't be deleted but can be archived, and its timer keeps Stop", async ({
  app,
}) => {
  await app.load(
    buildJournal(NOW)
      .kind("Nausea")
      .event("Nausea", NOW - HOUR, null),
  );
  await app.open("/kinds");
  await app.tap("Nausea, timed");
  await expect(app.toggle(/^Timed/)).toBeDisabled();
  await app.tap("Delete kind");
  await app.answer("This kind is in use", "Archive");
  await expect(app.button("Nausea 1 entry")).toBeVisible();
  await app.tap("Back");

  await app.tap("Stop Nausea");
  await expect(app.rows("Nausea")).toBeVisible();
  await expect(app.button("Start Nausea")).toBeHidden();
  await app.tap("New entry");
  await expect(app.radio(/Migraine|Nausea/)).toHaveAccessibleName("Migraine");

  await app.open("/kinds");
  await app.tap("Nausea 1 entry");
  await app.tap(/^Unarchive/);
  await expect(app.button("Nausea, timed")).toBeVisible();
});

test("an unused kind can be deleted; a built-in one only edited", async ({ app }) => {
  await app.load(buildJournal(NOW).kind("Nausea"));
  await app.tap("Manage kinds");
  await app.tap("Nausea, timed");
  await app.tap("Delete kind");
  await app.answer("Delete this kind?", "Delete");

  await app.tap(/^Migraine, built/);
  await app.field("Name").fill("  Bad   head ");
  await expect(app.button("Delete kind")).toBeHidden();
  await app.tap("Save");
  await expect(app.button(/timed$/)).toHaveText([/Bad head/, /Vertigo/, /Asthma/, /Panic/]);
});
