import { dayOf } from "../data/days";
import { filterOf, type Selection } from "../data/range";
import type { Entry } from "../data/types";
import { scanEntries } from "../db/repositories/entries";
import { readExtent } from "../db/repositories/summaries";
import type { CachedFile } from "../device/files";
import type { Sql } from "../device/sql";
import { writeFile } from "../device/writeFile";
import { selectKinds, selectSettings, selectTopics } from "../store/slices/journal";
import type { Thunk } from "../store/store";
import { formatCount } from "../utils/counts";
import type { Progress } from "../utils/progress";
import { Refusal } from "../utils/refusal";
import { CSV_HEADER, csvLines } from "./csv";
import { paperFor } from "./paper";
import { createReport } from "./report/report";

export const FORMATS = ["pdf", "csv"] as const;

export interface ExportRequest {
  selection: Selection;
  notes: boolean;
  format: (typeof FORMATS)[number];
}

const MOST_ENTRIES_IN_A_PDF = 10_000;

export function exportProblem(count: number, format: ExportRequest["format"]): string | undefined {
  if (count === 0) return "Nothing to export in this range";
  if (format === "csv" || count <= MOST_ENTRIES_IN_A_PDF) return undefined;
  const limit = formatCount(MOST_ENTRIES_IN_A_PDF);
  return `A PDF holds at most ${limit} entries, and this range has ${formatCount(count)}. Choose a shorter range, or CSV.`;
}

/** Checks a request before any file is made, and gives the means to read its entries. */
async function beginExport(
  sql: Sql,
  { selection, notes, format }: ExportRequest,
  progress: Progress,
) {
  const today = dayOf(Date.now());
  const { days, count } = await readExtent(sql, selection, today);
  const problem = exportProblem(count, format);
  if (problem) throw new Refusal(problem);

  return {
    days,
    name: `journal-${days.first}-to-${days.last}.${format}`,
    readPages: (take: (page: Entry[]) => unknown) =>
      scanEntries(sql, filterOf(selection, today), { notes }, async (page, soFar) => {
        await take(page);
        await progress(soFar / count);
      }),
  };
}

const exportCsv =
  (request: ExportRequest, progress: Progress): Thunk<CachedFile> =>
  (_, getState, { db, device }) =>
    db.transaction(async (sql) => {
      const { name, readPages } = await beginExport(sql, request, progress);
      const kindNames = new Map(selectKinds(getState()).map((kind) => [kind.id, kind.name]));
      return writeFile(device.files, { name, type: "csv" }, async (append) => {
        await append(CSV_HEADER);
        await readPages((page) => append(csvLines(page, kindNames)));
      });
    });

const exportPdf =
  (request: ExportRequest, progress: Progress): Thunk<CachedFile> =>
  async (_, getState, { db, device }) => {
    const { region, timeZone } = device.locale();
    const paper = paperFor(region);
    const job = await db.transaction(async (sql) => {
      // The rest of the bar is the printing, which reports no progress of its own.
      const { days, name, readPages } = await beginExport(sql, request, (part) =>
        progress(part * 0.6),
      );
      const report = createReport({
        days,
        topics: selectTopics(getState()),
        clock24h: selectSettings(getState()).clock24h,
        notes: request.notes,
        timeZone,
        page: device.printer.needsCssMargins ? paper : null,
      });
      await readPages(report.add);
      return { name, html: report.finish() };
    });
    const file = await device.printer.toPdf({ ...paper, ...job });
    // Printing can't be stopped, so a report that was cancelled meanwhile is deleted here.
    await progress(1).catch(async (cancellation) => {
      await device.files.remove(file);
      throw cancellation;
    });
    return file;
  };

/** Reads in one transaction, so a file never mixes two states of the journal. */
export function exportJournal(request: ExportRequest, progress: Progress): Thunk<CachedFile> {
  return (request.format === "csv" ? exportCsv : exportPdf)(request, progress);
}
