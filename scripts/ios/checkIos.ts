import { buildProductionBytecode } from "./buildProductionBytecode";
import { checkAdapters } from "./checks/checkAdapters";
import { checkBundleModules } from "./checks/checkBundleModules";
import { checkEmbedding } from "./checks/checkEmbedding";
import { checkEntitlements } from "./checks/checkEntitlements";
import { checkInfoPlists } from "./checks/checkInfoPlists";
import { checkPalette } from "./checks/checkPalette";
import { checkResources } from "./checks/checkResources";
import { checkStoreKit } from "./checks/checkStoreKit";
import { checkSwiftSyntax } from "./checks/checkSwiftSyntax";
import { checkTargetMembership } from "./checks/checkTargetMembership";
import { checkVersions } from "./checks/checkVersions";
import { generateSpecHeader } from "./generateSpecHeader";
import { readIosProject } from "./readIosProject";
import { ROOT_DIRECTORY } from "./runReactNativeCli";

function reportCheck(title: string, problems: string[]) {
  console.log(`${problems.length === 0 ? "pass" : "FAIL"}  ${title}`);
  for (const problem of problems) {
    console.error(`      ${problem}`);
    process.exitCode = 1;
  }
}

const project = readIosProject(ROOT_DIRECTORY);
reportCheck("Target membership", checkTargetMembership(project));
reportCheck("Swift syntax", checkSwiftSyntax(project));
reportCheck("Resources", checkResources(project));
reportCheck("Extension embedding", checkEmbedding(project));
reportCheck("Info.plist files", checkInfoPlists(project));
reportCheck("Entitlements and privacy manifests", checkEntitlements(project));
reportCheck("Versions", checkVersions(project));
reportCheck("StoreKit configuration", checkStoreKit(project));
reportCheck("Extension colors", checkPalette(project));
reportCheck("Turbo Module adapters", checkAdapters(project, generateSpecHeader()));

const { sizeBytes, modulePaths } = buildProductionBytecode();
reportCheck("Production bundle", checkBundleModules(modulePaths));
console.log(`\nHermes bytecode: ${(sizeBytes / 1e6).toFixed(2)} MB, ${modulePaths.length} modules`);
