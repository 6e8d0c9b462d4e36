import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '../services/KeyValueStore';

const POINTER_KEY = 'currentGeneration';
const GENERATION_KEY_PREFIX = 'generation/';
const FIRST_GENERATION = 1;

/** SQLite binds at most 999 variables per statement up to Android 11. */
const MAX_KEYS_PER_BATCH = 500;

/** A key without its generation prefix, and its value. */
export type Entry = [key: string, value: string];

function getKeyPrefix(generation: number): string {
  return `${GENERATION_KEY_PREFIX}${generation}/`;
}

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let index = 0; index < items.length; index += MAX_KEYS_PER_BATCH) {
    batches.push(items.slice(index, index + MAX_KEYS_PER_BATCH));
  }
  return batches;
}

/**
 * Prefixes every key with a generation number, so that one write of the pointer key replaces all
 * entries atomically. Call the other methods only inside `runExclusive`.
 */
export class GenerationStore {
  private readonly mutex = new Mutex();
  private generation: number | null = null;

  constructor(private readonly keyValueStore: KeyValueStore) {}

  /** The write queue: operations run one at a time, in call order. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(operation);
  }

  async readValue(key: string): Promise<string | null> {
    return this.keyValueStore.getItem(getKeyPrefix(await this.getGeneration()) + key);
  }

  async readEntries(keyPrefix: string): Promise<Entry[]> {
    const generationPrefix = getKeyPrefix(await this.getGeneration());
    const allKeys = await this.keyValueStore.getAllKeys();
    const matchingKeys = allKeys.filter(key => key.startsWith(generationPrefix + keyPrefix));
    const entries: Entry[] = [];
    for (const keys of splitIntoBatches(matchingKeys)) {
      for (const [key, value] of Object.entries(await this.keyValueStore.getMany(keys))) {
        if (value !== null) {
          entries.push([key.slice(generationPrefix.length), value]);
        }
      }
    }
    return entries;
  }

  /** Atomic for up to MAX_KEYS_PER_BATCH entries. */
  async writeEntries(entries: readonly Entry[]): Promise<void> {
    await this.writeToGeneration(await this.getGeneration(), entries);
  }

  async removeEntry(key: string): Promise<void> {
    await this.keyValueStore.removeItem(getKeyPrefix(await this.getGeneration()) + key);
  }

  /** A failure or a kill at any step leaves either all of the old entries or all of `entries`. */
  async replaceAllEntries(entries: readonly Entry[]): Promise<void> {
    const generation = await this.getGeneration();
    const nextGeneration = generation + 1;
    // An interrupted attempt may have left keys under the next generation's prefix.
    await this.removeOtherGenerations(generation);
    await this.writeToGeneration(nextGeneration, entries);
    await this.keyValueStore.setItem(POINTER_KEY, String(nextGeneration));
    await this.activateGeneration(nextGeneration);
  }

  private async getGeneration(): Promise<number> {
    if (this.generation !== null) {
      return this.generation;
    }
    const pointer = await this.keyValueStore.getItem(POINTER_KEY);
    const generation = Number(pointer ?? FIRST_GENERATION);
    if (!Number.isInteger(generation) || generation < FIRST_GENERATION) {
      throw new Error(`${POINTER_KEY} "${pointer}" is not a positive integer`);
    }
    await this.activateGeneration(generation);
    return generation;
  }

  private async activateGeneration(generation: number): Promise<void> {
    this.generation = generation;
    try {
      await this.removeOtherGenerations(generation);
    } catch {
      // Nothing reads the remaining keys, and the next launch removes them.
    }
  }

  private async writeToGeneration(generation: number, entries: readonly Entry[]): Promise<void> {
    const prefixedEntries = entries.map(([key, value]) => [getKeyPrefix(generation) + key, value]);
    for (const batch of splitIntoBatches(prefixedEntries)) {
      await this.keyValueStore.setMany(Object.fromEntries(batch));
    }
  }

  private async removeOtherGenerations(generation: number): Promise<void> {
    const generationPrefix = getKeyPrefix(generation);
    const staleKeys = (await this.keyValueStore.getAllKeys()).filter(
      key => key.startsWith(GENERATION_KEY_PREFIX) && !key.startsWith(generationPrefix),
    );
    for (const keys of splitIntoBatches(staleKeys)) {
      await this.keyValueStore.removeMany(keys);
    }
  }
}
