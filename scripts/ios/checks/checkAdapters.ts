import { codegenConfig } from "../../../package.json";
import { findCaptures } from "../findCaptures";
import { compareSets, findMissing } from "../problems";
import type { IosProject } from "../readIosProject";

/** Returns the void instance methods of `code` as selectors with parameter types. */
function parseSignatures(code: string): string[] {
  return findCaptures(code, /^- \(void\)([^;{]+)/gm).map(signature =>
    signature.replace(/\)\w+/g, ")").replace(/\s+/g, " ").trim(),
  );
}

/** Returns the selectors of the messages that `code` sends to `receiver`. */
function parseSentSelectors(code: string, receiver: string): string[] {
  return findCaptures(code, new RegExp(`\\[${receiver}\\s+([^\\]]+)\\]`, "g")).map(
    message => message.match(/\w+:/g)?.join("") ?? message,
  );
}

function getDeclaration(header: string, firstLine: string): string {
  return findCaptures(header, new RegExp(`${firstLine} ([^]*?)@end`, "g")).join("\n");
}

function checkAdapter(project: IosProject, header: string, moduleName: string, className: string) {
  const featureName = moduleName.replace("Native", "");
  const directory = `${project.app.name}/Modules/${featureName}`;
  const adapter = project.readText(`${directory}/${className}.mm`);
  const adapterWithoutBlocks = adapter.replace(/\^[^{]*\{[^}]*\}/g, "block");
  const swiftClassName = `${featureName}Module`;
  const swiftCode = project.readText(`${directory}/${swiftClassName}.swift`);
  const protocol = getDeclaration(header, `@protocol ${moduleName}Spec`);
  const baseClass = getDeclaration(header, `@interface ${moduleName}SpecBase`);

  const expectedLines = [
    `#import <${codegenConfig.name}/${codegenConfig.name}.h>`,
    `@interface ${className} : ${moduleName}SpecBase <${moduleName}Spec>`,
    `@implementation ${className}`,
    `return @"${moduleName}";`,
    `return std::make_shared<facebook::react::${moduleName}SpecJSI>(params);`,
  ];
  const lines = adapter.split("\n").map(line => line.trim());

  return [
    ...findMissing(`${className}.mm`, lines, expectedLines),
    ...compareSets(className, parseSignatures(adapter), parseSignatures(protocol)),
    ...compareSets(
      `The emitter list of ${className}`,
      parseSentSelectors(adapter, "weakSelf"),
      findCaptures(baseClass, /(emit\w+:?)/g),
    ),
    ...compareSets(
      swiftClassName,
      findCaptures(swiftCode, /@objc\((.+)\)/g),
      parseSentSelectors(adapterWithoutBlocks, swiftClassName),
    ),
  ];
}

/** Matches each adapter to the generated `header` on one side and to its Swift class on the other. */
export function checkAdapters(project: IosProject, header: string): string[] {
  const { modulesProvider } = codegenConfig.ios;
  return [
    ...compareSets(
      "modulesProvider in package.json",
      Object.keys(modulesProvider),
      findCaptures(header, /@protocol (\w+)Spec /g),
    ),
    ...Object.entries(modulesProvider).flatMap(([moduleName, className]) =>
      checkAdapter(project, header, moduleName, className),
    ),
  ];
}
