import { router } from "expo-router";
import { useState } from "react";

import { Button } from "../components/base/Button";
import { Dot } from "../components/base/Dot";
import { Group } from "../components/base/Group";
import { SectionHeading } from "../components/base/Label";
import { LinkRow } from "../components/base/ListRow";
import { Row } from "../components/base/Row";
import { BackButton } from "../components/frames/BackButton";
import { Screen } from "../components/frames/Screen";
import { ScreenTitle } from "../components/frames/ScreenTitle";
import type { EventKind } from "../data/types";
import { useAttempt } from "../hooks/useAttempt";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { useKindUsesQuery } from "../store/reads";
import { selectKinds } from "../store/slices/journal";
import { editKind, reorderKinds } from "../store/writes/kinds";
import { countOfEntries } from "../utils/counts";
import { KindList } from "./KindList";

export function KindsScreen() {
  const dispatch = useAppDispatch();
  const kinds = useAppSelector(selectKinds);
  const { attempt, error } = useAttempt();
  const [arrows, setArrows] = useState(false);
  const active = kinds.filter((kind) => !kind.archived);
  const archived = kinds.filter((kind) => kind.archived);

  return (
    <Screen
      error={error}
      actions={
        <>
          <BackButton />
          <Button
            large
            grow
            look="primary"
            label="Add kind"
            onPress={() => router.navigate("/kinds/new")}
          />
        </>
      }
    >
      <ScreenTitle eyebrow="Settings">Event kinds</ScreenTitle>
      {active.length > 0 && (
        <>
          <Row spread>
            <SectionHeading text="Current" />
            <SectionHeading text={arrows ? "Order" : "Quick"} />
          </Row>
          <KindList
            kinds={active}
            arrows={arrows}
            onReorder={(ids) => attempt(() => dispatch(reorderKinds(ids)))}
            onToggleQuick={({ id, isQuick }) =>
              attempt(() => dispatch(editKind(id, { isQuick: !isQuick })))
            }
          />
        </>
      )}
      {active.length > 1 && (
        <Button
          label={arrows ? "Done" : "Reorder without dragging"}
          onPress={() => setArrows(!arrows)}
        />
      )}
      {archived.length > 0 && (
        <>
          <SectionHeading text="Archived" />
          <Group>
            {archived.map((kind) => (
              <ArchivedKind key={kind.id} kind={kind} />
            ))}
          </Group>
        </>
      )}
    </Screen>
  );
}

function ArchivedKind({ kind }: { kind: EventKind }) {
  const { data: uses } = useKindUsesQuery(kind.id);
  return (
    <LinkRow
      label={kind.name}
      before={<Dot color={kind.color} />}
      value={uses === undefined ? undefined : countOfEntries(uses)}
      onPress={() => router.navigate(`/kinds/${kind.id}`)}
    />
  );
}
