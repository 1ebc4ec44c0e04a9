export type FileType = "csv" | "pdf" | "json";

/** A finished export or backup in the app's cache. */
export interface CachedFile {
  uri: string;
  name: string;
  type: FileType;
}

export interface FileWriter {
  /** Appends text as UTF-8 and gives the file's size so far, in bytes. */
  append(text: string): Promise<number>;
  /** Only now does the file exist under its name. */
  finish(): Promise<CachedFile>;
  /** Deletes what was written. */
  abandon(): Promise<void>;
}

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Deletes the picker's copy, never the original. */
  release(): Promise<void>;
}

interface PickedFolder {
  /** Resolves once the copy in the folder has been read back whole. */
  save(file: CachedFile): Promise<void>;
}

export interface Files {
  create(name: string, type: FileType): Promise<FileWriter>;
  /** Resolves when the share sheet closes, whether or not the file went anywhere. */
  share(file: CachedFile): Promise<void>;
  /** Null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Null when the user cancels. */
  pickFolder(): Promise<PickedFolder | null>;
  remove(file: CachedFile): Promise<void>;
  /** Deletes the cached exports, backups and stray copies last written before an instant. */
  sweep(before: number): Promise<void>;
}
