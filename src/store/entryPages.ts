import { addListener } from "@reduxjs/toolkit";

import { timeOf } from "../data/entry";
import type { Entry, EntryFilter } from "../data/types";
import { readEntry, readEntryPage } from "../db/repositories/entries";
import { isEntryChange } from "./changes";
import type { Services } from "./services";
import type { Store } from "./store";

const FIRST_PAGE = 30;
const LATER_PAGES = 100;

export interface EntryPages {
  /** Newest first. */
  entries: Entry[];
  failed: boolean;
}

const isOlder = (a: Entry, b: Entry) =>
  timeOf(a) === timeOf(b) ? a.id < b.id : timeOf(a) < timeOf(b);

/**
 * Pages through a filter's entries and keeps what is loaded true. A write rereads only the entry
 * that it touched, so it costs the same however far the list has been scrolled.
 */
export const followEntries =
  (filter: EntryFilter, publish: (pages: EntryPages) => void) =>
  (dispatch: Store["dispatch"], _: unknown, { db }: Services) => {
    let entries: Entry[] = [];
    let cursor: Entry | undefined;
    let status: "idle" | "loading" | "complete" = "idle";
    let following = true;

    function show(next: Entry[], failed = false) {
      entries = next;
      if (following) publish({ entries, failed });
      // After a missed read the list can't be trusted, and must be followed afresh.
      if (failed) following = false;
    }
    const fail = () => show(entries, true);

    async function loadPage() {
      if (status !== "idle") return;
      status = "loading";
      const limit = cursor ? LATER_PAGES : FIRST_PAGE;
      const page = await readEntryPage(db, filter, { order: "newest", limit, after: cursor });
      cursor = page.at(-1);
      status = page.length < limit ? "complete" : "idle";
      // An entry that was just moved back in time can arrive here before its own reread.
      const ids = new Set(page.map(({ id }) => id));
      show([...entries.filter(({ id }) => !ids.has(id)), ...page]);
    }

    async function reread(id: string) {
      const entry = await readEntry(db, id, filter);
      const others = entries.filter((other) => other.id !== id);
      if (entry && (status === "complete" || (cursor && !isOlder(entry, cursor)))) {
        const place = others.findIndex((other) => isOlder(other, entry));
        others.splice(place < 0 ? others.length : place, 0, entry);
        show(others);
      } else if (others.length < entries.length) {
        show(others);
      }
    }

    const stopListening = dispatch(
      addListener({
        predicate: isEntryChange,
        effect: ({ payload }) => reread(payload.id).catch(fail),
      }),
    );
    return {
      loadMore: () => loadPage().catch(fail),
      stop() {
        following = false;
        stopListening();
      },
    };
  };
