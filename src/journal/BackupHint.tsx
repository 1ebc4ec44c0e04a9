import { router } from "expo-router";

import { Button } from "../components/base/Button";
import { Notice } from "../components/feedback/Notice";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { flagsSet } from "../store/slices/flags";
import { selectSettings } from "../store/slices/journal";
import { selectRunning } from "../store/slices/timers";

// Fewer than the list's first page, so the journal need not be counted.
const WORTH_BACKING_UP = 20;

export function BackupHint({ listed }: { listed: number }) {
  const dispatch = useAppDispatch();
  const due = useAppSelector(
    (state) =>
      !state.flags.backupHintDismissed &&
      selectSettings(state).lastBackupAt === null &&
      listed + selectRunning(state).length >= WORTH_BACKING_UP,
  );
  if (!due) return null;

  const dismiss = () => dispatch(flagsSet({ backupHintDismissed: true }));
  function backUp() {
    dismiss();
    router.navigate("/backup");
  }
  return (
    <Notice
      quiet
      text="Your journal is only on this phone. If the phone is lost, a backup file is your only copy."
    >
      <Button oneOf={2} label="Not now" onPress={dismiss} />
      <Button oneOf={2} label="Back up" onPress={backUp} />
    </Notice>
  );
}
