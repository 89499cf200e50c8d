import { version } from "../../../package.json";
import { findCaptures } from "../findCaptures";
import { compareValues } from "../problems";
import type { IosProject } from "../readIosProject";

const XCCONFIG_PATH = "Config/Project.xcconfig";
const SETTING_NAMES_BY_PLIST_KEY = {
  CFBundleShortVersionString: "MARKETING_VERSION",
  CFBundleVersion: "CURRENT_PROJECT_VERSION",
};

/** Checks that every target takes its version from the xcconfig, and that package.json agrees. */
export function checkVersions(project: IosProject): string[] {
  const xcconfig = project.readText(XCCONFIG_PATH);
  const [marketingVersion] = findCaptures(xcconfig, /^MARKETING_VERSION = (.*)$/gm);
  return [
    ...compareValues(`MARKETING_VERSION in ${XCCONFIG_PATH}`, marketingVersion, version),
    ...project.targets.flatMap(({ name, buildSettings }) => {
      const values = project.readPlist(`${name}/Info.plist`);
      return Object.entries(SETTING_NAMES_BY_PLIST_KEY).flatMap(([key, settingName]) => [
        ...compareValues(`${key} in ${name}/Info.plist`, values[key], `$(${settingName})`),
        ...(buildSettings.some(settings => settingName in settings)
          ? [`${name} must not override ${settingName} of ${XCCONFIG_PATH}`]
          : []),
      ]);
    }),
  ];
}
