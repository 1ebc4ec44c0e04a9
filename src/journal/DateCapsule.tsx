import { Button } from "../components/base/Button";
import { Sheet } from "../components/frames/Sheet";
import { TitleCapsule } from "../components/frames/TitleCapsule";
import { formatFullDate } from "../data/timeText";
import type { Day } from "../data/types";
import { useSheet } from "../hooks/useSheet";
import { useAppDispatch } from "../hooks/useStore";
import { homeDayChosen } from "../store/slices/filters";
import { Months } from "./calendar/Months";

export function DateCapsule({ day, today }: { day: Day | null; today: Day }) {
  const dispatch = useAppDispatch();
  const calendar = useSheet();

  function goTo(chosen: Day) {
    calendar.close();
    dispatch(homeDayChosen(chosen === today ? null : chosen));
  }

  return (
    <TitleCapsule
      title="Journal"
      dates={formatFullDate(day ?? today)}
      action="Go to a day"
      onPress={calendar.open}
    >
      {day !== null && (
        <Button
          look="primary"
          label="Today"
          aria-label="Back to today"
          onPress={() => goTo(today)}
        />
      )}
      <Sheet tall control={calendar} title="Go to a day">
        <Months chosen={day ?? today} today={today} onChoose={goTo} />
      </Sheet>
    </TitleCapsule>
  );
}
