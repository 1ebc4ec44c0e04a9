// Undoes the defaults that would let the journal leave the phone. See docs/privacy.md.
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins");

const UNWANTED_PERMISSIONS = require("./unwantedPermissions");

const DOMAINS = ["root", "file", "database", "sharedpref"];
const EXCLUSIONS = [...DOMAINS, ...DOMAINS.map((domain) => `device_${domain}`), "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const ANDROID_FILES = {
  // From Android 12, allowBackup="false" no longer stops a phone-to-phone transfer.
  "main/res/xml/data_extraction_rules.xml": `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`,
  // Only in a release: a debug build needs the network to reach Metro.
  "release/AndroidManifest.xml": `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
};

const withAndroidFiles = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const [name, text] of Object.entries(ANDROID_FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, "app/src", name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, text);
      }
      return mod;
    },
  ]);

// expo-notifications links Firebase Messaging, and expo-print uses a WebView. Neither may report.
const SWITCHES = {
  firebase_messaging_auto_init_enabled: "false",
  firebase_analytics_collection_enabled: "false",
  "android.webkit.WebView.MetricsOptOut": "true",
};

const withQuietManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    for (const [name, value] of Object.entries(SWITCHES)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return mod;
  });

// Mods run in reverse, so this sees what expo-notifications adds only if the plugin is listed first.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNWANTED_PERMISSIONS],
    withAndroidFiles,
    withQuietManifest,
    withoutPush,
  ]);
