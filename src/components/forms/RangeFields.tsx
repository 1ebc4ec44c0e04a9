import { dayOf, spanOfDays } from "../../data/days";
import { type DayRange, PRESETS, type RangeChoice, rangeProblem } from "../../data/range";
import { type Clock, formatDate } from "../../data/timeText";
import { Group } from "../base/Group";
import { Choice } from "./Choice";
import { DateRow } from "./DateRow";

interface Props {
  range: RangeChoice;
  /** The days that the range stands for. */
  days: DayRange;
  clock: Clock;
  onChange: (range: RangeChoice) => void;
}

export function RangeFields({ range, days, clock, onChange }: Props) {
  const endRow = (label: string, end: keyof DayRange, error?: string) => (
    <DateRow
      mode="date"
      label={label}
      clock24h={clock.clock24h}
      value={spanOfDays(days[end]).from}
      text={formatDate(days[end])}
      error={error}
      onChange={(at) => onChange({ ...days, [end]: dayOf(at) })}
    />
  );
  return (
    <>
      <Choice
        label="Range"
        options={PRESETS}
        value={PRESETS.find((preset) => preset === range)}
        nameOf={(preset) => (preset === "all" ? "All" : `${preset} days`)}
        onChange={onChange}
      />
      <Group>
        {endRow("From", "first")}
        {endRow("To", "last", rangeProblem(range, clock.today))}
      </Group>
    </>
  );
}
