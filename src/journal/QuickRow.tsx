import { router } from "expo-router";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../components/base/Button";
import { Dot } from "../components/base/Dot";
import { Icon } from "../components/base/Icon";
import { Row } from "../components/base/Row";
import { InlineError } from "../components/feedback/InlineError";
import { BLOOD_PRESSURE } from "../data/entry";
import type { EventKind } from "../data/types";
import { useAttempt } from "../hooks/useAttempt";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { selectKinds } from "../store/slices/journal";
import { selectKindIsRunning } from "../store/slices/timers";
import { quickEntry } from "../store/writes/timing";

export function QuickRow() {
  const kinds = useAppSelector(selectKinds);
  return (
    <Row wrap gap={6} role="group" aria-label="Quick entries">
      {kinds
        .filter((kind) => kind.isQuick && !kind.archived)
        .map((kind) => (
          <QuickButton key={kind.id} kind={kind} />
        ))}
      <Button
        grow
        label={BLOOD_PRESSURE.name}
        before={<Icon name="heart" size={18} />}
        onPress={() => router.navigate("/entry/new?mode=reading")}
      />
    </Row>
  );
}

function QuickButton({ kind }: { kind: EventKind }) {
  const dispatch = useAppDispatch();
  const running = useAppSelector((state) => selectKindIsRunning(state, kind.id));
  const { attempt, error } = useAttempt();
  const verb = kind.isTimed ? "Start" : "Log";
  return (
    <>
      <Button
        grow
        label={kind.name}
        aria-label={running ? `${kind.name} is running` : `${verb} ${kind.name}`}
        look={running ? "resting" : "plain"}
        before={<Dot color={kind.color} hollow={running} />}
        onPress={() => attempt(() => dispatch(quickEntry(kind)))}
      />
      <InlineError message={error} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { width: "100%" },
});
