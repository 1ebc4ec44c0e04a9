import { test } from "../support/browserTest";
import { SCENES } from "../support/scenes";

const VIEWS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
  820: { width: 820, height: 1100 },
  "large-text": { width: 390, height: 844 },
};

for (const [view, viewport] of Object.entries(VIEWS)) {
  test.describe(view, () => {
    test.use({ viewport });

    for (const [name, setUp] of Object.entries(SCENES)) {
      test(name, async ({ app, page }) => {
        if (view === "large-text") {
          await page.evaluate(() => sessionStorage.setItem("largeText", "true"));
          await app.open();
        }
        await setUp(app);
        for (const colorScheme of ["light", "dark"]) {
          await page.emulateMedia({ colorScheme });
          // Sheets and lists settle over a few frames.
          await page.waitForTimeout(colorScheme === "light" ? 700 : 200);
          await page.screenshot({ path: `build/screenshots/${view}/${name}-${colorScheme}.png` });
        }
      });
    }
  });
}
