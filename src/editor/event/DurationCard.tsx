import { View } from "react-native";

import { AppText } from "../../components/base/AppText";
import { Button } from "../../components/base/Button";
import { Card } from "../../components/base/Card";
import { Row } from "../../components/base/Row";
import { surfaces } from "../../components/base/surfaces";
import { Digits, LiveDigits } from "../../components/entries/Digits";
import { StopButton } from "../../components/entries/StopButton";
import { InlineError } from "../../components/feedback/InlineError";
import { durationInWords } from "../../data/duration";
import type { EventEntry, EventTimes } from "../../data/types";
import { useKindOf } from "../../hooks/useKindOf";
import { useResume } from "../../hooks/useResume";
import { useStop } from "../../hooks/useStop";

interface Props {
  event: EventEntry;
  /** The event's times with the form's edits. */
  times: EventTimes;
}

function describeLength(ms: number): string {
  if (ms < 0) return "Ends before it starts";
  return ms === 0 ? "A point in time" : durationInWords(ms);
}

/** Stop and Resume act at once, and don't wait for the form's Save. */
export function DurationCard({ event, times: { startAt, endAt } }: Props) {
  const { name } = useKindOf(event);
  const stop = useStop(event.id);
  const resume = useResume(event);

  if (endAt === null) {
    return (
      <Card raised>
        <LiveDigits startAt={startAt} />
        <StopButton kindName={name} onPress={stop.run} />
        <InlineError message={stop.error} />
      </Card>
    );
  }
  return (
    <Card raised>
      <Row wrap spread>
        <View style={surfaces.shrink}>
          <Digits ms={Math.max(0, endAt - startAt)} />
          <AppText as="small" tone="muted">
            {describeLength(endAt - startAt)}
          </AppText>
        </View>
        {resume.offered && endAt === event.endAt && <Button label="Resume" onPress={resume.run} />}
      </Row>
      <InlineError message={resume.error} />
    </Card>
  );
}
