// Reads that fold many entries into a few figures.
import { dayEdges, dayOf, daysTouched, spanOfDays } from "../../data/days";
import { timeOf, timesOf, topicIdOf } from "../../data/entry";
import { type DayRange, daysOf, filterOf, type Selection } from "../../data/range";
import { createSummariser, type Summary } from "../../data/summary/summary";
import type { Day, Instant, Span } from "../../data/types";
import type { Sql } from "../../device/sql";
import type { Progress } from "../../utils/progress";
import { countEntries, readEdgeEntry, scanEntries } from "./entries";

/** "All" runs from the first chosen entry to today, or further if a clock was once set ahead. */
async function readDays(sql: Sql, selection: Selection, today: Day): Promise<DayRange> {
  const chosen = daysOf(selection.range, today);
  if (chosen) return chosen;

  const filter = filterOf(selection, today);
  const { from: now, to: tomorrow } = spanOfDays(today);
  const oldest = await readEdgeEntry(sql, "oldest", filter);
  let latest = now;
  await scanEntries(sql, { ...filter, from: tomorrow }, { notes: false }, (page) => {
    for (const { startAt, endAt } of page.map(timesOf)) latest = Math.max(latest, endAt ?? startAt);
  });
  return { first: dayOf(Math.min(now, oldest ? timeOf(oldest) : now)), last: dayOf(latest) };
}

/** The days that a selection covers, and how many entries it holds. */
export async function readExtent(sql: Sql, selection: Selection, today: Day) {
  return {
    days: await readDays(sql, selection, today),
    count: await countEntries(sql, filterOf(selection, today)),
  };
}

export async function readSummary(
  sql: Sql,
  selection: Selection,
  now: Instant,
  progress: Progress,
): Promise<Summary> {
  const today = dayOf(now);
  const { days, count } = await readExtent(sql, selection, today);
  const summariser = createSummariser(days, now);
  await scanEntries(sql, filterOf(selection, today), { notes: false }, (page, soFar) => {
    summariser.add(page);
    return progress(soFar / count);
  });
  return summariser.finish();
}

/** For each day of a span, the ids of the topics that touch it. */
export async function readTopicsByDay(sql: Sql, span: Span, now: Instant): Promise<string[][]> {
  const edges = dayEdges(span);
  const days = edges.slice(1).map(() => new Set<string>());
  await scanEntries(sql, span, { notes: false }, (page) => {
    for (const entry of page) {
      const [first, last] = daysTouched(edges, timesOf(entry), now);
      for (let day = first; day <= last; day++) days[day]!.add(topicIdOf(entry));
    }
  });
  return days.map((topicIds) => [...topicIds]);
}
