import type { KeyValueStorage } from "../../src/services/storage/KeyValueStorage";
import { ObservableFake } from "./ObservableFake";

interface FakeStorageState {
  failsToRead: boolean;
  failsToWrite: boolean;
  /** Real time, since a launch waits for it. */
  readDelayMs: number;
}

/** The part of `Map` that backs the fake. The preview implements it over localStorage. */
export interface StorageItems {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  clear(): void;
}

export class FakeStorage extends ObservableFake<FakeStorageState> implements KeyValueStorage {
  /** The key and size of each successful write. */
  readonly writes: { key: string; characterCount: number }[] = [];

  constructor(readonly items: StorageItems = new Map()) {
    super({ failsToRead: false, failsToWrite: false, readDelayMs: 0 });
  }

  async getItem(key: string): Promise<string | null> {
    const { readDelayMs, failsToRead } = this.state;
    if (readDelayMs > 0) await new Promise<void>(resolve => setTimeout(resolve, readDelayMs));
    if (failsToRead) throw new Error(`FakeStorage: failsToRead is true for key ${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    this.items.set(key, value);
    this.writes.push({ key, characterCount: value.length });
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable(key);
    this.items.delete(key);
  }

  private assertWritable(key: string): void {
    if (this.state.failsToWrite) {
      throw new Error(`FakeStorage: failsToWrite is true for key ${key}`);
    }
  }
}
