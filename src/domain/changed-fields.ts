import { deepEqual } from 'fast-equals';

/** Returns the entries of `edited` that differ from `original`. */
export function getChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) => !deepEqual(value, original[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasFields(fields: object): boolean {
  return Object.keys(fields).length > 0;
}
