import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { codegenConfig } from "../../package.json";
import { runReactNativeCli } from "./runReactNativeCli";

/** Runs codegen as `pod install` does, and returns the Objective-C++ header of the app's specs. */
export function generateSpecHeader(): string {
  const { name } = codegenConfig;
  const headerPath = `build/generated/ios/ReactCodegen/${name}/${name}.h`;
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "codegen-"));
  try {
    runReactNativeCli(["codegen", "--platform", "ios", "--outputPath", outputDirectory]);
    return readFileSync(path.join(outputDirectory, headerPath), "utf8");
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
