import NetInfo from "@react-native-community/netinfo";
import { createDeviceConnectivity } from "./createDeviceConnectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

const connectivity = createDeviceConnectivity();

it.each([
  [true, true],
  [null, true],
  [false, false],
])("maps isConnected %s to isOnline %s", async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected });

  expect(await connectivity.isOnline()).toBe(expected);
});

it("reports a lost connection", () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

it("disables the library's reachability requests", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
