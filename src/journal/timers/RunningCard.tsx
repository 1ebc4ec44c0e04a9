import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../components/base/Button";
import { Card } from "../../components/base/Card";
import { CardHeading, Label } from "../../components/base/Label";
import { RoundButton } from "../../components/base/RoundButton";
import { Row } from "../../components/base/Row";
import { Tappable } from "../../components/base/Tappable";
import { LiveDigits } from "../../components/entries/Digits";
import { StopButton } from "../../components/entries/StopButton";
import { InlineError } from "../../components/feedback/InlineError";
import { Notice } from "../../components/feedback/Notice";
import { type Clock, formatTimeFrom } from "../../data/timeText";
import { longRunPromptAt } from "../../data/timing";
import type { EventEntry } from "../../data/types";
import { useKindOf } from "../../hooks/useKindOf";
import { useStop } from "../../hooks/useStop";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useIsBefore } from "../../hooks/useTime";
import { longRunSnoozed } from "../../store/slices/flags";
import { space } from "../../styles/tokens";

interface Props {
  event: EventEntry;
  clock: Clock;
  compact: boolean;
  onAdjust: (event: EventEntry) => void;
  onRate: (event: EventEntry) => void;
}

export function RunningCard({ event, clock, compact, onAdjust, onRate }: Props) {
  const { id, startAt, severity } = event;
  const dispatch = useAppDispatch();
  const { name, color } = useKindOf(event);
  const stop = useStop(id);
  const promptAt = useAppSelector((state) =>
    longRunPromptAt(startAt, state.flags.snoozedUntil[id]),
  );
  const overdue = !useIsBefore(promptAt);
  const openDetail = () => router.navigate(`/entry/${id}`);
  const adjust = () => onAdjust(event);

  if (compact && !overdue) {
    return (
      <Card raised style={styles.compact}>
        <Row wrap>
          <Tappable onPress={openDetail} style={[styles.digits, styles.compactDigits]}>
            <Label text={name} color={color} />
            <LiveDigits startAt={startAt} size="compact" />
          </Tappable>
          <Row style={styles.compactActions}>
            <RoundButton
              look="flat"
              icon="clock"
              label={`Adjust times of ${name}`}
              onPress={adjust}
            />
            <StopButton grow kindName={name} onPress={stop.run} />
          </Row>
        </Row>
        <InlineError message={stop.error} />
      </Card>
    );
  }

  return (
    <Card raised>
      <CardHeading
        text={name}
        color={color}
        aside={`since ${formatTimeFrom(clock.today, startAt, clock.clock24h)}`}
      />
      <Row wrap>
        <Tappable accessibilityHint={`Opens ${name}`} onPress={openDetail} style={styles.digits}>
          <LiveDigits startAt={startAt} />
        </Tappable>
        {!overdue && (
          <Button
            oneOf={severity === null ? 4 : 3}
            label={severity === null ? "Rate" : `Severity ${severity}`}
            onPress={() => onRate(event)}
          />
        )}
      </Row>
      {overdue && (
        <>
          <Notice title="Still running?" text="This has been going for more than three days." />
          <Row wrap>
            <Button
              oneOf={2}
              label="Still going"
              onPress={() => dispatch(longRunSnoozed({ id, at: Date.now() }))}
            />
            <Button oneOf={2} label="Ended earlier" onPress={adjust} />
          </Row>
        </>
      )}
      <Row wrap>
        {!overdue && <Button large oneOf={2} label="Adjust times" onPress={adjust} />}
        <StopButton oneOf={2} kindName={name} onPress={stop.run} />
      </Row>
      <InlineError message={stop.error} />
    </Card>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  compact: { paddingVertical: space.md, paddingRight: space.md },
  // The digits take the spare room. What wraps onto a line of its own fills that line.
  digits: { flexGrow: 100 },
  compactDigits: { flexBasis: 9 * theme.text.value.fontSize * rt.fontScale },
  compactActions: { flexGrow: 1, minWidth: 156 },
}));
