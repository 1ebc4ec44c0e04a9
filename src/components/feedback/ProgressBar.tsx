import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { JobStatus } from "../../hooks/useJob";
import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Button } from "../base/Button";

/** Takes the place of a row of actions while long work runs. */
export function ProgressBar({ label, fraction, onCancel }: JobStatus & { onCancel: () => void }) {
  useAnnouncement(label);
  const percent = Math.round(fraction * 100);
  return (
    <>
      <Button large label="Cancel" onPress={onCancel} />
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
          <View style={[styles.done, { width: `${Math.max(percent, 2)}%` }]} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { flex: 1, gap: space.sm, paddingHorizontal: space.sm },
  track: { borderRadius: 3, backgroundColor: theme.colors.track },
  done: { height: 6, borderRadius: 3, backgroundColor: theme.colors.text },
}));
