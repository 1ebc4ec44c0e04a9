export function formatCount(count: number): string {
  // Intl is slow, on Android most of all, and every row's duration passes through here.
  return count < 1000 ? String(count) : count.toLocaleString("en-GB");
}

/** "1 day", "2 days", "1,200 entries". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function countOfEntries(count: number): string {
  return countOf(count, "entry", "entries");
}
