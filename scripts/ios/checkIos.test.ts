import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { checkAdapters } from "./checks/checkAdapters";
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

// Each test introduces one defect into a temporary copy of ios/ and expects a check to report it.

const PROJECT = "FocusTimerTrails.xcodeproj/project.pbxproj";
const APP_PLIST = "FocusTimerTrails/Info.plist";
const SHIELD_ADAPTER = "FocusTimerTrails/Modules/Shield/RCTNativeShield.mm";

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), "check-ios-"));
  cpSync(path.join(ROOT_DIRECTORY, "ios"), path.join(rootDirectory, "ios"), {
    recursive: true,
    filter: sourcePath => !/\/ios\/(Pods|build)$/.test(sourcePath),
  });
  symlinkSync(path.join(ROOT_DIRECTORY, "src"), path.join(rootDirectory, "src"));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function editProject(filePath, pattern, replacement) {
  const absolutePath = path.join(rootDirectory, "ios", filePath);
  writeFileSync(absolutePath, readFileSync(absolutePath, "utf8").replace(pattern, replacement));
  return readIosProject(rootDirectory);
}

/** Removes the first entry that a build phase has for `fileName`. */
function removeFromBuildPhase(fileName) {
  return editProject(PROJECT, new RegExp(`\\w+ /\\* ${fileName} in [\\w ]+ \\*/,`), "");
}

function expectProblem(problems, expectedText) {
  expect(problems).toEqual([expect.stringContaining(expectedText)]);
}

describe("checkTargetMembership", () => {
  it("reports a source file that its target does not compile", () => {
    const project = removeFromBuildPhase("Hike.swift");

    expectProblem(checkTargetMembership(project), "lacks LiveActivityWidget/Hike.swift");
  });

  it("reports a shared type that a target uses and does not compile", () => {
    const project = editProject("ShieldMonitor/ShieldMonitorExtension.swift", /$/, "Palette.text");

    expectProblem(checkTargetMembership(project), "ShieldMonitor lacks Shared/Palette.swift");
  });

  it("reports a deleted file that is still in a target", () => {
    rmSync(path.join(rootDirectory, "ios/LiveActivityWidget/Hike.swift"));

    expectProblem(
      checkTargetMembership(readIosProject(rootDirectory)),
      "must not have LiveActivityWidget/Hike.swift",
    );
  });
});

describe("checkSwiftSyntax", () => {
  it.each([
    ["a missing brace", /}\n$/, ""],
    ["a missing parenthesis", "clearAllSettings()", "clearAllSettings("],
    ["an unexpected token", "static let settings =", "static let = settings ="],
  ])("reports %s", (_description, pattern, replacement) => {
    const project = editProject("Shared/ShieldStore.swift", pattern, replacement);

    expect(checkSwiftSyntax(project)).toContainEqual(expect.stringContaining("ShieldStore.swift:"));
  });
});

describe("checkResources", () => {
  it("reports a sound that the app does not copy", () => {
    const project = removeFromBuildPhase("rain.wav");

    expectProblem(checkResources(project), "lacks ../src/assets/sounds/rain.wav");
  });

  it("reports a font that is not registered", () => {
    const project = editProject(APP_PLIST, "<string>Inter-Medium.ttf</string>", "");

    expectProblem(checkResources(project), "UIAppFonts lacks Inter-Medium.ttf");
  });

  it("reports a resource that does not exist", () => {
    rmSync(path.join(rootDirectory, "src"));

    expect(checkResources(readIosProject(rootDirectory))).toContainEqual(
      expect.stringContaining("rain.wav of FocusTimerTrails does not exist"),
    );
  });
});

describe("checkEmbedding", () => {
  it("reports an extension that is not embedded", () => {
    const project = removeFromBuildPhase("ShieldMonitor.appex");

    expectProblem(checkEmbedding(project), "lacks ShieldMonitor.appex");
  });

  it("reports extensions that are embedded after the bundling script", () => {
    const project = editProject(PROJECT, /(.*Embed Foundation.*,\n)(.*Bundle React.*,\n)/, "$2$1");

    expectProblem(checkEmbedding(project), "must precede");
  });

  it("reports a bundle id outside the app's", () => {
    const project = editProject(PROJECT, "$(APP_BUNDLE_ID).shield-monitor", "com.example.monitor");

    expectProblem(checkEmbedding(project), "found com.example.monitor");
  });
});

