import { View } from "react-native";
import { EaseView } from "react-native-ease";
import { StyleSheet } from "react-native-unistyles";

import { useStillness } from "../../hooks/useStillness";
import { motion } from "../../styles/tokens";
import { ListRow, type ListRowProps } from "../base/ListRow";

const [TRACK_WIDTH, KNOB, INSET] = [46, 22, 3];

/** The picture of a switch. Whatever holds it takes the tap and the role. */
export function ToggleMark({ on }: { on: boolean }) {
  const still = useStillness();
  return (
    <View style={[styles.track, on && styles.on]}>
      <EaseView
        animate={{ translateX: on ? TRACK_WIDTH - KNOB - 2 * INSET : 0 }}
        transition={still ? { type: "none" } : { type: "timing", duration: motion.fade }}
      >
        <View style={styles.knob} />
      </EaseView>
    </View>
  );
}

interface Props extends Pick<ListRowProps, "label" | "detail" | "disabled"> {
  on: boolean;
  onChange: (on: boolean) => void;
}

export function ToggleRow({ on, onChange, ...props }: Props) {
  return (
    <ListRow
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      after={<ToggleMark on={on} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    alignItems: "flex-start",
    width: TRACK_WIDTH,
    padding: INSET,
    borderRadius: KNOB,
    backgroundColor: theme.colors.track,
  },
  on: { backgroundColor: theme.colors.switchedOn },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB, backgroundColor: theme.colors.onAction },
}));
