import { useRef, useState } from "react";

import { Button } from "../../components/base/Button";
import { Group } from "../../components/base/Group";
import { FigureRow } from "../../components/base/ListRow";
import type { DateRowHandle } from "../../components/forms/DateRow";
import { LengthChips } from "../../components/forms/LengthChips";
import { MomentRow } from "../../components/forms/MomentRow";
import { DiscardQuestion } from "../../components/frames/DiscardQuestion";
import { Sheet } from "../../components/frames/Sheet";
import { SheetBody } from "../../components/frames/SheetBody";
import { HOUR, MINUTE } from "../../constants/time";
import { formatDuration } from "../../data/duration";
import { NO_FIGURE } from "../../data/summary/figureText";
import type { Clock } from "../../data/timeText";
import { elapsed, snapEnd, timeProblems } from "../../data/timing";
import type { EventEntry, EventTimes } from "../../data/types";
import { acknowledge } from "../../device/acknowledge";
import { useAttempt } from "../../hooks/useAttempt";
import { useDevice } from "../../hooks/useDevice";
import { type SheetControl, useSheet } from "../../hooks/useSheet";
import { useAppDispatch } from "../../hooks/useStore";
import { useNow } from "../../hooks/useTime";
import { editEvent } from "../../store/writes/entries";
import { changedFields, hasFields } from "../../utils/changedFields";

const STEPS = [5 * MINUTE, 15 * MINUTE, 30 * MINUTE, HOUR];

/** A time, with the step that gave it if a chip did. */
interface Moved<At> {
  at: At;
  step?: number;
}

interface Props {
  event: EventEntry;
  clock: Clock;
  sheet: SheetControl;
}

export function AdjustTimes({ event, clock, sheet }: Props) {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const { attempt, error } = useAttempt();
  const [openedAt] = useState(Date.now);
  const now = useNow(sheet.isOpen) ?? openedAt;
  const [start, setStart] = useState<Moved<number>>({ at: event.startAt });
  const [end, setEnd] = useState<Moved<number | null>>({ at: event.endAt });
  const discarding = useSheet<() => void>();
  const startRow = useRef<DateRowHandle>(null);
  const endRow = useRef<DateRowHandle>(null);

  const times = { startAt: start.at, endAt: end.at };
  const changed = changedFields<EventTimes>(event, times);
  const problems = timeProblems(times, changed, now);

  const isChanged = sheet.isOpen && hasFields(changed);
  const close = () => (isChanged ? discarding.open(sheet.close) : sheet.close());

  async function save() {
    if (hasFields(problems) || !(await attempt(() => dispatch(editEvent(event.id, changed)))))
      return;
    acknowledge(device, "Times saved");
    sheet.close();
  }

  return (
    <>
      <Sheet title="Adjust times" control={{ ...sheet, close }} asksFirst={isChanged}>
        <SheetBody
          error={error}
          actions={<Button large grow look="primary" label="Save" onPress={save} />}
        >
          <LengthChips
            heading="Started earlier, by"
            lengths={STEPS}
            chosen={start.step}
            onChange={(step) => setStart({ at: event.startAt - (step ?? 0), step })}
            pick={{ label: "Pick the start", onPress: () => startRow.current?.togglePicker() }}
          />
          <LengthChips
            heading={event.endAt === null ? "Already ended, how long ago" : "Ended earlier, by"}
            lengths={STEPS}
            chosen={end.step}
            longest={(event.endAt ?? now) - start.at}
            onChange={(step) =>
              setEnd({ at: step ? (event.endAt ?? Date.now()) - step : event.endAt, step })
            }
            pick={{ label: "Pick the end", onPress: () => endRow.current?.togglePicker() }}
          />
          <Group>
            <MomentRow
              ref={startRow}
              label="Start"
              clock={clock}
              of={times}
              value={start.at}
              error={problems.startAt}
              onChange={(at) => setStart({ at })}
            />
            <MomentRow
              ref={endRow}
              label="End"
              unset="Still running"
              clock={clock}
              of={times}
              value={end.at}
              error={problems.endAt}
              adjust={(at) => snapEnd(start.at, at)}
              onChange={(at) => setEnd({ at })}
            />
            <FigureRow
              label="Duration"
              figure={problems.endAt ? NO_FIGURE : formatDuration(elapsed(times, now))}
            />
          </Group>
        </SheetBody>
      </Sheet>
      <DiscardQuestion control={discarding} />
    </>
  );
}
