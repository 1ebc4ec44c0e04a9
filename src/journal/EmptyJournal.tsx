import { router } from "expo-router";

import { Button } from "../components/base/Button";
import { Row } from "../components/base/Row";
import { Message } from "../components/feedback/Message";
import { formatDate } from "../data/timeText";
import type { Day } from "../data/types";
import { useAppSelector } from "../hooks/useStore";

/** What Home shows when its list has no rows. */
export function EmptyJournal({ day }: { day: Day | null }) {
  const hasCards = useAppSelector(
    ({ timers }) => timers.running.length > 0 || timers.justStopped !== null,
  );
  if (day)
    return (
      <Message title="Nothing this early" text={`Your journal begins after ${formatDate(day)}.`} />
    );
  if (hasCards) return null;
  return (
    <Message
      title="No entries yet"
      text="Tap a kind above the moment it begins. Everything stays on this phone."
    >
      <Button
        large
        look="primary"
        label="Start event"
        onPress={() => router.navigate("/entry/new")}
      />
      <Button
        large
        label="Log blood pressure"
        onPress={() => router.navigate("/entry/new?mode=reading")}
      />
      <Row wrap>
        <Button oneOf={2} label="Manage kinds" onPress={() => router.navigate("/kinds")} />
        <Button oneOf={2} label="Restore a backup" onPress={() => router.navigate("/backup")} />
      </Row>
    </Message>
  );
}
