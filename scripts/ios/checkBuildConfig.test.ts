import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ROOT_DIRECTORY } from "./runReactNativeCli";

const SCRIPT_PATH = path.join(ROOT_DIRECTORY, "ios/Scripts/check-build-config.sh");
const TEMPLATE = readFileSync(path.join(ROOT_DIRECTORY, ".env.template"), "utf8");

/** Runs the Xcode build phase in a project whose .env has `envText`, or that has no .env. */
function runBuildPhase(configuration, envText) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), "build config "));
  const iosDirectory = path.join(rootDirectory, "ios");
  mkdirSync(iosDirectory);
  if (envText !== null) writeFileSync(path.join(rootDirectory, ".env"), envText);
  const env = { ...process.env, SRCROOT: iosDirectory, CONFIGURATION: configuration };
  const result = spawnSync("/bin/sh", [SCRIPT_PATH], { env, encoding: "utf8" });
  rmSync(rootDirectory, { recursive: true });
  return result;
}

it.each([
  ["no .env", null],
  ["the unedited template", TEMPLATE],
  ["an empty quoted key", 'NPS_API_KEY=""\n'],
  ["a key in a comment", "# NPS_API_KEY=test-key\n"],
])("fails a Release build with %s", (_description, envText) => {
  expect(runBuildPhase("Release", envText)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("error: NPS_API_KEY is missing"),
  });
});

it.each(["NPS_API_KEY=test-key", 'export NPS_API_KEY = "test-key"'])(
  "passes a Release build with %s",
  envText => {
    expect(runBuildPhase("Release", envText)).toMatchObject({ status: 0, stderr: "" });
  },
);

it("only warns in a Debug build", () => {
  expect(runBuildPhase("Debug", null)).toMatchObject({
    status: 0,
    stderr: expect.stringContaining("warning: NPS_API_KEY is missing"),
  });
});
