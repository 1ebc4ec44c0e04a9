import { test } from "../support/browserTest";
import { SCENES } from "../support/scenes";

const SIZES = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
  820: { width: 820, height: 1100 },
};
const VIEWS = [
  ["390", SIZES[390]],
  ["320", SIZES[320]],
  ["820", SIZES[820]],
  ["large-text", SIZES[390]],
];

for (const [name, setUp] of Object.entries(SCENES)) {
  test(name, async ({ app, page }) => {
    await setUp(app);
    for (const [view, size] of VIEWS) {
      await page.setViewportSize(size);
      await app.flip({ largeText: view === "large-text" });
      for (const colorScheme of ["light", "dark"]) {
        await page.emulateMedia({ colorScheme });
        // Sheets and lists settle over a few frames.
        await page.waitForTimeout(colorScheme === "light" ? 700 : 150);
        await page.screenshot({ path: `build/screenshots/${view}/${name}-${colorScheme}.png` });
      }
    }
  });
}
