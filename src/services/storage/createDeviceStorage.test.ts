import AsyncStorage from "@react-native-async-storage/async-storage";
import { createDeviceStorage } from "./createDeviceStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest"),
);

it("writes to the default store, the only one that the iPhone's backup includes", async () => {
  await createDeviceStorage().setItem("history", "[]");

  expect(await AsyncStorage.getItem("history")).toBe("[]");
});
