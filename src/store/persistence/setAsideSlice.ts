import type { AppServices } from "../../services/AppServices";
import { getStorageKey, type StoredSliceName } from "./storedSlices";

/** Moves the unreadable text of a slice to a key of its own, so that the app can open without it. */
export async function setAsideSlice(
  { storage, clock }: AppServices,
  sliceName: StoredSliceName,
): Promise<void> {
  const key = getStorageKey(sliceName);
  const text = await storage.getItem(key);
  if (text === null) return;
  await storage.setItem(`${key}:unreadable:${clock.getNowMs()}`, text);
  await storage.removeItem(key);
}
