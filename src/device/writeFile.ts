import type { CachedFile, Files, FileType, FileWriter } from "./files";

/** Builds a file piece by piece. If `fill` fails or is cancelled, no part of the file is left. */
export async function writeFile(
  files: Files,
  { name, type }: { name: string; type: FileType },
  fill: (append: FileWriter["append"]) => Promise<void>,
): Promise<CachedFile> {
  const writer = await files.create(name, type);
  try {
    await fill(writer.append);
    return await writer.finish();
  } catch (error) {
    await writer.abandon();
    throw error;
  }
}
