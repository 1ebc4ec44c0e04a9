import { buildJournal } from "../../dev/journalBuilder";
import { expect, NOW, test } from "../support/browserTest";

// The zone is set by hand here, since Playwright's own can't be changed later.
test.use({ timezoneId: async ({ browserName: _ }, provide) => provide(undefined) });

test("after a change of zone the list regroups, but not while a form is open", async ({
  app,
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  const flyTo = (timezoneId) => session.send("Emulation.setTimezoneOverride", { timezoneId });
  await flyTo("Europe/Berlin");
  await app.open();
  await app.load(
    buildJournal(NOW).reading(Date.parse("2027-01-06T20:00Z"), 128, 82, { utcOffsetMin: 60 }),
  );
  await expect(app.heading("Yesterday")).toBeVisible();
  await app.rows().click();
  await app.field("Notes").fill("Typed on the plane");

  await app.setVisibility("hidden");
  await flyTo("Asia/Tokyo");
  await app.setVisibility("visible");
  const restarted = page.waitForEvent("load");
  await app.tap("Save");
  await restarted;

  await expect(app.heading("Today")).toBeVisible();
  await app.tap("Blood pressure, 05:00, 128 over 82, Typed on the plane");
  await expect(app.text("21:00 where recorded")).toBeVisible();
});
