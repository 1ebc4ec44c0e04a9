import { View } from "react-native";
import { EaseView } from "react-native-ease";
import { StyleSheet } from "react-native-unistyles";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { JobStatus } from "../../hooks/useJob";
import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Button } from "../base/Button";

export function ProgressBar({ label, fraction }: JobStatus) {
  useAnnouncement(label);
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText as="small" tone="secondary">
        {label}
      </AppText>
      <View style={styles.track}>
        <EaseView
          animate={{ scaleX: Math.max(fraction, 0.02) }}
          transformOrigin={{ x: 0 }}
          transition={{ type: "none" }}
        >
          <View style={styles.done} />
        </EaseView>
      </View>
    </View>
  );
}

/** Takes the place of a row of actions while long work runs. */
export function JobProgress({ onCancel, ...status }: JobStatus & { onCancel: () => void }) {
  return (
    <>
      <Button large label="Cancel" disabled={status.fraction === 1} onPress={onCancel} />
      <View style={styles.beside}>
        <ProgressBar {...status} />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  beside: { flex: 1, paddingHorizontal: space.sm },
  progress: { gap: space.sm },
  track: { borderRadius: 3, overflow: "hidden", backgroundColor: theme.colors.track },
  done: { height: 6, backgroundColor: theme.colors.text },
}));
