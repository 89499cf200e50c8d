import { shallowEqual } from "react-redux";
import type { KeyValueStorage } from "../../services/storage/KeyValueStorage";
import type { RootState } from "../storeTypes";
import { decodeSlice, encodeSlice } from "./sliceCodec";
import { getStorageKey, type StoredSliceName } from "./storedSlices";

export interface ReadFailure {
  sliceName: StoredSliceName;
  reason: "unavailable" | "corrupt" | "newerVersion";
}

/**
 * Reads and writes the key of one slice on behalf of redux-persist, which by itself overwrites a
 * key that it failed to read, rewrites every key at launch and never repeats a failed write.
 */
export class SliceStorage<Name extends StoredSliceName> {
  readFailure: ReadFailure | null = null;
  hasWriteFailed = false;
  /** Undefined until a read has succeeded; nothing is written before that. */
  private savedState: RootState[Name] | undefined;
  private latestState: RootState[Name] | undefined;
  private writeQueue = Promise.resolve();

  constructor(
    readonly sliceName: Name,
    private readonly initialState: RootState[Name],
    private readonly storage: KeyValueStorage,
    private readonly onWriteSettled: () => void,
  ) {}

  /** The catalog can be fetched again, so its failures are neither reported nor protected. */
  private get isDisposable(): boolean {
    return this.sliceName === "catalog";
  }

  async read(): Promise<RootState[Name]> {
    const result = await this.storage.getItem(getStorageKey(this.sliceName)).then(
      text => (text === null ? { state: this.initialState } : decodeSlice(this.sliceName, text)),
      () => ({ failureReason: "unavailable" as const }),
    );
    if ("state" in result) this.savedState = result.state;
    else if (this.isDisposable) this.savedState = this.initialState;
    else this.readFailure = { sliceName: this.sliceName, reason: result.failureReason };
    return this.savedState ?? this.initialState;
  }

  write(state: RootState[Name]): Promise<void> {
    this.latestState = state;
    return this.flush();
  }

  /** Resolves when the latest state is saved or its write has failed. Repeats a failed write. */
  flush(): Promise<void> {
    this.writeQueue = this.writeQueue.then(() => this.writeLatestState());
    return this.writeQueue;
  }

  private async writeLatestState(): Promise<void> {
    const state = this.latestState;
    if (!state || !this.savedState) return;
    if (!this.hasWriteFailed && shallowEqual(state, this.savedState)) return;
    try {
      await this.storage.setItem(getStorageKey(this.sliceName), encodeSlice(this.sliceName, state));
      this.savedState = state;
      this.hasWriteFailed = false;
    } catch {
      this.hasWriteFailed = !this.isDisposable;
    }
    this.onWriteSettled();
  }
}
