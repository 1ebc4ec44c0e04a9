import { sum } from "d3-array";

import { dayEdges, spanOfDays } from "../days";
import type { DayRange } from "../range";
import type { Entry, Instant, Reading } from "../types";
import { createKindTally, type EventTotals, type KindSummary } from "./kindTally";
import { chartPeriodsOf, type PeriodUnit } from "./periods";
import { type PressureSummary, summarisePressure } from "./pressure";

/** The figures behind History and the report. `entries` counts readings too. */
export interface Summary extends EventTotals {
  range: DayRange;
  periodUnit: PeriodUnit;
  /** Only the kinds that have entries, by id. */
  kinds: Record<string, KindSummary>;
  pressure: PressureSummary | null;
}

/** Takes a range's entries page by page, oldest first. */
export function createSummariser(range: DayRange, now: Instant) {
  const edges = dayEdges(spanOfDays(range.first, range.last));
  const tallies: Record<string, ReturnType<typeof createKindTally>> = {};
  const readings: Reading[] = [];

  function add(entries: Entry[]) {
    for (const entry of entries) {
      if (entry.type === "reading") readings.push(entry);
      else (tallies[entry.kindId] ??= createKindTally(entry.kindId, edges, now)).add(entry);
    }
  }

  function finish(): Summary {
    const { unit, periods } = chartPeriodsOf(edges);
    const kinds = Object.values(tallies).map((tally) => tally.finish(periods));
    const total = (field: keyof EventTotals) => sum(kinds, (kind) => kind[field]);
    return {
      range,
      periodUnit: unit,
      entries: total("entries") + readings.length,
      ongoing: total("ongoing"),
      partlyOutside: total("partlyOutside"),
      totalMs: total("totalMs"),
      rated: total("rated"),
      severitySum: total("severitySum"),
      kinds: Object.fromEntries(kinds.map((kind) => [kind.kindId, kind])),
      pressure: summarisePressure(readings, edges, periods),
    };
  }

  return { add, finish };
}
