import { FormScreen } from "../../components/frames/FormScreen";
import { ScreenTitle } from "../../components/frames/ScreenTitle";
import { dayOf } from "../../data/days";
import { BLOOD_PRESSURE } from "../../data/entry";
import { formatFullDate } from "../../data/timeText";
import type { Reading } from "../../data/types";
import { useFormExit } from "../../hooks/useFormExit";
import { DeleteEntryButton } from "../DeleteEntryButton";
import { ReadingForm } from "./ReadingForm";
import { useReadingDraft } from "./useReadingDraft";

export function ReadingDetail({ reading }: { reading: Reading }) {
  const draft = useReadingDraft(reading);
  const exit = useFormExit(draft);
  const day = dayOf(draft.values.measuredAt ?? reading.measuredAt);
  return (
    <FormScreen exit={exit} extraAction={<DeleteEntryButton entry={reading} exit={exit} />}>
      <ScreenTitle eyebrow={formatFullDate(day)} color={BLOOD_PRESSURE.color}>
        {BLOOD_PRESSURE.name}
      </ScreenTitle>
      <ReadingForm draft={draft} problems={exit.problems} stored={reading} />
    </FormScreen>
  );
}
