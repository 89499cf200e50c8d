require("../../scripts/polyfillNode20");
const path = require("node:path");
const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(getDefaultConfig(path.resolve(__dirname, "../..")), {
  resolver: {
    platforms: ["web"],
    resolverMainFields: ["browser", "module", "main"],
    unstable_conditionNames: ["browser"],
    resolveRequest(context, moduleName, platform) {
      const webModuleName = moduleName === "react-native" ? "react-native-web" : moduleName;
      const webContext = { ...context, preferNativePlatform: false };
      return context.resolveRequest(webContext, webModuleName, platform);
    },
  },
  transformer: { assetRegistryPath: "react-native-web/asset-registry" },
  serializer: { getModulesRunBeforeMainModule: () => [] },
});
