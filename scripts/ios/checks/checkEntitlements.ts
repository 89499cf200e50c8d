import { compareValues } from "../problems";
import type { IosProject } from "../readIosProject";
import type { XcodeTarget } from "../readXcodeTargets";

const APP_GROUP_ID = "$(APP_GROUP_ID)";
const APP_GROUP_DEFAULTS_REASON = "1C8F.1";

const SHIELD_ENTITLEMENTS = {
  "com.apple.developer.family-controls": true,
  "com.apple.security.application-groups": [APP_GROUP_ID],
};
const APP_ENTITLEMENTS = {
  ...SHIELD_ENTITLEMENTS,
  "com.apple.developer.usernotifications.time-sensitive": true,
};

function checkTarget(project: IosProject, target: XcodeTarget): string[] {
  const { name } = target;
  const entitlementsPath = `${name}/${name}.entitlements`;
  const manifestPath = `${name}/PrivacyInfo.xcprivacy`;
  const manifest = JSON.stringify(project.readPlist(manifestPath));
  return [
    ...target.buildSettings.flatMap(({ CODE_SIGN_ENTITLEMENTS }) =>
      compareValues(`CODE_SIGN_ENTITLEMENTS of ${name}`, CODE_SIGN_ENTITLEMENTS, entitlementsPath),
    ),
    ...compareValues(
      entitlementsPath,
      project.readPlist(entitlementsPath),
      target === project.app ? APP_ENTITLEMENTS : SHIELD_ENTITLEMENTS,
    ),
    ...compareValues(
      `AppGroupIdentifier in ${name}/Info.plist`,
      project.readPlist(`${name}/Info.plist`).AppGroupIdentifier,
      APP_GROUP_ID,
    ),
    ...(manifest.includes(APP_GROUP_DEFAULTS_REASON)
      ? []
      : [`${manifestPath} lacks the reason ${APP_GROUP_DEFAULTS_REASON}`]),
  ];
}

/** Checks that every target that uses the App Group declares it, under the same identifier. */
export function checkEntitlements(project: IosProject): string[] {
  return project.targets
    .filter(target => target.sourcePaths.includes("Shared/AppGroup.swift"))
    .flatMap(target => checkTarget(project, target));
}
