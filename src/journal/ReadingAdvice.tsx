import { Button } from "../components/base/Button";
import { AdviceNotice } from "../components/entries/AdviceNotice";
import { mainFigure } from "../data/entryText";
import { type Clock, formatTimeFrom } from "../data/timeText";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { useEntryQuery } from "../store/reads";
import { flagsSet } from "../store/slices/flags";

export function ReadingAdvice({ clock }: { clock: Clock }) {
  const id = useAppSelector((state) => state.flags.adviceFor.at(-1));
  return id === undefined ? null : <AdviceOn id={id} clock={clock} />;
}

function AdviceOn({ id, clock }: { id: string; clock: Clock }) {
  const dispatch = useAppDispatch();
  const { currentData: reading } = useEntryQuery(id);
  if (reading?.type !== "reading") return null;
  const time = formatTimeFrom(clock.today, reading.measuredAt, clock.clock24h);
  return (
    <AdviceNotice title={`About your reading of ${mainFigure(reading)} (${time})`}>
      <Button
        label="Dismiss"
        aria-label="Dismiss advice"
        onPress={() => dispatch(flagsSet({ adviceFor: [] }))}
      />
    </AdviceNotice>
  );
}
