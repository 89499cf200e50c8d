import { shallowEqual } from "react-redux";
import type { KeyValueStorage } from "../../services/storage/KeyValueStorage";
import type { RootState } from "../storeTypes";
import { readSlice, type ReadFailure } from "./readSlice";
import { encodeSlice } from "./sliceCodec";
import { getStorageKey, type StoredSliceName } from "./storedSlices";

/**
 * Reads and writes the key of one slice on behalf of redux-persist, which by itself overwrites a
 * key that it failed to read, rewrites every key at launch and never repeats a failed write.
 * A failure of the catalog is not reported, since the catalog can be fetched again.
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

  async read(): Promise<RootState[Name]> {
    const sliceName: StoredSliceName = this.sliceName;
    const result = await readSlice(this.storage, this.sliceName);
    if (result.status === "valid") this.savedState = result.state;
    else if (result.status === "missing" || sliceName === "catalog") {
      this.savedState = this.initialState;
    } else this.readFailure = { sliceName, ...result };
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
      this.hasWriteFailed = this.sliceName !== "catalog";
    }
    this.onWriteSettled();
  }
}
