import { useState } from "react";

import type { Instant } from "../data/types";
import { useDevice } from "../hooks/useDevice";
import type { Job } from "../hooks/useJob";
import { useAppDispatch } from "../hooks/useStore";
import { flagsSet } from "../store/slices/flags";
import { editSettings } from "../store/writes/settings";
import { Refusal } from "../utils/refusal";
import { createBackup } from "./createBackup";

const BACKING_UP = {
  label: "Making your backup",
  failure: "The backup couldn’t be saved. Check that there is free space and try again.",
};
const NOTING = {
  label: "Noting the date",
  failure:
    "Your file is fine, but its date couldn’t be noted here. Check that the phone has free space.",
};

/** The two ways to make a backup. "Last backup" moves only when the file is known to be saved. */
export function useBackingUp(job: Job) {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const [sharedAt, setSharedAt] = useState<Instant | null>(null);

  async function noteSaved(lastBackupAt: Instant) {
    setSharedAt(null);
    await dispatch(editSettings({ lastBackupAt })).catch(() =>
      Promise.reject(new Refusal(NOTING.failure)),
    );
    dispatch(flagsSet({ restoredSinceBackup: false }));
    return "Backup saved";
  }

  const share = () =>
    job.run(BACKING_UP, async (progress) => {
      const { file, at } = await dispatch(createBackup(progress));
      await files.share(file);
      // The share sheet doesn't say whether it was cancelled.
      setSharedAt(at);
    });

  const saveToFolder = () =>
    job.run(BACKING_UP, async (progress) => {
      const folder = await files.pickFolder();
      if (!folder) return;
      const { file, at } = await dispatch(createBackup(progress));
      await folder.save(file);
      return noteSaved(at);
    });

  function answer(saved: boolean) {
    if (saved && sharedAt !== null) void job.run(NOTING, () => noteSaved(sharedAt));
    else setSharedAt(null);
  }

  return { share, saveToFolder, isAsking: sharedAt !== null, answer };
}
