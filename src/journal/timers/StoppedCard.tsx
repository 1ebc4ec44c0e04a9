import { View } from "react-native";

import { AppText } from "../../components/base/AppText";
import { Button } from "../../components/base/Button";
import { Card } from "../../components/base/Card";
import { CardHeading } from "../../components/base/Label";
import { Row } from "../../components/base/Row";
import { Digits } from "../../components/entries/Digits";
import { InlineError } from "../../components/feedback/InlineError";
import { type Clock, formatTimes } from "../../data/timeText";
import type { EventEntry } from "../../data/types";
import { useKindOf } from "../../hooks/useKindOf";
import { useResume } from "../../hooks/useResume";
import { useAppDispatch } from "../../hooks/useStore";
import { stoppedCardClosed } from "../../store/slices/timers";
import { SavedSeverity } from "./SavedSeverity";

interface Props {
  event: EventEntry;
  clock: Clock;
  onAdjust: (event: EventEntry) => void;
}

/** The entry is saved already. This only offers what people want right after Stop. */
export function StoppedCard({ event, clock, onAdjust }: Props) {
  const dispatch = useAppDispatch();
  const { name, color } = useKindOf(event);
  const resume = useResume(event);
  return (
    <Card raised>
      <CardHeading
        text={name}
        color={color}
        aside={formatTimes(event, clock.clock24h, clock.today)}
      />
      <Digits ms={event.endAt! - event.startAt} />
      <View>
        <AppText as="small" tone="muted">
          Severity at its worst
        </AppText>
        <SavedSeverity event={event} />
      </View>
      <Row wrap>
        {resume.offered && <Button grow label="Resume" onPress={resume.run} />}
        <Button grow label="Ended earlier" onPress={() => onAdjust(event)} />
        <Button
          grow
          look="primary"
          label="Done"
          onPress={() => dispatch(stoppedCardClosed(event.id))}
        />
      </Row>
      <InlineError message={resume.error} />
    </Card>
  );
}
