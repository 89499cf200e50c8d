import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import { APP_TARGET_NAME, readXcodeTargets, type XcodeTarget } from "./readXcodeTargets";

/** A view of `ios/`. Every path parameter and result is relative to that directory. */
export interface IosProject {
  app: XcodeTarget;
  extensions: XcodeTarget[];
  targets: XcodeTarget[];
  hasFile(filePath: string): boolean;
  /** Lists `directory` recursively. */
  listFiles(directory: string, pattern: RegExp): string[];
  readText(filePath: string): string;
  readPlist(filePath: string): Record<string, unknown>;
  /** Returns the concatenated Swift sources of `target`. */
  readSwiftCode(target: XcodeTarget): string;
}

export function readIosProject(rootDirectory: string): IosProject {
  const iosDirectory = path.join(rootDirectory, "ios");
  const targets = readXcodeTargets(iosDirectory);
  const app = targets.find(target => target.name === APP_TARGET_NAME);
  if (!app) throw new Error(`The Xcode project has no target named ${APP_TARGET_NAME}`);
  const readText = (filePath: string) => readFileSync(path.join(iosDirectory, filePath), "utf8");

  return {
    app,
    extensions: targets.filter(target => target !== app),
    targets,
    hasFile: filePath => existsSync(path.join(iosDirectory, filePath)),
    listFiles: (directory, pattern) =>
      readdirSync(path.join(iosDirectory, directory), { recursive: true, encoding: "utf8" })
        .filter(filePath => pattern.test(filePath))
        .map(filePath => path.join(directory, filePath)),
    readText,
    // The parser returns objects without a prototype, which never equal an object literal.
    readPlist: filePath => JSON.parse(JSON.stringify(plist.parse(readText(filePath)))),
    readSwiftCode: target =>
      target.sourcePaths
        .filter(filePath => filePath.endsWith(".swift"))
        .map(readText)
        .join("\n"),
  };
}
