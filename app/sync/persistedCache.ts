import noop from 'lodash/noop';
import type {KeyValueStorage} from '../device/systemServices';

const SCHEMA_VERSION = 1;

export interface TableContent<Row> {
  rows: Record<string, Row>;
  /** The rows that are not valid JSON or fail `isValidRow`. They are left out of `rows`. */
  damagedKeys: string[];
}

/** A set of small JSON rows. */
export interface Table<Row> {
  readAll(isValidRow?: (row: Row) => boolean): Promise<TableContent<Row>>;
  read(key: string): Promise<Row | undefined>;
  write(rows: Record<string, Row>): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** One account's rows on the phone. */
export interface PersistedCache {
  getTable<Row>(name: string): Table<Row>;
  /** Deletes every row of the account, and ignores later writes. */
  erase(): Promise<void>;
}

export function parseRow<Row>(json: string | null): Row | undefined {
  try {
    return JSON.parse(json ?? 'null') ?? undefined;
  } catch {
    return undefined;
  }
}

export async function openPersistedCache(
  storage: KeyValueStorage,
  ownerId: string,
): Promise<PersistedCache> {
  const versionKey = `${ownerId}/schemaVersion`;
  if ((await storage.getItem(versionKey)) === null) {
    // A full disk must not keep the owner out of the account. The next launch tries again.
    await storage.setItem(versionKey, String(SCHEMA_VERSION)).catch(noop);
  }
  let isErased = false;

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  function getTable<Row>(name: string): Table<Row> {
    const prefix = `${ownerId}/${name}/`;
    return {
      async readAll(isValidRow = () => true) {
        const content: TableContent<Row> = {rows: {}, damagedKeys: []};
        for (const [key, json] of Object.entries(await storage.getMany(await listKeys(prefix)))) {
          const row = parseRow<Row>(json);
          if (row === undefined || !isValidRow(row)) {
            content.damagedKeys.push(key.slice(prefix.length));
          } else {
            content.rows[key.slice(prefix.length)] = row;
          }
        }
        return content;
      },
      read: async key => parseRow(await storage.getItem(prefix + key)),
      async write(rows) {
        if (!isErased) {
          const entries = Object.entries(rows).map(([key, row]) => [
            prefix + key,
            JSON.stringify(row),
          ]);
          await storage.setMany(Object.fromEntries(entries));
        }
      },
      remove: key => storage.removeItem(prefix + key),
      clear: async () => storage.removeMany(await listKeys(prefix)),
    };
  }

  return {
    getTable,
    async erase() {
      isErased = true;
      await storage.removeMany(await listKeys(`${ownerId}/`));
    },
  };
}
