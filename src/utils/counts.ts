export function formatCount(count: number): string {
  return count.toLocaleString("en-GB");
}

/** "1 day", "2 days", "1,200 entries". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function countOfEntries(count: number): string {
  return countOf(count, "entry", "entries");
}
