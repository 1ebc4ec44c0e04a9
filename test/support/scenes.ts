// Every screen in every state, for the screenshots and the accessibility checks.
import { buildJournal } from "../../dev/journalBuilder";
import { sampleJournal } from "../../dev/sampleJournal";
import { HOUR, MINUTE } from "../../src/constants/time";
import { NOW } from "./browserTest";

const LONG_NAMES = [
  "Pins and needles in my left hand and arm",
  "Kopfschmerzattackenvorbotenwahrnehmungen",
];

const sample = () => sampleJournal(NOW);
const running = () => sample().event("Migraine", NOW - 209 * MINUTE, null, { severity: 7 });

function longNames() {
  const journal = buildJournal(NOW);
  for (const name of LONG_NAMES) {
    journal.kind(name).event(name, NOW - 130 * HOUR, 126 * HOUR, {
      severity: 10,
      notes: "A long note. ".repeat(30),
    });
  }
  return journal.event(LONG_NAMES[0], NOW - 2 * HOUR, null);
}

function fiveTimers() {
  const journal = longNames();
  journal.kinds
    .slice(0, 4)
    .forEach(({ name }, index) => journal.event(name, NOW - 11 * index ** 4 * MINUTE, null));
  return journal;
}

/** A step is a button's name, or a function of the app. */
function scene(journal, ...steps) {
  return async (app) => {
    if (journal) await app.load(journal());
    if (journal?.().entries.length >= 20) await app.button("Not now").dispatchEvent("click");
    for (const step of steps) {
      // Playwright scrolls about in search of a way past the shield.
      await app.page.locator("#tap-shield").waitFor({ state: "detached" });
      await (typeof step === "function" ? step(app) : app.tap(step));
    }
  };
}

const tab = (name) => (app) => app.tab(name);
const radio = (name) => (app) => app.radio(name).click();
const type = (text) => (app) => app.page.keyboard.type(text);
const fill = (name, text) => (app) => app.field(name).fill(text);
const entryOf = (kind) => (app) => {
  const { kinds, entries } = sample();
  const kindId = kinds.find(({ name }) => name === kind)?.id;
  return app.open(`/entry/${entries.find((entry) => entry.kindId === kindId).id}`);
};
const flip = (switches) => (app) => app.flip(switches);
const shows = (words) => (app) => app.text(words).first().waitFor();
const rated = (step) => async (app) => {
  await app.toggle("Severity at its worst").click();
  await app.rate(step);
};
const KINDS = [tab("Settings"), /^Event kinds/];
const BACKUPS = [tab("Settings"), /^Backup & restore/];
const EXPORT = [tab("History"), "Export"];

