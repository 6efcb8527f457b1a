const appConfig = require("../app.config");

// Config plugins and native assets only matter to prebuild, which runs from the repository root.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: appConfig.experiments,
  extra: { ...appConfig.extra, router: { sitemap: false } },
  web: { output: "single", favicon: "../assets/images/icon.png" },
};
