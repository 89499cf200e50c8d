import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "./KeyValueStorage";

/**
 * Returns the library's default store, which `RCTAsyncStorageExcludeFromBackup` in Info.plist
 * includes in the iPhone's backup. A store from `createAsyncStorage` is always excluded.
 */
export function createDeviceStorage(): KeyValueStorage {
  return AsyncStorage;
}
