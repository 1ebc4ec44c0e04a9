import { useState } from "react";

import { Button } from "../components/base/Button";
import { RangeFields } from "../components/forms/RangeFields";
import { Sheet } from "../components/frames/Sheet";
import { SheetBody } from "../components/frames/SheetBody";
import { TitleCapsule } from "../components/frames/TitleCapsule";
import { describeRange, type RangeChoice, type Selection } from "../data/range";
import type { Clock } from "../data/timeText";
import { useExtent } from "../hooks/useExtent";
import { useSheet } from "../hooks/useSheet";
import { useAppDispatch } from "../hooks/useStore";
import { historyFiltered } from "../store/slices/filters";

interface Props {
  selection: Selection;
  clock: Clock;
}

export function RangeCapsule(props: Props) {
  const dispatch = useAppDispatch();
  const sheet = useSheet();

  function apply(range: RangeChoice) {
    sheet.close();
    dispatch(historyFiltered({ range }));
  }

  return (
    <TitleCapsule
      title="History"
      dates={describeRange(props.selection.range)}
      action="Change the range"
      onPress={sheet.open}
    >
      <Sheet control={sheet} title="Range">
        <RangeDraft {...props} onApply={apply} />
      </Sheet>
    </TitleCapsule>
  );
}

/** A preset applies at once. Dates wait for Apply, since a range takes two. */
function RangeDraft({
  selection,
  clock,
  onApply,
}: Props & { onApply: (range: RangeChoice) => void }) {
  const [range, setRange] = useState(selection.range);
  const { days, isValid } = useExtent({ ...selection, range }, clock.today);
  return (
    <SheetBody
      actions={
        <Button
          large
          grow
          look="primary"
          label="Apply"
          disabled={!isValid}
          onPress={() => onApply(range)}
        />
      }
    >
      <RangeFields
        range={range}
        days={days}
        clock={clock}
        onChange={(next) => (typeof next === "string" ? onApply(next) : setRange(next))}
      />
    </SheetBody>
  );
}
