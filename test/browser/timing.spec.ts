import { buildJournal } from "../../dev/journalBuilder";
import { HOUR, MINUTE, SECOND } from "../../src/constants/time";
import { expect, NOW, test } from "../support/browserTest";

const runningFor = (ms) => buildJournal(NOW).event("Migraine", NOW - ms, null);
const SINCE_0612 = 209 * MINUTE;

/** Taps one spot again and again, 80 ms apart, whatever comes to lie there. */
async function tremble(app, name, taps) {
  await app.button(name).click({ trial: true });
  const { x, y, width, height } = await app.button(name).boundingBox();
  const clicks = [];
  for (let tap = 0; tap < taps; tap++) {
    clicks.push(app.page.touchscreen.tap(x + width / 2, y + height / 2));
    await new Promise((resolve) => setTimeout(resolve, 80));
  }
  await Promise.all(clicks);
}

test.describe("with shaking hands", () => {
  test.use({ hasTouch: true });

  test("three taps start one event, and two on Stop make one end", async ({ app }) => {
    await tremble(app, "Start Migraine", 3);
    await expect(app.timers).toHaveCount(1);
    await tremble(app, "Stop Migraine", 2);
    await expect(app.button("Resume")).toBeVisible();
    await expect(app.rows()).toHaveAccessibleName(/^Migraine, [^,]+, \d+ seconds?$/);
  });

  test("three taps on Save make one entry", async ({ app }) => {
    await app.tap("Start event");
    await tremble(app, "Save", 3);
    await app.tap("Stop Migraine");
    await expect(app.rows()).toHaveCount(1);
    await expect(app.timers).toHaveCount(0);
  });

  test("a second tap never reaches the screen that the first one opened", async ({ app }) => {
    await tremble(app, "New entry", 3);
    await tremble(app, "Close", 2);
    await expect(app.heading("No entries yet")).toBeVisible();
    await tremble(app, "Blood pressure", 3);
    await expect(app.field("Systolic")).toBeFocused();
  });

  test("a second tap on one Stop doesn't stop the event that moves up", async ({ app }) => {
    await app.load(
      runningFor(HOUR)
        .event("Vertigo", NOW - 2, null)
        .event("Panic attack", NOW - 1, null),
    );
    await tremble(app, "Stop Migraine", 3);
    await app.tap("Done");
    await expect(app.timers).toHaveCount(2);
  });
});

test("the Undo toast goes after five seconds, but stays for a screen reader", async ({
  app,
  page,
}) => {
  await app.tap("Start Migraine");
  await expect(app.text("Migraine started")).toBeVisible();
  await page.clock.fastForward(5 * SECOND);
  await expect(app.button("Undo")).toBeHidden({ timeout: 2000 });

  await app.flip({ screenReaderOn: true });
  await app.tap("Start Vertigo");
  await expect(app.button("Dismiss")).toBeVisible();
  await page.clock.fastForward(MINUTE);
  await app.tap("Undo");
  await expect(app.timers).toHaveCount(1);
  await expect(app.button("Stop Migraine")).toBeVisible();
});

test("Adjust times shows its result before Save, and offers no end before the start", async ({
  app,
}) => {
  await app.load(runningFor(SINCE_0612));
  await app.tap("Adjust times");
  await app.checkbox("15 min", app.group("Started earlier, by")).click();
  await expect(app.sheet("Adjust times")).toContainText(/Today 05:57.*Still running.*3:4[45]/);
  await app.tap("Close");
  await app.answer("Discard your changes?", "Keep editing");
  await app.answer("Adjust times", "Save");
  await expect(app.text("since 05:57")).toBeVisible();

  await app.load(runningFor(20 * MINUTE));
  await app.tap("Adjust times");
  const ended = app.group("Already ended, how long ago");
  await expect(app.checkbox("30 min", ended)).toBeDisabled();
  await app.checkbox("15 min", ended).click();
  await app.answer("Adjust times", "Save");
  await expect(app.rows()).toHaveAccessibleName(/^Migraine, 09:21 to 09:2[67]/);
});

