/** The fields of `edited` that differ from `original`. */
export function changedFields<T extends object>(original: T, edited: Partial<T>): Partial<T> {
  const changed = Object.entries(edited).filter(
    ([key, value]) => original[key as keyof T] !== value,
  );
  return Object.fromEntries(changed) as Partial<T>;
}

export function hasFields(record: object): boolean {
  return Object.values(record).some((value) => value !== undefined);
}
