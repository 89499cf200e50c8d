import { writeFileSync } from "node:fs";
import { format, resolveConfig } from "prettier";
import { dependencies } from "../../package.json";
import { buildProductionBytecode } from "../ios/buildProductionBytecode";
import { collectLicenses } from "./collectLicenses";

const OUTPUT_PATH = "src/assets/licenses/licenses.json";
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Lists the runtime dependencies, and every other package that has code in the production bundle. */
async function buildLicenses(): Promise<void> {
  const bundledNames = buildProductionBytecode().modulePaths.flatMap(
    modulePath => PACKAGE_NAME_PATTERN.exec(modulePath)?.[1] ?? [],
  );
  const licenses = collectLicenses([...Object.keys(dependencies), ...bundledNames]);
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(licenses), options));
  console.log(`Wrote ${licenses.flatMap(({ works }) => works).length} notices to ${OUTPUT_PATH}`);
}

void buildLicenses();
