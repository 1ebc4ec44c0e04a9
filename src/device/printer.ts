import type { CachedFile } from "./files";

/** Lengths are whole points. */
export interface PrintJob {
  html: string;
  name: string;
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /** Whether the page's own `@page` rule must set the margins, since the job's are ignored. */
  needsCssMargins: boolean;
  toPdf(job: PrintJob): Promise<CachedFile>;
}
