import { type Clock, formatMoment, offsetSuffix } from "../../data/timeText";
import type { EventTimes, Instant } from "../../data/types";
import { DateRow, type DateRowProps } from "./DateRow";

interface Props<Value extends Instant | null> extends Omit<
  DateRowProps<Value>,
  "text" | "mode" | "clock24h"
> {
  clock: Clock;
  /** What a null value means. */
  unset?: string;
  /** The event that this is the start or end of. */
  of?: EventTimes;
}

export function MomentRow<Value extends Instant | null>({
  clock,
  unset = "Now",
  of,
  ...props
}: Props<Value>) {
  const { value } = props;
  const text =
    value === null ? unset : formatMoment(value, clock) + (of ? offsetSuffix(value, of) : "");
  return <DateRow mode="datetime" clock24h={clock.clock24h} text={text} {...props} />;
}
