import path from "node:path";
import { fontFamily } from "../../../src/theme/tokens";
import { SOUND_IDS } from "../../../src/types/sound";
import { compareSets } from "../problems";
import type { IosProject } from "../readIosProject";
import { APP_TARGET_NAME } from "../readXcodeTargets";

const FONT_PATHS = Object.values(fontFamily).map(name => `../src/assets/fonts/${name}.ttf`);
const SOUND_PATHS = SOUND_IDS.map(soundId => `../src/assets/sounds/${soundId}.wav`);
const SHARED_CATALOG_PATH = "Shared/Shared.xcassets";
/** Its pod copies this file into the app, so it is in UIAppFonts but not in the project. */
const ICON_FONT_NAME = "MaterialDesignIcons.ttf";

/** The resources of each target that lie outside its own directory. */
const EXTERNAL_PATHS: Record<string, string[]> = {
  [APP_TARGET_NAME]: [...FONT_PATHS, ...SOUND_PATHS, SHARED_CATALOG_PATH],
  ShieldAppearance: [SHARED_CATALOG_PATH],
};

/** Checks that each target copies its resources, and that the app registers each font. */
export function checkResources(project: IosProject): string[] {
  const { UIAppFonts } = project.readPlist(`${APP_TARGET_NAME}/Info.plist`);
  return [
    ...project.targets.flatMap(target => [
      ...compareSets(`The Resources phase of ${target.name}`, target.resourcePaths, [
        ...project.listFiles(target.name, /\.(storyboard|wav|xcassets|xcprivacy)$/),
        ...(EXTERNAL_PATHS[target.name] ?? []),
      ]),
      ...target.resourcePaths
        .filter(filePath => !project.hasFile(filePath))
        .map(filePath => `The resource ${filePath} of ${target.name} does not exist`),
    ]),
    ...compareSets("UIAppFonts", Array.isArray(UIAppFonts) ? UIAppFonts : [], [
      ...FONT_PATHS.map(filePath => path.basename(filePath)),
      ICON_FONT_NAME,
    ]),
  ];
}
