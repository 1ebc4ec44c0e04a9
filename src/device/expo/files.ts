import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { CachedFile, Files, PickedFile } from "../files";
import { cacheFile, discard, publish, sweep } from "./cache";

const TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  json: { mimeType: "application/json", UTI: "public.json" },
};

// Android's, then iOS's.
const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/**
 * Android gives the original, which is read through a copy. The picker's own copying is off,
 * since it would copy a 2 GB video before its size could be refused.
 */
async function throughCopy(original: File, size: number | undefined): Promise<PickedFile> {
  const copy = cacheFile(randomUUID());
  if (!size) await original.copy(copy);
  return {
    size: size || copy.size,
    async bytes() {
      if (!copy.exists) await original.copy(copy);
      return copy.bytes();
    },
    release: () => discard(copy),
  };
}

/** Given a name that is taken, Android adds a number by itself and iOS throws. */
function freeName(folder: Directory, name: string): string {
  const taken = Platform.OS === "ios" && new File(folder, name).exists;
  return taken ? freeName(folder, name.replace(/\.\w+$/, "-copy$&")) : name;
}

async function saveIn(folder: Directory, { uri, name, type }: CachedFile) {
  const source = new File(uri);
  const saved = folder.createFile(freeName(folder, name), TYPES[type].mimeType);
  try {
    saved.write(await source.bytes());
    const checksum = saved.md5;
    if (!checksum || checksum !== source.md5) throw new Error("The file did not read back whole");
  } catch (error) {
    await discard(saved);
    throw error;
  }
}

export const files: Files = {
  async create(name, type) {
    const part = cacheFile(randomUUID());
    part.create();
    return {
      async append(text) {
        // On iOS only a handle reports a full disk as an error that can be caught.
        const handle = part.open(FileMode.Append);
        try {
          handle.writeBytes(new TextEncoder().encode(text));
        } finally {
          handle.close();
        }
        return part.size;
      },
      finish: () => publish(part, name, type),
      abandon: () => discard(part),
    };
  },

  share: ({ uri, type }) => shareAsync(uri, TYPES[type]),

  async pickFile() {
    // Any type: a filter for JSON greys out backups that some providers label otherwise.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
    const picked = assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    if (Platform.OS === "android") return throughCopy(file, picked.size);
    // iOS has made a copy already. In the cache, it is swept even if the app is killed now.
    await file.move(cacheFile(randomUUID()));
    return { size: file.size, bytes: () => file.bytes(), release: () => discard(file) };
  },

  async pickFolder() {
    try {
      const folder = await Directory.pickDirectoryAsync();
      return { save: (file) => saveIn(folder, file) };
    } catch (error) {
      if (CANCELLED.includes((error as { code: string }).code)) return null;
      throw error;
    }
  },

  remove: ({ uri }) => discard(new File(uri)),
  sweep,
};
