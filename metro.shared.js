const { getDefaultConfig } = require("expo/metro-config");
const { withBoostConfig } = require("react-native-boost/metro");

/** The bundler settings that the phone app and the browser preview have in common. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module runs when first used, so reports, charts and backups cost nothing at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withBoostConfig(config, { integrations: { unistyles: "on" }, logLevel: "silent" });
};
