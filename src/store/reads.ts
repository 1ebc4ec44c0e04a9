import type { BaseQueryApi, BaseQueryFn } from "@reduxjs/toolkit/query";
import { createApi } from "@reduxjs/toolkit/query/react";

import { BLOOD_PRESSURE } from "../data/entry";
import type { Selection } from "../data/range";
import type { Day, Span } from "../data/types";
import {
  countChangedSince,
  countEntries,
  readEdgeEntry,
  readEntry,
} from "../db/repositories/entries";
import { countKindUses } from "../db/repositories/kinds";
import { readExtent, readSummary, readTopicsByDay } from "../db/repositories/summaries";
import type { Sql } from "../device/sql";
import type { Services } from "./services";
import { summaryProgressed } from "./slices/counting";

const runRead: BaseQueryFn<(sql: Sql, api: BaseQueryApi) => Promise<unknown>> = (read, api) =>
  read((api.extra as Services).db, api).then(
    (data) => ({ data }),
    // A thrown error would be logged, and may quote journal text.
    () => ({ error: "unreadable" }),
  );

/** `today` is part of the request so that a preset is read again after midnight. */
interface DatedSelection {
  selection: Selection;
  today: Day;
}

/** One hook for each thing that screens read, lists aside. A write refreshes those in view. */
export const reads = createApi({
  reducerPath: "reads",
  baseQuery: runRead,
  tagTypes: ["entries"],
  keepUnusedDataFor: 0,
  endpoints(build) {
    const read = <Result, Request = void>(
      run: (sql: Sql, request: Request, api: BaseQueryApi) => Promise<Result>,
    ) =>
      build.query<Result, Request>({
        query: (request) => (sql, api) => run(sql, request, api),
        providesTags: ["entries"],
      });

    return {
      entry: read((sql, id: string) => readEntry(sql, id)),
      oldestEntry: read((sql, _: void) => readEdgeEntry(sql, "oldest")),
      latestReading: read((sql, _: void) =>
        readEdgeEntry(sql, "newest", { topicIds: [BLOOD_PRESSURE.id] }),
      ),
      entryCount: read((sql, _: void) => countEntries(sql)),
      changedSince: read(countChangedSince),
      kindUses: read(countKindUses),
      topicsByDay: read((sql, span: Span) => readTopicsByDay(sql, span, Date.now())),
      extent: read((sql, { selection, today }: DatedSelection) =>
        readExtent(sql, selection, today),
      ),
      summary: read((sql, { selection }: DatedSelection, { signal, dispatch }) =>
        readSummary(sql, selection, Date.now(), async (fraction) => {
          if (signal.aborted) throw new Error("No screen wants this summary any more");
          dispatch(summaryProgressed(fraction));
        }),
      ),
    };
  },
});

export const {
  useEntryQuery,
  useOldestEntryQuery,
  useLatestReadingQuery,
  useEntryCountQuery,
  useChangedSinceQuery,
  useKindUsesQuery,
  useTopicsByDayQuery,
  useExtentQuery,
  useSummaryQuery,
} = reads;
