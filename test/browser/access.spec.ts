import axe from "axe-core";

import { expect, test } from "../support/browserTest";
import { SCENES } from "../support/scenes";

async function violations(page) {
  const results = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

function tooSmall(page) {
  const controls = page
    .getByRole("main")
    .locator(
      "button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]",
    );
  return controls
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ outerHTML }) => outerHTML),
    );
}

for (const [name, setUp] of Object.entries(SCENES)) {
  test(`${name} passes axe in both themes, and its controls fit a thumb`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await setUp(app);
    await page.evaluate(axe.source);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => violations(page)).toEqual([]);
    }
    await page.setViewportSize({ width: 320, height: 640 });
    await expect.poll(() => tooSmall(page)).toEqual([]);
  });
}

test("a sheet holds the focus, closes on Escape and gives the focus back", async ({
  app,
  page,
}) => {
  await app.tab("Settings");
  await app.button(/^Appearance/).press("Enter");
  await expect(app.heading("Appearance")).toBeFocused();
  for (let presses = 0; presses < 8; presses++) {
    await page.keyboard.press("Tab");
    await expect(app.sheet("Appearance").locator(":focus")).toHaveCount(1);
  }
  await page.keyboard.press("Escape");
  await expect(app.sheet("Appearance")).toBeHidden();
  await expect(app.button(/^Appearance/)).toBeFocused();
});

test("a switch glides, except under Reduce Motion", async ({ app, page }) => {
  await app.tap("New entry");
  await page.evaluate(() => addEventListener("transitionrun", () => window.glides++));
  for (const [reducedMotion, glides] of [
    ["no-preference", 1],
    ["reduce", 0],
  ]) {
    await page.emulateMedia({ reducedMotion });
    await page.evaluate(() => (window.glides = 0));
    await app.toggle("Severity at its worst").click();
    await page.waitForTimeout(500);
    expect(await page.evaluate(() => window.glides)).toBe(glides);
  }
});

test("a screen that fails to draw offers Try again, and the timer is still there", async ({
  app,
  page,
}) => {
  await app.tap("Start Migraine");
  await SCENES.crash(app);
  await page.evaluate(() => (window.preview.device.appVersion = "1.0.0"));
  await app.tap("Try again");
  await app.tab("Journal");
  await expect(app.timers).toHaveCount(1);
});
