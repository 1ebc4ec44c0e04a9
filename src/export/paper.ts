/** Lengths are points. */
export interface Paper {
  name: "A4" | "Letter";
  width: number;
  height: number;
  margin: number;
}

const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function paperFor(region: string | null): Paper {
  return LETTER_REGIONS.includes(region ?? "")
    ? { name: "Letter", width: 612, height: 792, margin: 40 }
    : { name: "A4", width: 595, height: 842, margin: 40 };
}