export const SCENES = {
  "home-empty": scene(null, shows("No entries yet")),
  "home-started": scene(sample, "Start Migraine", shows("Undo")),
  "home-running": scene(running),
  "home-two-running": scene(() => running().event("Vertigo", NOW - 19_000, null)),
  "home-five-running": scene(fiveTimers),
  "home-long-names": scene(longNames),
  "home-stopped": scene(running, "Stop Migraine", shows("Resume")),
  "home-still-running": scene(() => sample().event("Migraine", NOW - 73.65 * HOUR, null)),
  "home-stop-failed": scene(running, flip({ failNextWrite: true }), "Stop Migraine"),
  "home-advice": scene(
    sample,
    "Blood pressure",
    type("18696"),
    "Save",
    shows("About your reading"),
  ),
  "home-backup-hint": (app) => app.load(sample()),
  "adjust-times": scene(running, "Adjust times"),
  rate: scene(running, "Severity 7"),
  calendar: scene(running, /^Journal, /, shows("January")),
  "new-event": scene(null, "Start event"),
  "new-event-error": scene(
    null,
    "Start event",
    radio("Past event"),
    (app) => app.pick("Start", "2027-01-07T06:12"),
    (app) => app.pick("End", "2027-01-07T05:40"),
    rated(7),
    "Save",
  ),
  "new-event-long-names": scene(longNames, "New entry", radio(LONG_NAMES[0])),
  "new-reading": scene(sample, "Blood pressure", type("1288271")),
  "new-reading-error": scene(null, "Blood pressure", type("280"), "Save"),
  discard: scene(null, "Blood pressure", type("128"), "Close"),
  "detail-event": scene(sample, entryOf("Migraine"), shows("4 hours 50 minutes")),
  "detail-running": scene(longNames, (app) => app.timers.click(), /^Start, /),
  "detail-reading": scene(sample, entryOf("Blood pressure"), shows("Systolic")),
  "detail-delete": scene(sample, entryOf("Vertigo"), "Delete entry"),
  "detail-missing": (app) => app.open("/entry/gone"),
  history: scene(sample, tab("History"), shows("longest")),
  "history-pressure": scene(
    sample,
    tab("History"),
    "All kinds",
    (app) => app.checkbox("Blood pressure").click(),
    (app) => app.answer("Kinds", "Done"),
  ),
  "history-long-names": scene(longNames, tab("History"), shows("longest")),
  "history-empty": scene(null, tab("History"), shows("Clear filters")),
  "history-range": scene(sample, tab("History"), /^History, /),
  "history-kinds": scene(sample, tab("History"), "All kinds", (app) =>
    app.checkbox("Vertigo").click(),
  ),
  "history-severity": scene(sample, tab("History"), "Any severity", (app) => app.rate(5)),
  export: scene(sample, ...EXPORT),
  "export-empty": scene(null, ...EXPORT),
  "export-shared": scene(sample, ...EXPORT, "Generate", (app) => app.reportHtml()),
  settings: scene(sample, tab("Settings")),
  "settings-reminder": scene(null, tab("Settings"), /^Backup reminder/),
  "settings-denied": scene(null, flip({ denyNotifications: true }), tab("Settings"), (app) =>
    app.choose("Backup reminder", "Weekly"),
  ),
  kinds: scene(
    () =>
      sample()
        .kind("Nosebleed", { archived: true, color: "#D4558F" })
        .event("Nosebleed", NOW - HOUR, 0),
    ...KINDS,
  ),
  "kinds-long-names": scene(longNames, ...KINDS, "Reorder without dragging"),
  "kind-error": scene(null, ...KINDS, "Add kind", fill("Name", "vertigo"), "Save"),
  "kind-edit": scene(longNames, ...KINDS, /^Pins.*timed/),
  "kind-in-use": scene(sample, ...KINDS, /^Took medicine, a point/, "Delete kind"),
  backup: scene(sample, ...BACKUPS),
  "backup-question": scene(sample, ...BACKUPS, "Create backup", (app) => app.takeShared()),
  "restore-offer": scene(
    running,
    ...BACKUPS,
    (app) => app.chooseBackup({ path: "test/fixtures/backup-v1.json" }),
    shows("Replace all"),
  ),
  "restore-done": scene(
    null,
    "Restore a backup",
    (app) => app.chooseBackup({ text: JSON.stringify(sample()) }),
    (app) => app.answer("Restore this backup?", "Replace all"),
  ),
  "restore-refused": scene(null, "Restore a backup", (app) =>
    app.chooseBackup({ text: "type,kind" }),
  ),
  privacy: (app) => app.open("/privacy"),
  about: (app) => app.open("/about"),
  licence: scene(null, (app) => app.open("/about"), /^Geist Mono/),
  erase: scene(sample, tab("Settings"), "Erase all data", fill("Type ERASE to confirm", "ERASE")),
  "not-found": (app) => app.open("/no/such/screen"),

  async "cannot-open"(app) {
    await app.page.addInitScript(
      () => void navigator.locks.request("journal", () => new Promise(() => {})),
    );
    await app.open();
  },
  async crash(app) {
    await app.page.evaluate(() => {
      // React reports a caught error there.
      console.error = () => {};
      window.preview.device.appVersion = { cannot: "be drawn" };
    });
    await app.tab("Settings");
    await app.heading("Something went wrong").waitFor();
  },
};
