import { requireNativeModule } from "expo";

/** iOS only. Makes the folder if need be, and keeps all that is in it out of the phone's backups. */
export function excludeFromBackup(folderPath: string): void {
  requireNativeModule<{ exclude(path: string): void }>("BackupExclusion").exclude(folderPath);
}
