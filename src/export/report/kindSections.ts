import { range as sequence } from "d3-array";
import dayjs from "dayjs";

import {
  formatLength,
  formatMeanSeverity,
  ongoingNote,
  partlyOutsideNote,
  ratedNote,
} from "../../data/summary/figureText";
import { countDays, type KindSummary, NO_ENTRY, UNRATED } from "../../data/summary/kindTally";
import { monthsOf, type Period } from "../../data/summary/periods";
import type { Summary } from "../../data/summary/summary";
import type { Instant, Topic } from "../../data/types";
import { formatCount } from "../../utils/counts";
import { inGroupsOf } from "../../utils/inGroupsOf";
import { type Content, markup } from "./markup";
import { section, table, tableRow, topicName } from "./table";

const DAYS_A_STRIP = 31;
const MOST_DAYS_IN_STRIPS = 93;
const MONTHS_A_TABLE = 12;

type NamedKind = Topic & KindSummary;

function byKind(kinds: NamedKind[]) {
  return table(
    "figures",
    ["Kind", "Entries", "Days", "Total h:mm", "Median", "Longest", "Average severity, 1–10"],
    kinds.map((kind) =>
      tableRow([
        topicName(kind),
        `${formatCount(kind.entries)} ${ongoingNote(kind)}`,
        formatCount(kind.days),
        formatLength(kind.totalMs),
        formatLength(kind.medianMs),
        formatLength(kind.longestMs),
        `${formatMeanSeverity(kind)} ${ratedNote(kind)}`,
      ]),
    ),
  );
}

function dayMark(worst: number, color: string) {
  if (worst === NO_ENTRY) return markup`<b></b>`;
  return markup`<b style="background:${color}33;border-color:${color}">${worst === UNRATED ? "•" : worst}</b>`;
}

function strip(days: number[], kinds: NamedKind[], edges: Instant[]) {
  const months = new Set(days.map((day) => dayjs(edges[day]).format("MMM")));
  // Blank columns keep a short strip's days as wide as a full one's.
  const blanks = Array.from({ length: DAYS_A_STRIP - days.length }, () => "");
  return table(
    "strip",
    [[...months].join(", "), ...days.map((day) => dayjs(edges[day]).date()), ...blanks],
    kinds.map((kind) =>
      tableRow([
        topicName(kind),
        ...days.map((day) => dayMark(kind.worstByDay[day]!, kind.color)),
        ...blanks,
      ]),
    ),
  );
}

function byMonth(months: Period[], kinds: NamedKind[], edges: Instant[]) {
  const headings = months.map(({ start, end }) => {
    const month = dayjs(edges[start]);
    const isPart = end - start < month.daysInMonth();
    return markup`${month.format("MMM")} <small>${month.year()}</small> ${isPart && markup`<small>(${end - start} of ${month.daysInMonth()} days)</small>`}`;
  });
  return table(
    "months",
    ["Kind", ...headings],
    kinds.map((kind) =>
      tableRow([
        topicName(kind),
        ...months.map(({ start, end }) => countDays(kind.worstByDay.slice(start, end))),
      ]),
    ),
  );
}

export function kindSections(summary: Summary, topics: Topic[], edges: Instant[]): Content {
  const kinds = topics
    .filter(({ id }) => id in summary.kinds)
    .map((topic) => ({ ...topic, ...summary.kinds[topic.id]! }));
  if (kinds.length === 0) return null;

  const days = sequence(edges.length - 1);
  const months = monthsOf(edges);
  // Thirteen months make tables of seven and six, not of twelve and one.
  const evenShare = Math.ceil(months.length / Math.ceil(months.length / MONTHS_A_TABLE));
  const note = partlyOutsideNote(summary);
  return [
    section("Summary by kind", [
      byKind(kinds),
      note &&
        markup`<p class="note">${note} Median, longest and the list keep its full length.</p>`,
    ]),
    days.length <= MOST_DAYS_IN_STRIPS &&
      section("Day by day: highest severity", [
        inGroupsOf(DAYS_A_STRIP, days).map((group) => strip(group, kinds, edges)),
        markup`<p class="note">A blank day means that nothing was recorded. • is an entry with no severity.</p>`,
      ]),
    section("Days with an entry, by month", [
      inGroupsOf(evenShare, months).map((group) => byMonth(group, kinds, edges)),
      markup`<p class="note">A day counts if any part of an entry falls on it.</p>`,
    ]),
  ];
}
