import { compareSets } from "../problems";
import type { IosProject } from "../readIosProject";

const PLUGINS_SUBFOLDER_SPEC = 13;
const BUNDLE_PHASE_NAME = "Bundle React Native code and images";

function checkBundleIds({ app, extensions }: IosProject): string[] {
  const appId = String(app.buildSettings[0]?.PRODUCT_BUNDLE_IDENTIFIER);
  return extensions.flatMap(({ name, buildSettings }) =>
    buildSettings
      .map(settings => String(settings.PRODUCT_BUNDLE_IDENTIFIER))
      .filter(bundleId => !bundleId.startsWith(`${appId}.`))
      .map(bundleId => `The bundle id of ${name} must start with "${appId}.", found ${bundleId}`),
  );
}

/** Checks that the app builds and embeds each extension. */
export function checkEmbedding(project: IosProject): string[] {
  const { buildPhases, dependencyNames } = project.app;
  const extensionNames = project.extensions.map(({ name }) => name);
  const embedIndex = buildPhases.findIndex(
    phase => phase.dstSubfolderSpec === PLUGINS_SUBFOLDER_SPEC,
  );
  const bundleIndex = buildPhases.findIndex(phase => phase.name === BUNDLE_PHASE_NAME);

  return [
    ...compareSets("The app's dependency list", dependencyNames, extensionNames),
    ...compareSets(
      "The PlugIns copy phase",
      buildPhases[embedIndex]?.filePaths ?? [],
      extensionNames.map(name => `${name}.appex`),
    ),
    // Xcode reports a dependency cycle if extensions are embedded after a script without outputs.
    ...(embedIndex < bundleIndex
      ? []
      : [`The PlugIns copy phase must precede "${BUNDLE_PHASE_NAME}"`]),
    ...checkBundleIds(project),
  ];
}