describe("checkInfoPlists", () => {
  it("reports a renamed principal class", () => {
    const project = editProject(
      "ShieldMonitor/ShieldMonitorExtension.swift",
      /class \w+/,
      "class A",
    );

    expectProblem(checkInfoPlists(project), "NSExtension in ShieldMonitor/Info.plist");
  });

  it("reports storage that is excluded from the backup", () => {
    const project = editProject(APP_PLIST, /(ExcludeFromBackup<\/key>\s+)<false/, "$1<true");

    expectProblem(checkInfoPlists(project), "RCTAsyncStorageExcludeFromBackup");
  });

  it("reports a module name that differs from app.json", () => {
    const project = editProject("FocusTimerTrails/SceneDelegate.swift", "FocusTimerTrails", "App");

    expectProblem(checkInfoPlists(project), "The module name in SceneDelegate");
  });
});

describe("checkEntitlements", () => {
  it("reports a different App Group", () => {
    const project = editProject(
      "ShieldMonitor/ShieldMonitor.entitlements",
      "APP_GROUP_ID",
      "OTHER",
    );

    expectProblem(checkEntitlements(project), "ShieldMonitor.entitlements must be");
  });

  it("reports a privacy manifest without the App Group reason", () => {
    const project = editProject("ShieldAppearance/PrivacyInfo.xcprivacy", "1C8F.1", "CA92.1");

    expectProblem(checkEntitlements(project), "lacks the reason 1C8F.1");
  });
});

describe("checkVersions", () => {
  it("reports a version that differs from package.json", () => {
    const project = editProject("Config/Project.xcconfig", /(MARKETING_VERSION = ).*/, "$1x");

    expectProblem(checkVersions(project), "MARKETING_VERSION in Config/Project.xcconfig");
  });

  it("reports a target with its own version", () => {
    const project = editProject(PROJECT, "SKIP_INSTALL", "MARKETING_VERSION = 2; SKIP_INSTALL");

    expectProblem(checkVersions(project), "must not override MARKETING_VERSION");
  });
});

describe("checkStoreKit", () => {
  it("reports a product id that the app does not request", () => {
    const project = editProject("Products.storekit", ".yearly", ".annual");

    expect(checkStoreKit(project)).toContain("Products.storekit lacks focustimertrails.yearly");
  });

  it("reports a plan without Family Sharing", () => {
    const project = editProject("Products.storekit", /("familyShareable" : )true/, "$1false");

    expectProblem(checkStoreKit(project), "familyShareable of focustimertrails.monthly");
  });
});

describe("checkPalette", () => {
  it("reports a color that differs from the theme", () => {
    const project = editProject(
      "Shared/Palette.swift",
      /(accent = createColor\(0x)\w+/,
      "$1FF0000",
    );

    expectProblem(checkPalette(project), "accent in Shared/Palette.swift");
  });
});

describe("checkAdapters", () => {
  const header = generateSpecHeader();

  it.each([
    ["a renamed selector", "(void)clear:", "(void)clearAll:", "RCTNativeShield lacks clear:"],
    ["a wrong parameter type", "(NSNumber *)", "(double)", "RCTNativeShield lacks apply:"],
    ["an unknown emitter", "emitOnAuthorizationChange", "emitOnChange", "not have emitOnChange"],
    ["an unknown Swift method", "Module clear:", "Module reset:", "ShieldModule lacks reset:"],
    ["a wrong JSI class", "NativeShieldSpecJSI", "NativeBillingSpecJSI", "NativeShieldSpecJSI"],
  ])("reports %s", (_description, pattern, replacement, expectedText) => {
    const project = editProject(SHIELD_ADAPTER, pattern, replacement);

    expect(checkAdapters(project, header)).toContainEqual(expect.stringContaining(expectedText));
  });
});
