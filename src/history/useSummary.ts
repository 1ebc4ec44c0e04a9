import { useIsFocused } from "expo-router";
import { useState } from "react";

import type { Selection } from "../data/range";
import type { Summary } from "../data/summary/summary";
import type { Day } from "../data/types";
import { useSummaryQuery } from "../store/reads";

/**
 * While History is hidden it reads nothing, so it never slows a Start or a Stop. It keeps the same
 * selection's last figures until new ones arrive, so the list holds its place.
 */
export function useSummary(selection: Selection, today: Day) {
  const skip = !useIsFocused();
  const { currentData, isError, refetch } = useSummaryQuery({ selection, today }, { skip });
  const [last, setLast] = useState<{ selection: Selection; summary: Summary }>();
  if (currentData && currentData !== last?.summary) setLast({ selection, summary: currentData });
  const kept = last?.selection === selection ? last.summary : undefined;
  return { summary: currentData ?? kept, isError, refetch };
}
