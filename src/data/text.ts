const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]?|[\uDC00-\uDFFF]/g;

/** Counts code points, so an emoji is one character. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** SQLite on iOS cuts text at NUL and stores a lone surrogate as invalid UTF-8. */
export function cleanText(text: string): string {
  return text
    .replaceAll("\0", "")
    .replace(PAIR_OR_LONE_SURROGATE, (units) => (units.length === 2 ? units : "\uFFFD"));
}

export function firstLine(text: string): string {
  return /\S.*/.exec(text)?.[0] ?? "";
}

export function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
