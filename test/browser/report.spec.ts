// The PDFs are left in build/reports, to be looked at.
import { buildJournal } from "../../dev/journalBuilder";
import { sampleJournal } from "../../dev/sampleJournal";
import { HOUR, MINUTE } from "../../src/constants/time";
import { expect, NOW, test } from "../support/browserTest";
import { printReport } from "../support/pdf";

const NOTES = ["", "pain <b>bad <img src=x>", "頭痛 мигрень صداع", "First line\nSecond line", "🤕"];

function manyNotes() {
  const journal = buildJournal(NOW);
  const long = ["W".repeat(1900), "A long note. ".repeat(150), "line\n".repeat(120)];
  for (let index = 0; index < 2000; index++) {
    const fields = {
      notes: `${long[index % 400] ?? NOTES[index % NOTES.length]}\n[n${index}]`.trim(),
    };
    if (index % 7) journal.event("Migraine", NOW - (index + 1) * HOUR, 20 * MINUTE, fields);
    else journal.reading(NOW - index * HOUR, 115 + (index % 31), 70 + (index % 17), fields);
  }
  return journal;
}

function yearOfTwelveKinds() {
  const journal = buildJournal(NOW);
  const names = [
    "Nausea",
    "Nosebleed",
    "Back pain",
    "Übelkeit",
    "頭痛",
    "صداع",
    "Kopfschmerzattackenvorbotenwahrnehmungen",
    "<i>Tinnitus",
  ];
  for (const name of names) journal.kind(name);
  for (let index = 1; index <= 300; index++) {
    journal.event(
      journal.kinds[index % 12].name,
      NOW - index * 29 * HOUR,
      (index % 23) * 47 * MINUTE,
      { severity: 1 + (index % 10) },
    );
  }
  return journal;
}

for (const [paper, locale, size] of [
  ["a4", "en-GB", [595, 842]],
  ["letter", "en-US", [612, 792]],
]) {
  test.describe(`on ${paper}`, () => {
    test.use({ locale });

    async function report({ app, browser }, name, journal, range) {
      await app.load(journal);
      await app.open("/export");
      await app.radio(range).click();
      await app.tap("Generate");
      const pdf = await printReport(
        browser,
        await app.reportHtml(),
        `build/reports/${name}-${paper}.pdf`,
      );
      expect(pdf.size).toEqual(size);
      expect(pdf.requests).toEqual([]);
      expect(pdf.pages.filter((text) => !/\d|line/.test(text))).toEqual([]);
      return pdf;
    }

    test("one entry takes one page, with no empty block", async ({ app, browser }) => {
      const journal = buildJournal(NOW).event("Migraine", NOW - 9 * HOUR, HOUR, {
        notes: NOTES[1],
      });
      const { pages, text } = await report({ app, browser }, "one", journal, "30 days");
      expect(pages).toHaveLength(1);
      expect(text).toContain(NOTES[1]);
      expect(text).not.toMatch(/blood pressure|vertigo/i);
    });

    test("a month's summaries are all on page one", async ({ app, browser }) => {
      const { pages } = await report({ app, browser }, "month", sampleJournal(NOW), "30 days");
      expect(pages[0]).toMatch(
        /summary by kind.*day by day.*by month.*without the first day.*systolic above/is,
      );
    });

    test("a year has days by month and no strips", async ({ app, browser }) => {
      const { text } = await report({ app, browser }, "year", yearOfTwelveKinds(), "All");
      expect(text).toMatch(/by month/i);
      expect(text).not.toMatch(/day by day/i);
      // Its summary, two tables of months, and 25 entries.
      expect(text.match(/<i>Tinnitus/g)).toHaveLength(28);
    });

    test("each of 2,000 notes is printed once and whole, in any script", async ({
      app,
      browser,
    }) => {
      const { text } = await report({ app, browser }, "many", manyNotes(), "90 days");
      const marks = text.match(/\[n\d+\]/g);
      expect([marks.length, new Set(marks).size]).toEqual([2000, 2000]);
      expect(text.match(/W(?![a-z]|ITH)/g)).toHaveLength(5 * 1900);
      expect(text.match(/мигрень/g)).toHaveLength(395);
    });
  });
}
