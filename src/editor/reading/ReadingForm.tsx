import { Group } from "../../components/base/Group";
import { SectionHeading } from "../../components/base/Label";
import { AdviceNotice } from "../../components/entries/AdviceNotice";
import { Choice } from "../../components/forms/Choice";
import { MomentRow } from "../../components/forms/MomentRow";
import { callsForAdvice } from "../../data/advice";
import { capitalise } from "../../data/text";
import { whereRecorded } from "../../data/timeText";
import { ARMS, POSITIONS, type Reading } from "../../data/types";
import { useClock } from "../../hooks/useClock";
import { NotesField } from "../NotesField";
import { Measures } from "./Measures";
import { parseWholeNumber, type ReadingProblems } from "./readingInput";
import type { useReadingDraft } from "./useReadingDraft";

interface Props {
  draft: ReturnType<typeof useReadingDraft>;
  problems: ReadingProblems;
  stored?: Reading;
}

export function ReadingForm({ draft: { values, change }, problems, stored }: Props) {
  const clock = useClock();
  const timeIsStored = stored !== undefined && stored.measuredAt === values.measuredAt;
  return (
    <>
      <Measures autoFocus={!stored} values={values} problems={problems} onChange={change} />
      {callsForAdvice(parseWholeNumber(values.systolic), parseWholeNumber(values.diastolic)) && (
        <AdviceNotice />
      )}
      <SectionHeading text="Arm" />
      <Choice
        label="Arm"
        options={ARMS}
        value={values.arm}
        nameOf={capitalise}
        onChange={(arm) => change({ arm })}
      />
      <SectionHeading text="Position" />
      <Choice
        label="Position"
        options={POSITIONS}
        value={values.position}
        nameOf={capitalise}
        onChange={(position) => change({ position })}
      />
      <Group>
        <MomentRow
          label="Time"
          clock={clock}
          value={values.measuredAt}
          detail={
            timeIsStored
              ? whereRecorded(stored.measuredAt, stored.utcOffsetMin, clock.clock24h)
              : undefined
          }
          error={problems.measuredAt}
          onChange={(measuredAt) => change({ measuredAt })}
        />
      </Group>
      <NotesField value={values.notes} onChange={(notes) => change({ notes })} />
    </>
  );
}
