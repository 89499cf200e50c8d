import Config from "react-native-config";
import type { AppServices } from "../services/AppServices";
import { createDeviceAudioSession } from "../services/audioSession/createDeviceAudioSession";
import { createDeviceBillingService } from "../services/billing/createDeviceBillingService";
import { createDeviceClock } from "../services/clock/createDeviceClock";
import { createDeviceConnectivity } from "../services/connectivity/createDeviceConnectivity";
import { createDeviceFiles } from "../services/files/createDeviceFiles";
import { createDeviceHaptics } from "../services/haptics/createDeviceHaptics";
import { createDeviceKeepAwake } from "../services/keepAwake/createDeviceKeepAwake";
import { createDeviceLiveActivity } from "../services/liveActivity/createDeviceLiveActivity";
import { createDeviceNotifier } from "../services/notifier/createDeviceNotifier";
import { createNpsClient } from "../services/nps/createNpsClient";
import { NPS_API_BASE_URL, NPS_MAP_SERVICE_URL } from "../services/nps/npsUrls";
import { createDeviceShield } from "../services/shield/createDeviceShield";
import { createDeviceSoundPlayer } from "../services/sound/createDeviceSoundPlayer";
import NativeAudioSession from "../services/specs/NativeAudioSession";
import NativeBilling from "../services/specs/NativeBilling";
import NativeLiveActivity from "../services/specs/NativeLiveActivity";
import NativeShield from "../services/specs/NativeShield";
import { createDeviceStorage } from "../services/storage/createDeviceStorage";
import { createDeviceSystem } from "../services/system/createDeviceSystem";
import { readBuildConfig } from "./readBuildConfig";

export function createDeviceServices(): AppServices {
  const { npsApiKey } = readBuildConfig(Config);
  const clock = createDeviceClock();

  return {
    billing: createDeviceBillingService(NativeBilling),
    clock,
    connectivity: createDeviceConnectivity(),
    files: createDeviceFiles(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    liveActivity: createDeviceLiveActivity(NativeLiveActivity),
    notifier: createDeviceNotifier(),
    nps: createNpsClient({
      apiBaseUrl: NPS_API_BASE_URL,
      mapServiceUrl: NPS_MAP_SERVICE_URL,
      apiKey: npsApiKey,
    }),
    shield: createDeviceShield(NativeShield),
    soundPlayer: createDeviceSoundPlayer(createDeviceAudioSession(NativeAudioSession), clock),
    storage: createDeviceStorage(),
    system: createDeviceSystem(),
  };
}
