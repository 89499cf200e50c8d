import { createFakeNativeModules } from "../../../test/support/createFakeNativeModules";
import { createDeviceShield } from "./createDeviceShield";

const SELECTION = { applicationCount: 6, categoryCount: 1, webDomainCount: 2 };

let native;
let shield;
let listener;

function setNativeAuthorization(authorization) {
  native.getStatus.mockResolvedValue({ authorization, ...SELECTION });
}

beforeEach(() => {
  jest.useFakeTimers();
  native = createFakeNativeModules().NativeShield;
  shield = createDeviceShield(native);
  listener = jest.fn();
  shield.subscribe(listener);
});

it("starts the native events", () => {
  expect(native.startEvents).toHaveBeenCalledTimes(1);
});

it("reports notDetermined as checking at launch", async () => {
  expect(await shield.getStatus()).toMatchObject({ authorization: "checking" });
});

it("confirms notDetermined after 2 seconds", async () => {
  await jest.advanceTimersByTimeAsync(2_000);

  expect(listener.mock.calls).toMatchObject([[{ authorization: "notDetermined" }]]);
});

it("does not request authorization at launch without a stored selection", async () => {
  await jest.advanceTimersByTimeAsync(2_000);

  expect(native.requestAuthorization).not.toHaveBeenCalled();
});

it("does not request authorization at launch once iOS has reported the status", async () => {
  setNativeAuthorization("denied");

  await jest.advanceTimersByTimeAsync(2_000);

  expect(native.requestAuthorization).not.toHaveBeenCalled();
});

it("restores an earlier approval without reporting notDetermined", async () => {
  setNativeAuthorization("notDetermined");
  native.requestAuthorization.mockImplementation(async () => setNativeAuthorization("approved"));

  await jest.advanceTimersByTimeAsync(2_000);

  expect(listener.mock.calls).toEqual([[{ authorization: "approved", selection: SELECTION }]]);
});

it("stops checking if the request at launch fails", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  setNativeAuthorization("notDetermined");
  native.requestAuthorization.mockRejectedValue(new Error("networkError"));

  await jest.advanceTimersByTimeAsync(2_000);

  expect(listener.mock.calls).toMatchObject([[{ authorization: "notDetermined" }]]);
});

it("reports an authorization change without waiting", async () => {
  setNativeAuthorization("approved");

  native.onAuthorizationChange.emit();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[{ authorization: "approved", selection: SELECTION }]]);
});

it("returns the status after a refusal", async () => {
  native.requestAuthorization.mockImplementation(async () => setNativeAuthorization("denied"));

  expect(await shield.requestAuthorization()).toMatchObject({ authorization: "denied" });
});

it("does not return checking after the prompt", async () => {
  expect(await shield.requestAuthorization()).toMatchObject({ authorization: "notDetermined" });
});

it("returns the new counts when the picker closes", async () => {
  native.presentPicker.mockImplementation(async () => setNativeAuthorization("approved"));

  expect(await shield.presentPicker()).toMatchObject({ selection: SELECTION });
});

it.each([1_500_000, null])("applies a shield with expiresAtMs %s", async expiresAtMs => {
  await shield.apply({ sessionId: "session-1", intention: "Draft the intro", expiresAtMs });

  expect(native.apply).toHaveBeenCalledWith("session-1", "Draft the intro", expiresAtMs);
});

it("rejects if the shield cannot be scheduled", async () => {
  native.apply.mockRejectedValue(new Error("unauthorized"));

  const request = { sessionId: "session-1", intention: "Read", expiresAtMs: 1 };

  await expect(shield.apply(request)).rejects.toThrow("unauthorized");
});

it("clears the shield", async () => {
  await shield.clear();

  expect(native.clear).toHaveBeenCalledTimes(1);
});
