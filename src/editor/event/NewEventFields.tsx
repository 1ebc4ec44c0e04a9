import { router } from "expo-router";

import { Button } from "../../components/base/Button";
import { Group } from "../../components/base/Group";
import { Notice } from "../../components/feedback/Notice";
import { Choice } from "../../components/forms/Choice";
import { LengthChips } from "../../components/forms/LengthChips";
import { MomentRow } from "../../components/forms/MomentRow";
import { MINUTE, SECOND } from "../../constants/time";
import { snapEnd } from "../../data/timing";
import { useClock } from "../../hooks/useClock";
import { NotesField } from "../NotesField";
import { AlreadyRunning } from "./AlreadyRunning";
import type { EventProblems } from "./eventProblems";
import { KindChoice } from "./KindChoice";
import { SeverityField } from "./SeverityField";
import { NO_KINDS, type useNewEvent } from "./useNewEvent";

// Pickers have no seconds, and a spell of vertigo may last only a few.
const BRIEF_LENGTHS = [10 * SECOND, 30 * SECOND, MINUTE, 5 * MINUTE, 30 * MINUTE];

interface Props {
  draft: ReturnType<typeof useNewEvent>;
  problems: EventProblems;
}

export function NewEventFields({ draft: { kinds, kind, values, change }, problems }: Props) {
  const clock = useClock();
  if (!kind) {
    return (
      <Notice text={NO_KINDS}>
        <Button label="Manage kinds" onPress={() => router.navigate("/kinds")} />
      </Notice>
    );
  }

  const { isPast, startAt, endAt } = values;
  const times = startAt === null ? undefined : { startAt, endAt };
  const hasEnd = kind.isTimed && isPast;

  function endNow(lasted: number | undefined) {
    const now = Date.now();
    change({ lasted, startAt: lasted ? now - lasted : null, endAt: lasted ? now : null });
  }

  return (
    <>
      <KindChoice kinds={kinds} value={kind} onChange={({ id }) => change({ kindId: id })} />
      {kind.isTimed && (
        <Choice
          label="When"
          options={[false, true]}
          value={isPast}
          nameOf={(past) => (past ? "Past event" : "Start now")}
          onChange={(past) => change({ isPast: past })}
        />
      )}
      {kind.isTimed && !isPast ? (
        <AlreadyRunning kind={kind} />
      ) : (
        <Group>
          <MomentRow
            label={hasEnd ? "Start" : "Time"}
            unset={hasEnd ? "Choose" : undefined}
            clock={clock}
            of={times}
            value={startAt}
            error={problems.startAt}
            onChange={(at) => change({ startAt: at, lasted: undefined })}
          />
          {hasEnd && (
            <MomentRow
              label="End"
              clock={clock}
              of={times}
              value={endAt}
              error={problems.endAt}
              adjust={(at) => snapEnd(startAt ?? at, at)}
              onChange={(at) => change({ endAt: at, lasted: undefined })}
            />
          )}
        </Group>
      )}
      {hasEnd && (
        <LengthChips
          heading="Just ended, lasted"
          lengths={BRIEF_LENGTHS}
          chosen={values.lasted}
          onChange={endNow}
        />
      )}
      <SeverityField
        kind={kind}
        value={values.severity}
        onChange={(severity) => change({ severity })}
      />
      <NotesField value={values.notes} onChange={(notes) => change({ notes })} />
    </>
  );
}
