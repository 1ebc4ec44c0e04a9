// Reads that fold many entries into a few figures.
import { dayEdges, dayOf, daysTouched } from "../../data/days";
import { timeOf, topicIdOf } from "../../data/entry";
import { type DayRange, daysOf, filterOf, type Selection } from "../../data/range";
import { createSummariser, type Summary } from "../../data/summary/summary";
import type { Day, Instant, Span } from "../../data/types";
import type { Sql } from "../../device/sql";
import { countEntries, readEdgeEntry, scanEntries } from "./entries";

/** "All" runs from the first chosen entry to today, or on to the last one if that is later. */
async function readDays(sql: Sql, selection: Selection, today: Day): Promise<DayRange> {
  const chosen = daysOf(selection.range, today);
  if (chosen) return chosen;
  const filter = filterOf(selection, today);
  const edges = [
    await readEdgeEntry(sql, "oldest", filter),
    await readEdgeEntry(sql, "newest", filter),
  ];
  const days = [today, ...edges.map((entry) => (entry ? dayOf(timeOf(entry)) : today))].sort();
  return { first: days[0]!, last: days.at(-1)! };
}

/** The days that a selection covers, and how many entries it holds. */
export async function readExtent(sql: Sql, selection: Selection, today: Day) {
  return {
    days: await readDays(sql, selection, today),
    count: await countEntries(sql, filterOf(selection, today)),
  };
}

/** `betweenPages` can throw to give up. */
export async function readSummary(
  sql: Sql,
  selection: Selection,
  now: Instant,
  betweenPages?: () => void,
): Promise<Summary> {
  const today = dayOf(now);
  const summariser = createSummariser(await readDays(sql, selection, today), now);
  await scanEntries(sql, filterOf(selection, today), { notes: false }, (page) => {
    betweenPages?.();
    summariser.add(page);
  });
  return summariser.finish();
}

/** For each day of a span, the ids of the topics that touch it. */
export async function readTopicsByDay(sql: Sql, span: Span, now: Instant): Promise<string[][]> {
  const edges = dayEdges(span);
  const days = edges.slice(1).map(() => new Set<string>());
  await scanEntries(sql, span, { notes: false }, (page) => {
    for (const entry of page) {
      const times =
        entry.type === "event" ? entry : { startAt: entry.measuredAt, endAt: entry.measuredAt };
      const [first, last] = daysTouched(edges, times, now);
      for (let day = first; day <= last; day++) days[day]!.add(topicIdOf(entry));
    }
  });
  return days.map((topicIds) => [...topicIds]);
}
