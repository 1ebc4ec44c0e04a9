import dayjs from "dayjs";

import { dayEdges, spanOfDays } from "../../data/days";
import type { DayRange } from "../../data/range";
import { createSummariser } from "../../data/summary/summary";
import type { Entry } from "../../data/types";
import { countOf } from "../../utils/counts";
import type { Paper } from "../paper";
import { kindSections } from "./kindSections";
import { createListing, type ListingOptions } from "./listing";
import { markup, trusted } from "./markup";
import { pressureSection } from "./pressureSection";
import { STYLESHEET } from "./stylesheet";

interface ReportOptions extends ListingOptions {
  days: DayRange;
  timeZone: string | null;
  /** Null when the printer sets the page's size and margins itself. */
  page: Paper | null;
}

/** The HTML that becomes the PDF. Takes a range's entries page by page, oldest first. */
export function createReport(options: ReportOptions) {
  const { days, timeZone, page, topics, clock24h } = options;
  const summariser = createSummariser(days, Date.now());
  const listing = createListing(options);

  function add(entries: Entry[]) {
    summariser.add(entries);
    entries.forEach(listing.add);
  }

  function finish(): string {
    const summary = summariser.finish();
    const edges = dayEdges(spanOfDays(days.first, days.last));
    const dates = new Set([days.first, days.last].map((day) => dayjs(day).format("D MMMM YYYY")));
    const pageRule =
      page && `@page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt }`;

    return markup`<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Health journal</title>
<style>${pageRule}${trusted(STYLESHEET)}</style>
</head>
<body>
<header><h1>Health journal</h1><span>Name</span></header>
<p class="range">${[...dates].join(" to ")}
<span class="quiet">· ${countOf(edges.length - 1, "day")}${timeZone && ` · times in ${timeZone}`}</span></p>
<p class="note">Self-recorded with Ebbnote: a personal record, not a medical assessment.</p>
${kindSections(summary, topics, edges)}
${pressureSection(summary, clock24h)}
${listing.finish()}
</body>
</html>`.html;
  }

  return { add, finish };
}
