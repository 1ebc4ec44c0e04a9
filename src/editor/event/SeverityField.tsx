import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Group } from "../../components/base/Group";
import { SeveritySlider } from "../../components/forms/SeveritySlider";
import { ToggleRow } from "../../components/forms/Toggle";
import type { EventKind } from "../../data/types";
import { space } from "../../styles/tokens";

interface Props {
  kind: EventKind;
  value: number | null;
  onChange: (severity: number | null) => void;
}

export function SeverityField({ kind, value, onChange }: Props) {
  const [switchedOn, setSwitchedOn] = useState<boolean>();
  const open = value !== null || (switchedOn ?? kind.asksSeverity);

  function toggle(on: boolean) {
    setSwitchedOn(on);
    if (!on) onChange(null);
  }

  return (
    <Group>
      <View>
        <ToggleRow label="Severity at its worst" on={open} onChange={toggle} />
        {open && (
          <View style={styles.slider}>
            <SeveritySlider value={value} color={kind.color} onChange={onChange} />
          </View>
        )}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
