import type { KeyValueStore } from '../../src/services/KeyValueStore';

/** SQLite's limit up to Android 11. */
const MAX_SQL_VARIABLE_COUNT = 999;

/** Android writes a larger value without an error, but cannot read it back. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;

function assertBatchSize(keyCount: number): void {
  if (keyCount > MAX_SQL_VARIABLE_COUNT) {
    throw new Error(`keyCount ${keyCount} exceeds ${MAX_SQL_VARIABLE_COUNT} SQL variables`);
  }
}

export class FakeKeyValueStore implements KeyValueStore {
  entries = new Map<string, string>();
  failsReads = false;
  failsWrites = false;
  /** Counts every call that writes or removes, failed ones included. */
  writeCount = 0;
  /** Fails single writes. `writeIndex` is the value of `writeCount` before the call. */
  shouldFailWrite: (writeIndex: number) => boolean = () => false;
  /** Every key that was set or removed, in order. */
  writtenKeys: string[] = [];

  async getItem(key: string) {
    return (await this.getMany([key]))[key];
  }

  setItem(key: string, value: string) {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string) {
    return this.removeMany([key]);
  }

  async getMany(keys: string[]) {
    this.assertReadable();
    assertBatchSize(keys.length);
    const values: Record<string, string | null> = {};
    for (const key of keys) {
      const value = this.entries.get(key) ?? null;
      if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
        throw new Error(`The value of key "${key}" does not fit into a CursorWindow`);
      }
      values[key] = value;
    }
    return values;
  }

  async setMany(entries: Record<string, string>) {
    this.beginWrite(Object.keys(entries));
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]) {
    this.beginWrite(keys);
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys() {
    this.assertReadable();
    return [...this.entries.keys()];
  }

  private assertReadable(): void {
    if (this.failsReads) {
      throw new Error('Read failed: disk I/O error');
    }
  }

  private beginWrite(keys: string[]): void {
    const writeIndex = this.writeCount++;
    if (this.failsWrites || this.shouldFailWrite(writeIndex)) {
      throw new Error(`Write ${writeIndex} failed: database or disk is full`);
    }
    assertBatchSize(keys.length);
    this.writtenKeys.push(...keys);
  }
}
