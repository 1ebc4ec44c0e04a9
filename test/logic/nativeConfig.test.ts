import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { XML } from "expo/config-plugins";

import { scratchFolder } from "../support/scratch";

const ALLOWED = ["POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED", "VIBRATE"].map(
  (name) => `android.permission.${name}`,
);

const project = scratchFolder();
const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const npx = (args, cwd) =>
  execFileSync("npx", args.split(" "), { cwd, env, encoding: "utf8", stdio: "pipe" });
const linked = (command, platform) =>
  JSON.parse(npx(`expo-modules-autolinking ${command} --platform ${platform} --json`));
const readXml = (file) =>
  XML.parseXMLAsync(readFileSync(path.resolve(project, "android/app/src", file), "utf8"));

for (const name of ["app.json", "package.json", "assets", "plugins", "modules"])
  cpSync(name, path.join(project, name), { recursive: true });
symlinkSync(path.resolve("node_modules"), path.join(project, "node_modules"));
npx("expo prebuild --no-install", project);

function libraryManifests() {
  const folders = [
    ...linked("resolve", "android").modules.flatMap(({ projects = [] }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(linked("react-native-config", "android").dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
    path.resolve("node_modules/react-native/ReactAndroid"),
  ];
  return folders
    .flatMap((folder) =>
      ["main", "release"].map((set) => `${folder}/src/${set}/AndroidManifest.xml`),
    )
    .filter(existsSync);
}

/** What is left when the manifests are merged. */
async function permissionsOf(files) {
  const manifests = await Promise.all(files.map(readXml));
  const all = manifests.flatMap(({ manifest }) =>
    [manifest["uses-permission"] ?? [], manifest["uses-permission-sdk-23"] ?? []].flat(),
  );
  const names = (entries) => entries.map(({ $ }) => $["android:name"]);
  const removed = names(all.filter(({ $ }) => $["tools:node"] === "remove"));
  return [...new Set(names(all))].filter((name) => !removed.includes(name)).sort();
}

test("an Android release asks only for the allowed permissions; a debug build keeps the network", async () => {
  const manifests = ["main/AndroidManifest.xml", ...libraryManifests()];
  assert.deepEqual(await permissionsOf([...manifests, "release/AndroidManifest.xml"]), ALLOWED);
  assert.ok((await permissionsOf(manifests)).includes("android.permission.INTERNET"));
});

test("Android copies nothing to the cloud or to another phone, and Firebase stays asleep", async () => {
  const [application] = (await readXml("main/AndroidManifest.xml")).manifest.application;
  assert.equal(application.$["android:allowBackup"], "false");
  const metaData = Object.fromEntries(
    application["meta-data"].map(({ $ }) => [$["android:name"], $["android:value"]]),
  );
  assert.equal(metaData.firebase_messaging_auto_init_enabled, "false");

  const rules = await readXml(
    `main/res/${application.$["android:dataExtractionRules"].slice(1)}.xml`,
  );
  for (const way of ["cloud-backup", "device-transfer"]) {
    const domains = rules["data-extraction-rules"][way][0].exclude.map(({ $ }) => $.domain);
    for (const domain of ["root", "file", "database", "sharedpref"])
      assert.ok(domains.includes(domain));
  }
});

test("iOS has no entitlement, doesn't share its documents, and links the backup exclusion", () => {
  const keysOf = (file) =>
    readFileSync(`${project}/ios/Ebbnote/${file}`, "utf8").match(/(?<=<key>)[^<]+/g) ?? [];
  assert.deepEqual(keysOf("Ebbnote.entitlements"), []);
  // The development client adds this one, and its own build phase takes it out of a release.
  const asks = keysOf("Info.plist").filter((key) =>
    /UsageDescription|FileSharing|BackgroundModes/.test(key),
  );
  assert.deepEqual(asks, ["NSLocalNetworkUsageDescription"]);
  assert.ok(
    linked("resolve", "apple").modules.some(
      ({ packageName }) => packageName === "backup-exclusion",
    ),
  );
});
