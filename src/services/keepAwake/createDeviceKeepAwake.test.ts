import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";
import { createDeviceKeepAwake } from "./createDeviceKeepAwake";

jest.mock("@sayem314/react-native-keep-awake", () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it("keeps the screen awake when enabled", () => {
  createDeviceKeepAwake().setEnabled(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it("lets the screen sleep when disabled", () => {
  createDeviceKeepAwake().setEnabled(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