test("a migraine that was slept through is stopped, ended earlier and rated", async ({ app }) => {
  await app.load(runningFor(631 * MINUTE));
  await app.tap("Stop Migraine");
  await app.tap("Ended earlier");
  await app.tap("Pick the end");
  await app.page.getByLabel("End picker").fill("2027-01-07T04:00");
  await app.answer("Adjust times", "Save");
  await app.rate(8);
  await app.tap("Done");
  await expect(app.rows()).toHaveAccessibleName(
    "Migraine, 23:10 to Thu 04:00, 4 hours 50 minutes, severity 8 of 10",
  );
  await expect(app.page.getByRole("heading", { level: 2 })).toHaveText(["Yesterday"]);
});

test("severity is set while it runs by tap, drag or key, and Resume mends a Stop", async ({
  app,
  page,
}) => {
  await app.load(runningFor(SINCE_0612));
  await app.tap("Rate");
  const slider = page.getByRole("slider");
  await expect(slider).toHaveAttribute("aria-valuetext", "Not rated");
  await slider.getByText("2").dragTo(slider.getByText("6"));
  await expect(app.button("Severity 6")).toBeAttached();
  await slider.press("ArrowRight");
  await app.answer("Severity at its worst", "Done");
  await app.tap("Stop Migraine");
  await app.tap("Resume");
  await expect(app.text("since 06:12")).toBeVisible();
  await expect(app.button("Severity 7")).toBeVisible();
});

test("Still running? appears at 72:00:01 while open, and asks again a day after Still going", async ({
  app,
  page,
}) => {
  const prompt = app.text("Still running?");
  await page.clock.setFixedTime(NOW);
  await app.load(runningFor(72 * HOUR));
  await expect(app.timers).toHaveText("72:00:00");
  await expect(prompt).toBeHidden();
  await page.clock.setFixedTime(NOW + SECOND);
  await app.tap("Still going");
  await expect(prompt).toBeHidden();

  await page.clock.setFixedTime(NOW + 24 * HOUR);
  await app.open();
  await expect(app.timers).toHaveText("96:00:00");
  await expect(prompt).toBeHidden();
  await page.clock.setFixedTime(NOW + 24 * HOUR + SECOND);
  await expect(prompt).toBeVisible();
});

test("nothing ticks in the background, and the timer is right on return", async ({ app, page }) => {
  await page.clock.setFixedTime(NOW);
  await app.load(runningFor(HOUR));
  await expect(app.timers).toHaveText("1:00:00");
  await app.setVisibility("hidden");
  await page.clock.setFixedTime(NOW + HOUR);
  await page.clock.runFor(3 * SECOND);
  expect(await app.timers.textContent()).toBe("1:00:00");
  await app.setVisibility("visible");
  expect(await app.timers.textContent()).toBe("2:00:00");
});

test("Today becomes Yesterday at midnight", async ({ app, page }) => {
  await app.load(buildJournal(NOW).reading(NOW, 128, 82));
  await expect(app.heading("Today")).toBeVisible();
  await page.clock.fastForward(15 * HOUR);
  await expect(app.heading("Yesterday")).toBeVisible();
  await expect(app.text("Fri 8 Jan 2027")).toBeVisible();
});

test("a failed Start or Stop is shown, and the next tap works", async ({ app }) => {
  await app.flip({ failNextWrite: true });
  await app.tap("Start Migraine");
  await expect(app.error("couldn’t be saved")).toBeVisible();
  await expect(app.timers).toHaveCount(0);

  await app.tap("Start Migraine");
  await app.timers.waitFor();
  await app.flip({ failNextWrite: true });
  await app.tap("Stop Migraine");
  await expect(app.error("still running")).toBeVisible();
  await app.tap("Stop Migraine");
  await expect(app.rows()).toHaveCount(1);
  expect((await app.spoken()).join()).toMatch(
    /couldn’t be saved.*Migraine started.*still running.*Migraine stopped/,
  );
});

test("a second tab is told why it can't open the journal, and can once the first is closed", async ({
  app,
  context,
}) => {
  const second = await context.newPage();
  await second.goto(app.page.url());
  await expect(second.getByText("open in another tab")).toBeVisible();
  await expect(second.getByText("No entries yet")).toBeHidden();
  await app.page.close();
  await second.getByRole("button", { name: "Try again" }).click();
  await expect(second.getByText("No entries yet")).toBeVisible();
});
