import { cleanText } from "./text";

export function tidyName(name: string): string {
  return cleanText(name).trim().replace(/\s+/g, " ");
}

/** Two names are the same name when their keys are equal. SQLite itself folds ASCII only. */
export function nameKey(name: string): string {
  // Lower then upper case folds ẞ, ß and ς. Dotless ı is a letter of its own, not a case of I.
  return tidyName(name.normalize("NFKC"))
    .replace(/[^ı]+/g, (letters) => letters.toLowerCase().toUpperCase())
    .normalize("NFKC");
}
