import { findCaptures } from "../findCaptures";
import { compareSets, findMissing } from "../problems";
import type { IosProject } from "../readIosProject";
import type { XcodeTarget } from "../readXcodeTargets";

const TYPE_DECLARATION_PATTERN = /^(?:class|enum|struct) (\w+)/gm;

/** Returns the files of `Shared/` that declare a type which `target` uses. */
function findRequiredSharedPaths(project: IosProject, target: XcodeTarget): string[] {
  return project.listFiles("Shared", /\.swift$/).filter(sharedPath => {
    const otherPaths = target.sourcePaths.filter(
      filePath => filePath !== sharedPath && project.hasFile(filePath),
    );
    const code = project.readSwiftCode({ ...target, sourcePaths: otherPaths });
    const typeNames = findCaptures(project.readText(sharedPath), TYPE_DECLARATION_PATTERN);
    return typeNames.some(typeName => new RegExp(`\\b${typeName}\\b`).test(code));
  });
}

/** Checks that a target compiles exactly its own directory and the shared files that it uses. */
export function checkTargetMembership(project: IosProject): string[] {
  const compiledPaths = project.targets.flatMap(target => target.sourcePaths);
  return [
    ...findMissing("The project", compiledPaths, project.listFiles("Shared", /\.swift$/)),
    ...project.targets.flatMap(target =>
      compareSets(`The Sources phase of ${target.name}`, target.sourcePaths, [
        ...project.listFiles(target.name, /\.(swift|mm?)$/),
        ...findRequiredSharedPaths(project, target),
      ]),
    ),
  ];
}
