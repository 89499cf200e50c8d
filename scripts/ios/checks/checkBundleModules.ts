import { findMissing } from "../problems";

const FORBIDDEN_PATH_PATTERN =
  /^(dev|test|scripts)\/|(^|\/)node_modules\/(react-native-web|react-dom)\//;

/** Checks that the production bundle holds the device services and no development code. */
export function checkBundleModules(modulePaths: string[]): string[] {
  return [
    ...findMissing("The bundle", modulePaths, ["src/app/createDeviceServices.ts"]),
    ...modulePaths
      .filter(modulePath => FORBIDDEN_PATH_PATTERN.test(modulePath))
      .map(modulePath => `The bundle must not have ${modulePath}`),
  ];
}
