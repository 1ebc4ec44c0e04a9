const { getDefaultConfig } = require("expo/metro-config");
const { withBoostConfig } = require("react-native-boost/metro");
const { withNanoIcons } = require("react-native-nano-icons/metro");

/** The bundler settings that the phone app and the browser preview have in common. */
module.exports = function metroConfigFor(projectRoot) {
  // In development, the icon set asks the bundler for its font.
  const config = withNanoIcons(getDefaultConfig(projectRoot), { projectRoot: __dirname });
  // A module runs when first used, so reports, charts and backups cost nothing at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withBoostConfig(config, { integrations: { unistyles: "on" }, logLevel: "silent" });
};
