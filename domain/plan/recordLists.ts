interface Identified {
  id: string;
}

export function getRecord<T extends Identified>(records: readonly T[], id: string): T {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RangeError(`id ${id} matches none of ${records.length} records`);
  return record;
}

/** Returns record itself when every value of changes is identical to the current one. */
export function applyChanges<T extends object>(record: T, changes: Partial<NoInfer<T>>): T {
  const keys = Object.keys(changes) as (keyof T)[];
  return keys.every((key) => changes[key] === record[key]) ? record : { ...record, ...changes };
}

/** Omits a record that mapRecord maps to null. Returns records itself when nothing changes. */
export function mapRecords<T>(records: T[], mapRecord: (record: T) => T | null): T[] {
  const mappedRecords = records.map(mapRecord);
  if (mappedRecords.every((record, index) => record === records[index])) return records;
  return mappedRecords.filter((record) => record !== null);
}

export function updateRecord<T extends Identified>(
  records: T[],
  id: string,
  changes: Partial<NoInfer<T>>,
): T[] {
  return mapRecords(records, (record) =>
    record.id === id ? applyChanges(record, changes) : record,
  );
}

export function removeRecords<T>(records: T[], shouldRemove: (record: T) => boolean): T[] {
  return mapRecords(records, (record) => (shouldRemove(record) ? null : record));
}
