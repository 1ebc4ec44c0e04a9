import { skipToken } from "@reduxjs/toolkit/query";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../components/base/AppText";
import { Label } from "../components/base/Label";
import { dayOf } from "../data/days";
import { formatDate } from "../data/timeText";
import { useAppSelector } from "../hooks/useStore";
import { useChangedSinceQuery } from "../store/reads";
import { selectSettings } from "../store/slices/journal";
import { space } from "../styles/tokens";
import { countOfEntries } from "../utils/counts";

function describeUnsaved(count: number | undefined, everSaved: boolean): string {
  if (count === undefined) return " ";
  if (everSaved)
    return `${count === 0 ? "No entries" : countOfEntries(count)} added or changed since.`;
  return count === 0
    ? "There are no entries yet."
    : `${countOfEntries(count)} not backed up from this phone.`;
}

export function LastBackup({ entriesHere }: { entriesHere: number | undefined }) {
  const at = useAppSelector((state) => selectSettings(state).lastBackupAt);
  const restored = useAppSelector((state) => state.flags.restoredSinceBackup);
  const { currentData: changed } = useChangedSinceQuery(at ?? skipToken);
  return (
    <View accessible style={styles.words}>
      <Label text="Last backup" />
      <AppText as="title">{at === null ? "Never" : formatDate(dayOf(at))}</AppText>
      <AppText as="small" tone="muted">
        {restored
          ? `This journal was restored from a file${at === null ? "" : " after that"}.`
          : describeUnsaved(at === null ? entriesHere : changed, at !== null)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.sm },
});
