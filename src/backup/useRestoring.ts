import { useDevice } from "../hooks/useDevice";
import type { Job } from "../hooks/useJob";
import { useSheet } from "../hooks/useSheet";
import { useAppDispatch } from "../hooks/useStore";
import { countOfEntries } from "../utils/counts";
import { type Backup, readBackup } from "./readBackup";
import { restoreBackup, sizeOf } from "./restoreBackup";

const CHECKING = {
  label: "Checking the file",
  failure: "The file couldn’t be read. Copy it to this phone’s own storage and try again.",
};
const RESTORING = {
  label: "Restoring",
  failure:
    "The restore didn’t finish, so your journal is as it was. Check that the phone has free space and try again.",
};

/** Restore in its two steps: choose and check a file, then replace the journal with it. */
export function useRestoring(job: Job) {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const offer = useSheet<Backup>();

  const chooseFile = () =>
    job.run(CHECKING, async (progress) => {
      const file = await files.pickFile();
      if (file) offer.open(await readBackup(file, progress).finally(file.release));
    });

  // A tap can land while the sheet slides away after Cancel.
  const replaceAll = (backup: Backup) =>
    offer.isOpen &&
    job.run(RESTORING, async (progress) => {
      await dispatch(restoreBackup(backup, progress));
      offer.close();
      return `${countOfEntries(sizeOf(backup))} restored`;
    });

  return { chooseFile, offer, replaceAll };
}
