const { name, version, experiments } = require("../app.json").expo;

module.exports = {
  name,
  version,
  experiments,
  slug: "ebbnote-preview",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", lang: "en-GB", favicon: "../assets/brand/favicon.png" },
  extra: { router: { sitemap: false } },
};
