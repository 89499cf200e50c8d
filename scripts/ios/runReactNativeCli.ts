import { execFileSync } from "node:child_process";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const CLI_PATH = path.join(ROOT_DIRECTORY, "node_modules/react-native/cli.js");

/** Runs the command to completion. Prints only its error output, and throws if it fails. */
export function runReactNativeCli(args: string[]): void {
  execFileSync(process.execPath, [CLI_PATH, ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", "ignore", "inherit"],
  });
}
