import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "@bacons/xcode/json";

export const APP_TARGET_NAME = "FocusTimerTrails";

/** The fields of a project.pbxproj object that the checks read. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
  dependencies?: string[];
  target?: string;
  dstSubfolderSpec?: number;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
}

interface BuildPhase {
  isa: string;
  name?: string;
  dstSubfolderSpec?: number;
  /** Relative to `ios/`. */
  filePaths: string[];
}

export interface XcodeTarget {
  name: string;
  buildPhases: BuildPhase[];
  sourcePaths: string[];
  resourcePaths: string[];
  dependencyNames: string[];
  /** The target's own settings, one object per build configuration. */
  buildSettings: Record<string, unknown>[];
}

export function readXcodeTargets(iosDirectory: string): XcodeTarget[] {
  const projectPath = path.join(iosDirectory, `${APP_TARGET_NAME}.xcodeproj/project.pbxproj`);
  const objects = parse(readFileSync(projectPath, "utf8")).objects as Record<string, ProjectObject>;

  function getObject(id: string | undefined): ProjectObject {
    const object = id === undefined ? undefined : objects[id];
    if (!object) throw new Error(`${projectPath} refers to the missing object ${id}`);
    return object;
  }

  function getFilePath(id: string | undefined): string {
    const parent = Object.entries(objects).find(([, group]) => id && group.children?.includes(id));
    return path.join(parent ? getFilePath(parent[0]) : "", getObject(id).path ?? "");
  }

  function readBuildPhase(id: string): BuildPhase {
    const { isa, name, dstSubfolderSpec, files = [] } = getObject(id);
    const filePaths = files.map(fileId => getFilePath(getObject(fileId).fileRef));
    return { isa, name, dstSubfolderSpec, filePaths };
  }

  function readTarget(target: ProjectObject): XcodeTarget {
    const buildPhases = (target.buildPhases ?? []).map(readBuildPhase);
    const getPhasePaths = (isa: string) =>
      buildPhases.flatMap(phase => (phase.isa === isa ? phase.filePaths : []));
    const { buildConfigurations = [] } = getObject(target.buildConfigurationList);
    return {
      name: target.name ?? "",
      buildPhases,
      sourcePaths: getPhasePaths("PBXSourcesBuildPhase"),
      resourcePaths: getPhasePaths("PBXResourcesBuildPhase"),
      dependencyNames: (target.dependencies ?? []).flatMap(
        id => getObject(getObject(id).target).name ?? [],
      ),
      buildSettings: buildConfigurations.map(id => getObject(id).buildSettings ?? {}),
    };
  }

  return Object.values(objects)
    .filter(object => object.isa === "PBXNativeTarget")
    .map(readTarget);
}
