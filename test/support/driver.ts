import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

/** Uses the preview as a person would: by what controls are called. */
export function drive(page, url) {
  const named =
    (role) =>
    (name, within = page) =>
      within.getByRole(role, { name, exact: true });
  const app = {
    page,
    button: named("button"),
    radio: named("radio"),
    checkbox: named("checkbox"),
    toggle: named("switch"),
    field: named("textbox"),
    sheet: named("dialog"),
    group: named("group"),
    heading: named("heading"),
    text: (words) => page.getByText(words).filter({ visible: true }),
    error: (words) => page.getByRole("alert").filter({ hasText: words }),
    timers: page.getByRole("timer"),
    /** The rows of a list, which read "Kind, time, ...". */
    rows: (kind = "[^,]+") => app.button(new RegExp(`^${kind}, \\d+:\\d\\d`)),

    async open(path = "/") {
      await page.goto(url + path);
      await page.getByRole("main").getByRole("heading").first().waitFor();
    },
    async goOffline() {
      // The browser asks for the favicon again at each change of address.
      await page.evaluate(() =>
        Promise.all([document.fonts.ready, fetch("/favicon.ico").then((icon) => icon.blob())]),
      );
      await page.context().setOffline(true);
    },
    tap: (name, within?) => app.button(name, within).click(),
    tab: (name) => page.getByRole("tab", { name }).click(),
    load: (journal) => page.evaluate((text) => window.preview.load(text), JSON.stringify(journal)),
    flip: (switches) => page.evaluate((changed) => window.preview.setSwitches(changed), switches),
    switches: () => page.evaluate(() => window.preview.switches.get()),

    /** Taps a button in a sheet, and waits for the sheet to go. */
    async answer(title, name) {
      await app.tap(name, app.sheet(title));
      await expect(app.sheet(title)).toBeHidden();
    },
    async pick(label, value) {
      const row = app.button(new RegExp(`^${label}, `));
      await row.click();
      await page.getByLabel(`${label} picker`).fill(value);
      await row.click();
    },
    rate: (step) => page.getByRole("slider").getByText(String(step), { exact: true }).click(),
    async choose(setting, option) {
      await app.tap(new RegExp(`^${setting}`));
      await app.radio(new RegExp(`^${option}`)).click();
      await expect(app.sheet(setting)).toBeHidden();
    },
    async chooseBackup(file) {
      const chooser = page.waitForEvent("filechooser");
      await app.tap("Restore");
      const contents = {
        name: "backup.json",
        mimeType: "application/json",
        buffer: Buffer.from(file.text ?? ""),
      };
      await (await chooser).setFiles(file.path ?? contents);
    },
    /** Takes the file that the share sheet offers, and closes the sheet. */
    async takeShared() {
      const started = page.waitForEvent("download");
      await app.tap("Download");
      const download = await started;
      const text = await readFile(await download.path(), "utf8");
      await app.answer("Share", "Close");
      return { name: download.suggestedFilename(), text };
    },
    async reportHtml() {
      const report = page.getByTitle("Report").contentFrame();
      await report.getByRole("heading", { name: "Health journal" }).waitFor();
      return page.getByTitle("Report").evaluate(async ({ src }) => (await fetch(src)).text());
    },
    async erase() {
      await app.tab("Settings");
      await app.tap("Erase all data");
      await app.field("Type ERASE to confirm").fill("erase");
      await app.tap("Erase everything");
      await expect(app.heading("No entries yet")).toBeVisible();
    },
    /** As the phone does when the user switches apps. */
    setVisibility: (state) =>
      page.evaluate((value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      }, state),
  };
  return app;
}
