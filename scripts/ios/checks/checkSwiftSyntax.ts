import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";
import type { IosProject } from "../readIosProject";

registerDynamicLanguage({ swift });

/** The parser marks unexpected text as an ERROR node, and a missing token as an empty leaf. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === "ERROR" || (node.isLeaf() && node.text() === "")) return [node];
  return node.children().flatMap(findInvalidNodes);
}

/** Parses every Swift file. No type is checked. */
export function checkSwiftSyntax(project: IosProject): string[] {
  const sourcePaths = new Set(project.targets.flatMap(target => target.sourcePaths));
  return [...sourcePaths]
    .filter(filePath => filePath.endsWith(".swift"))
    .flatMap(filePath =>
      findInvalidNodes(parse("swift", project.readText(filePath)).root()).map(
        node => `${filePath}:${node.range().start.line + 1} has a syntax error`,
      ),
    );
}
