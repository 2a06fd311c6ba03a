import { createSerialExecutor } from '../lib/serialExecutor';
import type { Storage } from '../services/Services';

const FORMAT_VERSION = 1;

type StoredEntry<Value> = { formatVersion: number; value: Value };

export type Entry<Value> = { key: string; value: Value; size: number };

export type EntryStorage<Value> = {
  readEntry(key: string): Promise<Entry<Value> | undefined>;
  readEntries(): Promise<Entry<Value>[]>;
  /** Returns the stored size in characters. */
  writeEntry(key: string, value: Value): Promise<number>;
  removeEntry(key: string): Promise<void>;
  removeEntries(): Promise<void>;
};

/**
 * One storage row per entry under a key prefix, so that a corrupt row costs only that entry.
 * A failed write is repeated for as long as freeSpace reports that it has freed some.
 */
export function createEntryStorage<Value>(
  storage: Storage,
  prefix: string,
  freeSpace?: () => Promise<boolean>,
): EntryStorage<Value> {
  const runSerially = createSerialExecutor();

  async function listKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function readEntry(key: string): Promise<Entry<Value> | undefined> {
    try {
      const text = (await storage.getItem(prefix + key)) ?? '{}';
      const { formatVersion, value } = JSON.parse(text) as StoredEntry<Value>;
      return formatVersion === FORMAT_VERSION ? { key, value, size: text.length } : undefined;
    } catch {
      return undefined;
    }
  }

  async function writeEntry(key: string, value: Value): Promise<number> {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
    try {
      await storage.setItem(prefix + key, text);
    } catch (error) {
      if (await freeSpace?.()) return writeEntry(key, value);
      throw error;
    }
    return text.length;
  }

  async function removeEntries(): Promise<void> {
    await Promise.all((await listKeys()).map((key) => storage.removeItem(prefix + key)));
  }

  return {
    readEntry,
    readEntries: async () => {
      const entries = await Promise.all((await listKeys()).map(readEntry));
      return entries.filter((entry) => entry !== undefined);
    },
    writeEntry: (key, value) => runSerially(() => writeEntry(key, value)),
    removeEntry: (key) => runSerially(() => storage.removeItem(prefix + key)),
    removeEntries: () => runSerially(removeEntries),
  };
}
