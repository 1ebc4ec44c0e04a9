import { useState } from "react";

import { Group } from "../../components/base/Group";
import { MomentRow } from "../../components/forms/MomentRow";
import { FormScreen } from "../../components/frames/FormScreen";
import { ScreenTitle } from "../../components/frames/ScreenTitle";
import { dayOf } from "../../data/days";
import { formatFullDate, whereRecorded } from "../../data/timeText";
import { isPoint, snapEnd } from "../../data/timing";
import type { EventEntry, EventFields } from "../../data/types";
import { useClock } from "../../hooks/useClock";
import { useFormExit } from "../../hooks/useFormExit";
import { useKindOf } from "../../hooks/useKindOf";
import { useAppDispatch } from "../../hooks/useStore";
import { editEvent } from "../../store/writes/entries";
import { changedFields, hasFields } from "../../utils/changedFields";
import { DeleteEntryButton } from "../DeleteEntryButton";
import { NotesField } from "../NotesField";
import { AlreadyRunning } from "./AlreadyRunning";
import { DurationCard } from "./DurationCard";
import { eventProblems } from "./eventProblems";
import { KindTitle } from "./KindTitle";
import { SeverityField } from "./SeverityField";

export function EventDetail({ event }: { event: EventEntry }) {
  const dispatch = useAppDispatch();
  const clock = useClock();
  // Only edits are kept. They lie over the stored event, which a Stop may change meanwhile.
  const [edits, setEdits] = useState<Partial<EventFields>>({});
  const edit = (more: Partial<EventFields>) =>
    setEdits((current) => changedFields<EventFields>(event, { ...current, ...more }));
  const edited = { ...event, ...edits };
  const kind = useKindOf(edited);
  // Derived, so that going back to a timed kind brings the duration back.
  const dropsDuration = kind.id !== event.kindId && !kind.isTimed;
  const changed = dropsDuration ? { ...edits, endAt: edited.startAt } : edits;
  const fields = { ...event, ...changed };
  const hasEnd = kind.isTimed || !isPoint(fields);

  const exit = useFormExit({
    isChanged: hasFields(edits),
    check: (now) => eventProblems(fields, changed, now),
    save: () => dispatch(editEvent(event.id, changed)),
  });

  return (
    <FormScreen exit={exit} extraAction={<DeleteEntryButton entry={event} exit={exit} />}>
      <ScreenTitle eyebrow={formatFullDate(dayOf(fields.startAt))} color={kind.color}>
        <KindTitle
          fields={fields}
          storedKindId={event.kindId}
          onChange={(kindId) => edit({ kindId })}
        />
      </ScreenTitle>
      {edits.kindId !== undefined && fields.endAt === null && <AlreadyRunning kind={kind} />}
      {hasEnd && <DurationCard event={event} times={fields} />}
      <Group>
        <MomentRow
          label={hasEnd ? "Start" : "Time"}
          clock={clock}
          of={fields}
          value={fields.startAt}
          detail={
            "startAt" in edits
              ? undefined
              : whereRecorded(event.startAt, event.utcOffsetMin, clock.clock24h)
          }
          error={exit.problems.startAt}
          onChange={(startAt) => edit(hasEnd ? { startAt } : { startAt, endAt: startAt })}
        />
        {hasEnd && (
          <MomentRow
            // A Stop or a Resume folds a picker that opened on the old end.
            key={event.endAt}
            label="End"
            unset="Still running"
            clock={clock}
            of={fields}
            value={fields.endAt}
            error={exit.problems.endAt}
            adjust={(at) => snapEnd(fields.startAt, at)}
            onChange={(endAt) => edit({ endAt })}
          />
        )}
      </Group>
      <SeverityField
        kind={kind}
        value={fields.severity}
        onChange={(severity) => edit({ severity })}
      />
      <NotesField value={fields.notes} onChange={(notes) => edit({ notes })} />
    </FormScreen>
  );
}
