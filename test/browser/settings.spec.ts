import { sampleJournal } from "../../dev/sampleJournal";
import { expect, NOW, test } from "../support/browserTest";

test("the 12-hour clock is obeyed in lists, forms and the report", async ({ app }) => {
  await app.load(sampleJournal(NOW).reading(Date.parse("2027-01-06T23:05Z"), 111, 71));
  await app.tab("Settings");
  await app.toggle("24-hour clock").click();
  await app.tab("Journal");
  await app.tap("Blood pressure, 11:05 pm, 111 over 71");
  await expect(app.text("Yesterday 11:05 pm")).toBeVisible();
  await app.open("/export");
  await app.tap("Generate");
  const html = await app.reportHtml();
  expect(html).toContain("11:05 pm");
  expect(html).not.toContain("23:05");
});

test("a chosen appearance overrides the phone's, across a relaunch", async ({ app, page }) => {
  const [light, dark] = ["rgb(12, 10, 9)", "rgb(231, 226, 220)"];
  const title = app.heading("Settings");
  await app.tab("Settings");
  await app.choose("Appearance", "Dark");
  await expect(title).toHaveCSS("color", dark);
  await app.open("/settings");
  await expect(title).toHaveCSS("color", dark);

  await app.choose("Appearance", "System");
  await expect(title).toHaveCSS("color", light);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(title).toHaveCSS("color", dark);
  await app.choose("Appearance", "Light");
  await expect(title).toHaveCSS("color", light);
});

test("a permission revoked while the app is away turns the reminder off on return", async ({
  app,
}) => {
  await app.tab("Settings");
  await app.choose("Backup reminder", "Monthly");
  await expect.poll(app.switches).toMatchObject({ scheduledReminder: "monthly" });
  await app.setVisibility("hidden");
  await app.flip({ denyNotifications: true });
  await app.setVisibility("visible");
  await expect(app.button("Backup reminder Off")).toBeVisible();
  await expect(app.button("Open Settings")).toBeVisible();
});

test("Erase needs its word, and a failed erase changes nothing", async ({ app }) => {
  await app.tap("Start Migraine");
  await app.tab("Settings");
  await app.tap("Erase all data");
  await app.field("Type ERASE to confirm").fill("eras");
  await expect(app.button("Erase everything")).toBeDisabled();
  await app.field("Type ERASE to confirm").fill("Erase");
  await app.flip({ failNextWrite: true });
  await app.tap("Erase everything");
  await expect(app.error("couldn’t be erased")).toBeVisible();
  await app.open();
  await expect(app.timers).toHaveCount(1);
  await app.erase();
  await expect(app.timers).toHaveCount(0);
});
