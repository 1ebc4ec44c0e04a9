// The product's twelve acceptance checks. Every browser test also fails on any network request.
import Papa from "papaparse";

import { buildJournal } from "../../dev/journalBuilder";
import { sampleJournal } from "../../dev/sampleJournal";
import { HOUR, MINUTE } from "../../src/constants/time";
import { expect, NOW, test, watchForNoise } from "../support/browserTest";
import { drive } from "../support/driver";
import { launchKillable } from "../support/killableBrowser";
import { printReport } from "../support/pdf";
import { scratchFolder } from "../support/scratch";

async function openExportOfFour(app) {
  await app.load(
    buildJournal(NOW)
      .event("Migraine", NOW - 50 * HOUR, 2 * HOUR, { severity: 8, notes: "Aura, then pain" })
      .event("Migraine", NOW - 100 * HOUR, 4 * HOUR, { severity: 5 })
      .event("Vertigo", NOW - 200 * HOUR, 10 * MINUTE)
      .reading(NOW - HOUR, 128, 82, { pulse: 71 }),
  );
  await app.tab("History");
  await app.tap("Export");
}

async function beginKind(app, name) {
  await app.tap("Add kind");
  await app.field("Name").fill(name);
}

const CHECKS = {
  async "1. first launch shows the empty state and the four built-in kinds"(app) {
    await expect(app.heading("No entries yet")).toBeVisible();
    await app.tap("Manage kinds");
    await expect(app.button(/built in/)).toHaveText([
      /Migraine/,
      /Vertigo/,
      /Asthma attack/,
      /Panic attack/,
    ]);
  },

  async "3. a past event can't end before it starts"(app) {
    await app.tap("New entry");
    await app.radio("Past event").click();
    await app.pick("Start", "2027-01-07T06:12");
    await app.pick("End", "2027-01-07T05:40");
    await app.tap("Save");
    await expect(app.error("The end can’t be before the start.")).toBeVisible();

    await app.pick("End", "2027-01-07T07:40");
    await app.tap("Save");
    await expect(app.rows()).toHaveAccessibleName("Migraine, 06:12 to 07:40, 1 hour 28 minutes");
  },

  async "4. a reading is saved, and 80/90 is refused"(app) {
    await app.tap("Blood pressure");
    await expect(app.field("Systolic")).toBeFocused();
    await app.page.keyboard.type("1288271");
    await app.tap("Save");
    await expect(app.rows()).toHaveAccessibleName(
      /^Blood pressure, 09:4\d, 128 over 82, pulse 71$/,
    );

    await app.tap("Blood pressure");
    await app.field("Systolic").fill("80");
    await app.field("Diastolic").fill("90");
    await app.tap("Save");
    await expect(app.error("Systolic must be greater than diastolic.")).toBeVisible();
  },

  async "5. an untimed quick kind logs a completed entry, and Undo removes it"(app) {
    await app.tap("Manage kinds");
    await beginKind(app, "Nosebleed");
    await app.toggle(/^Timed/).click();
    await expect(app.toggle(/^Quick One/)).toBeChecked();
    await app.tap("Save");
    await app.tap("Back");
    await app.tap("Log Nosebleed");
    await expect(app.rows("Nosebleed")).toBeVisible();
    await expect(app.timers).toHaveCount(0);
    await app.tap("Undo");
    await expect(app.heading("No entries yet")).toBeVisible();
  },

  async "6. a kind's name is unique in any case"(app) {
    await app.load(buildJournal(NOW).kind("Nosebleed"));
    await app.tap("Manage kinds");
    await beginKind(app, "nosebleed");
    await app.tap("Save");
    await expect(app.error("You already have a kind called “Nosebleed”.")).toBeVisible();
  },

  async "7. a CSV has a header and a row for each entry"(app) {
    await openExportOfFour(app);
    await app.radio("CSV").click();
    await app.tap("Generate");
    const { name, text } = await app.takeShared();
    const { data } = Papa.parse(text, { skipEmptyLines: true });
    expect(name).toBe("journal-2026-12-09-to-2027-01-07.csv");
    expect(data.map((row) => [row[0], row[11]])).toEqual([
      ["type", "notes"],
      ["event", ""],
      ["event", ""],
      ["event", "Aura, then pain"],
      ["blood_pressure", ""],
    ]);
  },

  async "8. a PDF shows the range, each kind's summary and the reading"(app, browser) {
    await openExportOfFour(app);
    await app.tap("Generate");
    await expect(app.sheet("Share")).toContainText("journal-2026-12-09-to-2027-01-07.pdf");
    const { text } = await printReport(browser, await app.reportHtml());
    expect(text).toContain("9 December 2026 to 7 January 2027");
    expect(text).toContain("Migraine 2 2 6:00 3:00 4:00 6.5 (2 rated)");
    expect(text).toContain("Vertigo 1 1 0:10 0:10 0:10 –");
    expect(text).toContain("Thu 7 Jan 2027 08:41 128 82 71 Left Sitting");
  },

  async "9. a backup brings everything back after an erase"(app) {
    async function backUp() {
      await app.tap("Create backup");
      const file = await app.takeShared();
      await app.tap("Yes");
      return file;
    }
    const journal = sampleJournal(NOW).event("Migraine", NOW - HOUR, null);
    await app.load(journal);
    await app.tap("Back up");
    const file = await backUp();
    await app.tap("Back");
    await app.erase();

    await app.tap("Restore a backup");
    await app.chooseBackup(file);
    await app.answer("Restore this backup?", "Replace all");
    await expect(app.text("42 entries restored")).toBeVisible();
    const restored = JSON.parse((await backUp()).text);
    for (const list of ["kinds", "events", "bloodPressure"])
      expect(new Set(restored[list])).toEqual(new Set(journal.toJSON()[list]));
    await app.tap("Back");
    await expect(app.timers).toHaveText(/^1:0\d/);
  },

  async "10. a file that is no backup is refused and changes nothing"(app) {
    await app.load(buildJournal(NOW).reading(NOW, 128, 82));
    await app.tab("Settings");
    await app.tap(/^Backup & restore/);
    await app.chooseBackup({ text: '{"name":"something else"}' });
    await expect(app.error("This file is not a valid backup")).toBeVisible();
    await app.tap("Back");
    await app.tab("History");
    await expect(app.rows()).toHaveAccessibleName(/128 over 82/);
  },

  async "12. with notifications denied, the reminder goes back to off and says why"(app) {
    await app.flip({ denyNotifications: true });
    await app.tab("Settings");
    await app.choose("Backup reminder", "Weekly");
    await expect(app.text("Notifications are turned off for Ebbnote")).toBeVisible();
    await expect(app.button("Backup reminder Off")).toBeVisible();
  },
};

