import { getDocumentAsync } from "expo-document-picker";

import type { CachedFile, Files, FileType } from "../../src/device/files";
import type { Printer } from "../../src/device/printer";

// A "PDF" is the report's page until the browser prints it.
const MIME_TYPES = { csv: "text/csv", json: "application/json", pdf: "text/html" };

const cachedAt = new Map<string, number>();

/** Set by the dialog that stands in for the share sheet. */
export const shareSheet: { show?: Files["share"] } = {};

function cache(parts: BlobPart[], name: string, type: FileType): CachedFile {
  const uri = URL.createObjectURL(new Blob(parts, { type: MIME_TYPES[type] }));
  cachedAt.set(uri, Date.now());
  return { uri, name, type };
}

function forget(uri: string) {
  URL.revokeObjectURL(uri);
  cachedAt.delete(uri);
}

export function download({ uri, name }: CachedFile) {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

export const files: Files = {
  async create(name, type) {
    let written = new Blob();
    return {
      async append(text) {
        written = new Blob([written, text]);
        return written.size;
      },
      finish: async () => cache([written], name, type),
      async abandon() {},
    };
  },
  share: (file) => shareSheet.show!(file),
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      async release() {},
    };
  },
  // The folder is always Downloads.
  pickFolder: async () => ({ save: async (file) => download(file) }),
  remove: async ({ uri }) => forget(uri),
  async sweep(before) {
    for (const [uri, at] of cachedAt) {
      if (at < before) forget(uri);
    }
  },
};

export const printer: Printer = {
  needsCssMargins: true,
  toPdf: async ({ html, name }) => cache([html], name, "pdf"),
};
