import { useEffect, useRef, useState } from "react";

import type { EntryFilter } from "../data/types";
import { type EntryPages, followEntries } from "../store/entryPages";
import { useAppDispatch } from "./useStore";

/** A filter's entries, newest first. They are undefined until the first page has been read. */
export function useEntryPages(filter: EntryFilter) {
  const dispatch = useAppDispatch();
  const [tries, setTries] = useState(0);
  const [loaded, setLoaded] = useState<EntryPages & { tries: number }>();
  const loadMore = useRef(() => {});
  const filterText = JSON.stringify(filter);

  useEffect(() => {
    const follower = dispatch(
      followEntries(JSON.parse(filterText), (pages) => setLoaded({ ...pages, tries })),
    );
    loadMore.current = follower.loadMore;
    void follower.loadMore();
    return follower.stop;
  }, [dispatch, filterText, tries]);

  // The last filter's rows stay until the next one's arrive, so the list never flashes empty.
  const pages = loaded?.tries === tries ? loaded : undefined;
  return {
    entries: pages?.entries,
    failed: pages?.failed ?? false,
    loadMore: () => loadMore.current(),
    retry: () => setTries(tries + 1),
  };
}
