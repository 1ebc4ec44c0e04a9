import { daysOf, rangeProblem, type Selection } from "../data/range";
import type { Day } from "../data/types";
import { useExtentQuery } from "../store/reads";

/** The days that a selection covers, and its live count, which is undefined until it is known. */
export function useExtent(selection: Selection, today: Day) {
  const skip = rangeProblem(selection.range, today) !== undefined;
  const { currentData } = useExtentQuery({ selection, today }, { skip });
  return {
    days: daysOf(selection.range, today) ?? currentData?.days ?? { first: today, last: today },
    count: currentData?.count,
    isValid: !skip,
  };
}
