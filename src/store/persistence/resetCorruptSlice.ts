import { restoreUnknownTrails } from "../../domain/backup/unknownTrails";
import type { AppServices } from "../../services/AppServices";
import { readSlice } from "./readSlice";
import { salvageHistory } from "./salvageHistory";
import { encodeSlice } from "./sliceCodec";
import { getStorageKey, type StoredSliceName } from "./storedSlices";

/**
 * Copies the corrupt text of a slice to a key of its own, and only then replaces it: history with
 * its valid records, any other slice with nothing. A key that is not corrupt stays as it is.
 */
export async function resetCorruptSlice(
  { storage, clock }: AppServices,
  sliceName: StoredSliceName,
): Promise<void> {
  const result = await readSlice(storage, sliceName);
  if (result.status !== "corrupt") return;
  const key = getStorageKey(sliceName);
  await storage.setItem(`${key}:corrupt:${clock.getNowMs()}`, result.text);
  if (sliceName !== "history") return storage.removeItem(key);

  // The active session holds a copy of its attempt, which the corrupt text may have lost.
  const active = await readSlice(storage, "activeSession");
  const activeAttempt = active.status === "valid" ? active.state.attempt : null;
  const history = salvageHistory(result.text);
  const restoredHistory = activeAttempt ? restoreUnknownTrails(history, [activeAttempt]) : history;
  await storage.setItem(key, encodeSlice(sliceName, restoredHistory));
}
