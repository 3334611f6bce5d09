/** A typed namespace of sealed JSON records. Record ids stay readable, so they hold only ASCII identifiers. */
export interface Collection<Value> {
  name: string;
  /** Never set. It carries `Value` for type inference. */
  valueType?: Value;
}

export function defineCollection<Value>(name: string): Collection<Value> {
  return { name };
}

/** The id of the only record of a collection that holds one. */
export const SINGLETON_ID = 'value';

export function getRecordKey(collection: Collection<unknown>, id: string): string {
  return `${collection.name}/${id}`;
}

/** Records are shared with a cache: treat them as immutable. */
export interface RecordReader {
  getRecord<Value>(collection: Collection<Value>, id: string): Promise<Value | undefined>;
  /** Missing records are absent from the result. */
  getRecords<Value>(collection: Collection<Value>, ids: string[]): Promise<Map<string, Value>>;
  listRecords<Value>(collection: Collection<Value>, idPrefix?: string): Promise<Map<string, Value>>;
}

export function pickRecords<Value>(
  collection: Collection<Value>,
  ids: string[],
  valuesByKey: Map<string, unknown>,
): Map<string, Value> {
  const records = new Map<string, Value>();
  for (const id of ids) {
    const value = valuesByKey.get(getRecordKey(collection, id));
    if (value !== undefined) records.set(id, value as Value);
  }
  return records;
}

/** The ids, among `keys`, of the collection's records whose id starts with `idPrefix`. */
export function filterRecordIds(
  collection: Collection<unknown>,
  keys: Iterable<string>,
  idPrefix = '',
): string[] {
  const keyPrefix = getRecordKey(collection, idPrefix);
  const idStart = getRecordKey(collection, '').length;
  return [...keys].filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(idStart));
}
