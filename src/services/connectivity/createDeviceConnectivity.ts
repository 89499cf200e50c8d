import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import type { Connectivity } from "./Connectivity";

function isOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createDeviceConnectivity(): Connectivity {
  // By default the library polls a Google server, and the app contacts only NPS and the App Store.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isOnline(await NetInfo.fetch()),
    subscribe: listener => NetInfo.addEventListener(state => listener(isOnline(state))),
  };
}
