import { Directory, File, Paths } from "expo-file-system";

import type { CachedFile, FileType } from "../files";

const OWN_FOLDER = "Journal";
// The second is where expo-print writes.
const FOLDERS_WITH_COPIES = [OWN_FOLDER, "Print"];

export function cacheFile(name: string): File {
  const folder = new Directory(Paths.cache, OWN_FOLDER);
  folder.create({ idempotent: true, intermediates: true });
  return new File(folder, name);
}

/** Gives a finished file its name. */
export async function publish(file: File, name: string, type: FileType): Promise<CachedFile> {
  const named = cacheFile(name);
  await file.move(named, { overwrite: true });
  return { uri: named.uri, name, type };
}

export async function discard(file: File): Promise<void> {
  if (file.exists) file.delete();
}

export async function sweep(before: number): Promise<void> {
  for (const name of FOLDERS_WITH_COPIES) {
    const folder = new Directory(Paths.cache, name);
    for (const item of folder.exists ? folder.list() : []) {
      if (item instanceof File && (item.lastModified ?? 0) < before) item.delete();
    }
  }
}
