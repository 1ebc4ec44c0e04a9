import { AppText } from "../../components/base/AppText";
import { Button } from "../../components/base/Button";
import { Card } from "../../components/base/Card";
import { SheetBody } from "../../components/frames/SheetBody";
import type { EventEntry } from "../../data/types";
import { useAppSelector } from "../../hooks/useStore";
import { selectRunning } from "../../store/slices/timers";
import { SavedSeverity } from "./SavedSeverity";

export function RateRunning({ event, onDone }: { event: EventEntry; onDone: () => void }) {
  const current = useAppSelector((state) => selectRunning(state).find(({ id }) => id === event.id));
  return (
    <SheetBody actions={<Button large grow look="primary" label="Done" onPress={onDone} />}>
      <Card>
        <SavedSeverity event={current ?? event} />
      </Card>
      <AppText as="small" tone="muted" centered>
        1 is barely there. 10 is the worst you can imagine.
      </AppText>
    </SheetBody>
  );
}
