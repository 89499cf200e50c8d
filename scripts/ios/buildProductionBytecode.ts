import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY, runReactNativeCli } from "./runReactNativeCli";

const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  "node_modules/hermes-compiler/hermesc",
  process.platform === "darwin" ? "osx-bin" : "linux64-bin",
  "hermesc",
);

/** Metro writes a source map with one section per module. */
interface IndexMap {
  sections: { map: { sources: string[] } }[];
}

interface ProductionBytecode {
  sizeBytes: number;
  /** The modules in the bundle, relative to the repository root. */
  modulePaths: string[];
}

/** Bundles index.js and compiles it with the options of an Xcode Release build, into `build/`. */
export function buildProductionBytecode(): ProductionBytecode {
  const outputDirectory = path.join(ROOT_DIRECTORY, "build/production");
  const bundlePath = path.join(outputDirectory, "main.js");
  const sourceMapPath = path.join(outputDirectory, "main.js.map");
  const bytecodePath = path.join(outputDirectory, "main.jsbundle");
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCli([
    "bundle",
    "--entry-file=index.js",
    "--platform=ios",
    "--dev=false",
    "--minify=false",
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(HERMESC_PATH, [
    "-emit-binary",
    "-O",
    // Xcode passes this option because Project.xcconfig sets SOURCEMAP_FILE.
    "-output-source-map",
    // Suppresses a warning for each global that the runtime provides.
    "-w",
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap: IndexMap = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  return {
    sizeBytes: statSync(bytecodePath).size,
    modulePaths: sourceMap.sections
      .flatMap(section => section.map.sources)
      .map(source => path.relative(ROOT_DIRECTORY, source)),
  };
}
