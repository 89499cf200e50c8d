import notifee from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry, AppState } from "react-native";
import BootSplash from "react-native-bootsplash";
import { name as appName } from "../../app.json";
import { SAMPLE_INTENTION } from "../../dev/scenarios/sampleHistory";
import { getFiveMileTrail } from "../../dev/scenarios/sampleTrails";
import { seedState } from "../../dev/scenarios/seedState";
import { createFakeNativeModules } from "../../test/support/createFakeNativeModules";
import { applyChange, press } from "../../test/support/launchApp";
import { createTestServices, START_MS } from "../../test/support/testServices";
import { PRODUCT_IDS } from "../services/billing/productIds";
import { createNpsClient } from "../services/nps/createNpsClient";
import { NPS_API_BASE_URL, NPS_MAP_SERVICE_URL } from "../services/nps/npsUrls";

// The phone entry runs with every device implementation. Only native code and NPS are replaced.
const mockNative = createFakeNativeModules();

jest.mock("../services/specs/NativeAudioSession", () => mockNative.NativeAudioSession);
jest.mock("../services/specs/NativeBilling", () => mockNative.NativeBilling);
jest.mock("../services/specs/NativeLiveActivity", () => mockNative.NativeLiveActivity);
jest.mock("../services/specs/NativeShield", () => mockNative.NativeShield);
jest.mock("../services/nps/createNpsClient", () => ({
  createNpsClient: jest.fn(() => ({ fetchParks: () => new Promise(() => {}) })),
}));
jest.mock("@dr.pogodin/react-native-fs", () => ({}));
jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-documents/picker", () => ({}));
jest.mock("@sayem314/react-native-keep-awake", () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("react-native-background-timer", () => ({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timeoutId => clearTimeout(timeoutId),
}));
jest.mock("react-native-bootsplash", () => ({ hide: jest.fn() }));
jest.mock("react-native-config", () => ({ NPS_API_KEY: "test-key" }));
jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));
jest.mock("react-native-sound", () => ({}));

let App;

beforeAll(() => {
  jest.useFakeTimers({ now: START_MS, advanceTimers: 1 });
  mockNative.NativeBilling.getEntitlements.mockResolvedValue([{ productId: PRODUCT_IDS[0] }]);
  mockNative.NativeShield.getStatus.mockResolvedValue({
    authorization: "approved",
    applicationCount: 6,
    categoryCount: 0,
    webDomainCount: 0,
  });
  AppState.currentState = "active";
  jest.spyOn(AppRegistry, "registerComponent").mockImplementation((name, getComponent) => {
    if (name === appName) App = getComponent();
    return name;
  });
  jest.requireActual("../../index");
});

/** Launches for a subscriber who has a saved 25-minute setup, shielded and without sound. */
async function launchPhoneEntry() {
  const { storage } = createTestServices({
    seed: services => seedState(services, { lastSetup: { shieldOn: true, soundEnabled: false } }),
  });
  jest.spyOn(AsyncStorage, "getItem").mockImplementation(key => storage.getItem(key));
  render(<App />);
  await applyChange();
}

it("replaces the launch screen with Home", async () => {
  await launchPhoneEntry();

  expect(await screen.findByRole("button", { name: "Start" })).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});

it("passes a started hike to the shield, the Live Activity and notifee", async () => {
  await launchPhoneEntry();

  await press("Start");

  const [sessionId, intention, endsAtMs] = mockNative.NativeShield.apply.mock.lastCall;
  expect(intention).toBe(SAMPLE_INTENTION);
  expect(mockNative.NativeLiveActivity.show).toHaveBeenLastCalledWith(
    sessionId,
    getFiveMileTrail().name,
    1500,
    expect.any(Number),
    0,
    expect.any(Number),
    endsAtMs,
  );
  expect(notifee.createTriggerNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: "session-end" }),
    expect.objectContaining({ timestamp: Math.ceil(endsAtMs / 1000) * 1000 }),
  );
});

it("configures the NPS client with the key from .env", () => {
  expect(createNpsClient).toHaveBeenCalledWith({
    apiBaseUrl: NPS_API_BASE_URL,
    mapServiceUrl: NPS_MAP_SERVICE_URL,
    apiKey: "test-key",
  });
});
