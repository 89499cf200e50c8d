import { createEmitter } from "../../src/helpers/createEmitter";

/** A Turbo Module event: calling it subscribes, and `emit` stands in for the native side. */
function createFakeEvent<Value = void>() {
  const { emit, subscribe } = createEmitter<Value>();
  const addListener = (listener: (value: Value) => void) => ({ remove: subscribe(listener) });
  return Object.assign(addListener, { emit });
}

/** The modules of `src/services/specs/`, by name, as they respond on a fresh install. */
export function createFakeNativeModules() {
  return {
    NativeAudioSession: {
      activate: jest.fn().mockResolvedValue(undefined),
      deactivate: jest.fn().mockResolvedValue(undefined),
      isOutputBuiltInSpeaker: jest.fn().mockResolvedValue(true),
      playSilentClip: jest.fn().mockResolvedValue(500),
      startEvents: jest.fn(),
      onOutputDisconnected: createFakeEvent(),
      onInterruptionBegan: createFakeEvent(),
      onInterruptionEnded: createFakeEvent<boolean>(),
    },
    NativeBilling: {
      getProducts: jest.fn().mockResolvedValue([]),
      purchase: jest.fn().mockResolvedValue("purchased"),
      syncTransactions: jest.fn().mockResolvedValue(true),
      getEntitlements: jest.fn().mockResolvedValue([]),
      showManageSubscriptions: jest.fn().mockResolvedValue(undefined),
      startEvents: jest.fn(),
      onTransactionUpdate: createFakeEvent(),
    },
    NativeLiveActivity: {
      show: jest.fn().mockResolvedValue(undefined),
      endAll: jest.fn().mockResolvedValue(undefined),
    },
    NativeShield: {
      getStatus: jest.fn().mockResolvedValue({
        authorization: "notDetermined",
        applicationCount: 0,
        categoryCount: 0,
        webDomainCount: 0,
      }),
      requestAuthorization: jest.fn().mockResolvedValue(undefined),
      presentPicker: jest.fn().mockResolvedValue(undefined),
      apply: jest.fn().mockResolvedValue(undefined),
      clear: jest.fn().mockResolvedValue(undefined),
      startEvents: jest.fn(),
      onAuthorizationChange: createFakeEvent(),
    },
  };
}
