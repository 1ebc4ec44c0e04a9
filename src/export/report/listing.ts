import dayjs from "dayjs";

import { dayOf } from "../../data/days";
import { timeOf, topicIdOf } from "../../data/entry";
import { mainFigure } from "../../data/entryText";
import { capitalise } from "../../data/text";
import { formatFullDate, formatTime, offsetSuffix } from "../../data/timeText";
import type { Entry, Reading, Topic } from "../../data/types";
import { inGroupsOf } from "../../utils/inGroupsOf";
import { type Content, type Markup, markup } from "./markup";
import { section, table, tableRow, topicName } from "./table";

// WebKit doesn't repeat a table's header on a new page, so no table is much longer than one.
const ROWS_A_TABLE = 36;

export interface ListingOptions {
  topics: Topic[];
  clock24h: boolean;
  notes: boolean;
}

function shortTables(layout: string, headings: string[], rows: Markup[]) {
  return inGroupsOf(ROWS_A_TABLE, rows).map((group) => table(layout, headings, group));
}

function readingRow(
  { measuredAt, systolic, diastolic, pulse, arm, position }: Reading,
  clock24h: boolean,
) {
  const when = [formatFullDate(dayOf(measuredAt)), formatTime(measuredAt, clock24h)];
  return tableRow([...when, systolic, diastolic, pulse, capitalise(arm), capitalise(position)]);
}

/** The table of readings, then every entry by month. Takes entries oldest first. */
export function createListing({ topics, clock24h, notes }: ListingOptions) {
  const names = new Map(topics.map((topic) => [topic.id, topicName(topic)]));
  const readingRows: Markup[] = [];
  const rowsByMonth: Record<string, Markup[]> = {};

  function add(entry: Entry) {
    const at = timeOf(entry);
    const isEvent = entry.type === "event";
    const cells: Content[] = [
      `${dayjs(at).format("ddd D")}, ${formatTime(at, clock24h)}${isEvent ? offsetSuffix(at, entry) : ""}`,
      names.get(topicIdOf(entry)),
      mainFigure(entry),
      isEvent && entry.severity,
    ];
    if (notes) cells.push(markup`<p dir="auto">${entry.notes}</p>`);
    (rowsByMonth[dayjs(at).format("MMMM YYYY")] ??= []).push(tableRow(cells));
    if (!isEvent) readingRows.push(readingRow(entry, clock24h));
  }

  function finish(): Content {
    const headings = [
      "Start",
      "Kind",
      "Duration or reading",
      "Severity",
      ...(notes ? ["Notes"] : []),
    ];
    return [
      readingRows.length > 0 &&
        section(
          "Blood pressure readings",
          shortTables(
            "readings",
            ["Date", "Time", "Systolic", "Diastolic", "Pulse", "Arm", "Position"],
            readingRows,
          ),
        ),
      Object.entries(rowsByMonth).map(([month, rows]) =>
        section(`All entries: ${month}`, shortTables("entries", headings, rows)),
      ),
    ];
  }

  return { add, finish };
}
