import { displayName, name as moduleName } from "../../../app.json";
import { findCaptures } from "../findCaptures";
import { compareValues } from "../problems";
import type { IosProject } from "../readIosProject";
import { APP_TARGET_NAME, type XcodeTarget } from "../readXcodeTargets";

const COMMON_VALUES = {
  CFBundleDisplayName: displayName,
  CFBundleIdentifier: "$(PRODUCT_BUNDLE_IDENTIFIER)",
};

const VALUES_BY_TARGET: Record<string, object> = {
  [APP_TARGET_NAME]: {
    NSSupportsLiveActivities: true,
    RCTAsyncStorageExcludeFromBackup: false,
    UIBackgroundModes: ["audio"],
    DebugBundleRoot: "$(DEBUG_BUNDLE_ROOT)",
  },
};

const EXTENSION_POINTS: Record<string, string> = {
  LiveActivityWidget: "com.apple.widgetkit-extension",
  ShieldMonitor: "com.apple.deviceactivity.monitor-extension",
  ShieldAppearance: "com.apple.ManagedSettingsUI.shield-configuration-service",
};

/** A shield extension's principal class is its only class. The widget has none; it uses `@main`. */
function getExpectedExtension(project: IosProject, target: XcodeTarget) {
  const [className] = findCaptures(project.readSwiftCode(target), /^class (\w+)/gm);
  return {
    NSExtensionPointIdentifier: EXTENSION_POINTS[target.name],
    ...(className && { NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${className}` }),
  };
}

function checkInfoPlist(project: IosProject, target: XcodeTarget): string[] {
  const plistPath = `${target.name}/Info.plist`;
  const values = project.readPlist(plistPath);
  const expectedValues = {
    ...COMMON_VALUES,
    ...VALUES_BY_TARGET[target.name],
    ...(target !== project.app && { NSExtension: getExpectedExtension(project, target) }),
  };
  return [
    ...target.buildSettings.flatMap(settings =>
      compareValues(`INFOPLIST_FILE of ${target.name}`, settings.INFOPLIST_FILE, plistPath),
    ),
    ...Object.entries(expectedValues).flatMap(([key, expected]) =>
      compareValues(`${key} in ${plistPath}`, values[key], expected),
    ),
  ];
}

/** Checks the keys that the features depend on, and the names that the code must agree with. */
export function checkInfoPlists(project: IosProject): string[] {
  const appCode = project.readSwiftCode(project.app);
  const { UILaunchStoryboardName } = project.readPlist(`${APP_TARGET_NAME}/Info.plist`);
  const [startedModuleName] = findCaptures(appCode, /withModuleName: "(\w+)"/g);
  const [splashName] = findCaptures(appCode, /initWithStoryboard\("(\w+)"/g);
  return [
    ...project.targets.flatMap(target => checkInfoPlist(project, target)),
    ...compareValues("The module name in SceneDelegate", startedModuleName, moduleName),
    ...compareValues("The storyboard name in SceneDelegate", splashName, UILaunchStoryboardName),
  ];
}
