import dayjs from "dayjs";
import { useState } from "react";

import type { InlinePickerProps } from "../../src/device/datePicker";

/** Like the phones' pickers, it knows no seconds. */
export function DateInput({ label, value, mode, onPick }: InlinePickerProps) {
  // A year is typed a digit at a time, and is no date until it has all four.
  const [unfinished, setUnfinished] = useState<string>();
  const text = dayjs(value).format(mode === "date" ? "YYYY-MM-DD" : "YYYY-MM-DDTHH:mm");

  function change(typed: string) {
    const isWhole = /^[1-9]\d{3}-/.test(typed);
    setUnfinished(isWhole ? undefined : typed);
    if (isWhole) onPick(dayjs(typed).valueOf());
  }

  return (
    <input
      className="picker"
      aria-label={`${label} picker`}
      type={mode === "date" ? "date" : "datetime-local"}
      max={mode === "date" ? "9999-12-31" : "9999-12-31T23:59"}
      value={unfinished ?? text}
      onChange={({ target }) => change(target.value)}
      onBlur={() => setUnfinished(undefined)}
    />
  );
}
