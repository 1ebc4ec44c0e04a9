import { useState } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { StyleSheet } from "react-native-unistyles";

import { RoundButton } from "../components/base/RoundButton";
import { Tappable } from "../components/base/Tappable";
import { ToggleMark } from "../components/forms/Toggle";
import type { EventKind } from "../data/types";
import { useDevice } from "../hooks/useDevice";
import { radius } from "../styles/tokens";
import { KindLine } from "./KindLine";

interface Props {
  kinds: EventKind[];
  /** Shows buttons that move a kind, in place of its switch. */
  arrows: boolean;
  /** Gives whether the order was saved. */
  onReorder: (ids: string[]) => Promise<boolean>;
  onToggleQuick: (kind: EventKind) => void;
}

export function KindList({ kinds, arrows, onReorder, onToggleQuick }: Props) {
  const { screenReader } = useDevice();
  // The grid keeps a dragged order by itself, so it is made anew when that order wasn't saved.
  const [failures, setFailures] = useState(0);

  async function move(from: number, to: number) {
    if (from === to) return;
    const ids = kinds.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    if (await onReorder(ids)) screenReader.announce(`Moved to place ${to + 1} of ${ids.length}`);
    else setFailures(failures + 1);
  }

  function renderKind({ item: kind, index }: { item: EventKind; index: number }) {
    const arrow = (way: "up" | "down", to: number) => (
      <RoundButton
        small
        look="flat"
        icon={`chevron-${way}`}
        label={`Move ${kind.name} ${way}`}
        disabled={!kinds[to]}
        onPress={() => move(index, to)}
      />
    );
    return (
      <KindLine kind={kind}>
        {arrows ? (
          <>
            {arrow("up", index - 1)}
            {arrow("down", index + 1)}
          </>
        ) : (
          <Tappable
            role="switch"
            aria-label={`Quick button for ${kind.name}`}
            aria-checked={kind.isQuick}
            onPress={() => onToggleQuick(kind)}
            style={styles.toggle}
          >
            <ToggleMark on={kind.isQuick} />
          </Tappable>
        )}
      </KindLine>
    );
  }

  return (
    <View style={styles.list}>
      <Sortable.Grid
        key={failures}
        customHandle
        data={kinds}
        renderItem={renderKind}
        rowGap={1}
        overDrag="none"
        activeItemScale={1}
        activeItemShadowOpacity={0}
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ fromIndex, toIndex }) => void move(fromIndex, toIndex)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.card, overflow: "hidden" },
  toggle: { justifyContent: "center" },
});
