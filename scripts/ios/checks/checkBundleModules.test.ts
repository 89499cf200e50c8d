import { checkBundleModules } from "./checkBundleModules";

const DEVICE_SERVICES_PATH = "src/app/createDeviceServices.ts";

it("accepts app code and a library's own dev directory", () => {
  expect(checkBundleModules([DEVICE_SERVICES_PATH, "node_modules/zod/dev/index.js"])).toEqual([]);
});

it.each([
  "dev/fakes/FakeSoundPlayer.ts",
  "test/support/launchApp.tsx",
  "node_modules/react-native-web/dist/index.js",
])("reports %s", modulePath => {
  expect(checkBundleModules([DEVICE_SERVICES_PATH, modulePath])).toEqual([
    `The bundle must not have ${modulePath}`,
  ]);
});

it("reports a bundle without the device services", () => {
  expect(checkBundleModules(["index.js"])).toEqual([`The bundle lacks ${DEVICE_SERVICES_PATH}`]);
});
