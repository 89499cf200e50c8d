import { spawn } from "node:child_process";
import { startNpsServer } from "../../dev/npsServer/startNpsServer";
import { SIMULATOR_NPS_PORT } from "../../dev/simulatorNpsPort";
import { CLI_PATH, ROOT_DIRECTORY } from "./runReactNativeCli";

function spawnReactNativeCli(args: string[]) {
  return spawn(process.execPath, [CLI_PATH, ...args], { cwd: ROOT_DIRECTORY, stdio: "inherit" });
}

/** Runs until Metro exits. Command-line arguments are passed on to `react-native run-ios`. */
async function runDevApp() {
  const npsServer = await startNpsServer({
    port: SIMULATOR_NPS_PORT,
    recordingsDirectory: process.env.NPS_RECORDINGS_DIRECTORY,
  });
  console.log(`Local NPS server: ${npsServer.url}`);

  const metro = spawnReactNativeCli(["start"]);
  const build = spawnReactNativeCli([
    "run-ios",
    "--no-packager",
    "--extra-params=DEBUG_BUNDLE_ROOT=dev/index",
    ...process.argv.slice(2),
  ]);

  build.on("exit", exitCode => {
    if (!exitCode) return;
    process.exitCode = exitCode;
    metro.kill();
  });
  metro.on("exit", exitCode => {
    if (exitCode) process.exitCode = exitCode;
    build.kill();
    void npsServer.close();
  });
}

void runDevApp();
