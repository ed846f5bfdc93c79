import DataLoader from 'dataloader';
import { perDatabase, type Database } from './connect';

/** Turns a lookup of many into a lookup of one. Calls made together share a query, and nothing is kept. */
export function batched<Key, Value>(
  findAll: (db: Database, keys: readonly Key[]) => Promise<Value[]>,
) {
  const options = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };
  const loaderOf = perDatabase(
    (db) => new DataLoader((keys: readonly Key[]) => findAll(db, keys), options),
  );
  return (db: Database, key: Key) => loaderOf(db).load(key);
}
