import { router } from "expo-router";

import { Button } from "../components/base/Button";
import { Dot } from "../components/base/Dot";
import { Icon } from "../components/base/Icon";
import { Row } from "../components/base/Row";
import { InlineError } from "../components/feedback/InlineError";
import { BLOOD_PRESSURE } from "../data/entry";
import type { EventKind } from "../data/types";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { selectKinds } from "../store/slices/journal";
import { selectKindIsRunning } from "../store/slices/timers";
import { quickEntry } from "../store/writes/timing";
import { useEveryWrite } from "./useEveryWrite";

export function QuickRow() {
  const dispatch = useAppDispatch();
  const kinds = useAppSelector(selectKinds);
  const { write, error } = useEveryWrite();
  const add = (kind: EventKind) => write(dispatch(quickEntry(kind)));
  return (
    <>
      <Row wrap gap={6} role="group" aria-label="Quick entries">
        {kinds
          .filter((kind) => kind.isQuick && !kind.archived)
          .map((kind) => (
            <QuickButton key={kind.id} kind={kind} onPress={add} />
          ))}
        <Button
          grow
          label={BLOOD_PRESSURE.name}
          before={<Icon name="heart" size={18} />}
          onPress={() => router.navigate("/entry/new?mode=reading")}
        />
      </Row>
      <InlineError message={error} centered />
    </>
  );
}

function QuickButton({ kind, onPress }: { kind: EventKind; onPress: (kind: EventKind) => void }) {
  const running = useAppSelector((state) => selectKindIsRunning(state, kind.id));
  const verb = kind.isTimed ? "Start" : "Log";
  return (
    <Button
      grow
      label={kind.name}
      aria-label={running ? `${kind.name} is running` : `${verb} ${kind.name}`}
      look={running ? "resting" : "plain"}
      before={<Dot color={kind.color} hollow={running} />}
      onPress={() => onPress(kind)}
    />
  );
}
