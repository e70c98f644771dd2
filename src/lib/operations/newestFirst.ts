/** `stampOf` gives a day or a number. Of equal ones, the last entered comes first. */
export function newestFirst<T>(
  records: readonly T[],
  stampOf: (record: T) => string | number
): T[] {
  return records
    .map((record, place) => ({ record, place, stamp: stampOf(record) }))
    .sort((a, b) => (a.stamp === b.stamp ? b.place - a.place : a.stamp < b.stamp ? 1 : -1))
    .map(({ record }) => record);
}