test.describe("11. with the browser offline:", () => {
  for (const [name, check] of Object.entries(CHECKS)) {
    test(name, async ({ app, browser }) => {
      await app.goOffline();
      await check(app, browser);
    });
  }

  test("2. a timer survives the browser being killed", async ({ origin }) => {
    const profile = scratchFolder();

    async function untilKilled(time, act) {
      const { context, kill } = await launchKillable(profile);
      const noise = watchForNoise(context, origin);
      try {
        const app = drive(await context.newPage(), origin);
        await app.page.clock.setFixedTime(time);
        await app.open();
        await app.goOffline();
        await act(app);
      } finally {
        await kill();
      }
      expect(noise).toEqual([]);
    }

    await untilKilled(NOW, async (app) => {
      await app.tap("Start event");
      await app.radio("Migraine").click();
      await app.toggle("Severity at its worst").click();
      await app.rate(7);
      await app.tap("Save");
      await app.timers.waitFor();
    });
    await untilKilled(NOW + 2 * MINUTE, async (app) => {
      await expect(app.timers).toHaveText("0:02:00");
      await app.tap("Stop Migraine");
      await expect(app.rows()).toHaveAccessibleName(/2 minutes, severity 7 of 10$/);
      await expect(app.rows()).toContainText("0:02");
    });
  });
});
