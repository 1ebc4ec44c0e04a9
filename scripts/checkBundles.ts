// Exports the iOS and Android bundles, and fails if anything made for development is in them.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";

const OUTPUT = "build/bundles";

execSync(
  `expo export --platform ios --platform android --source-maps --no-bytecode --output-dir ${OUTPUT}`,
  {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  },
);

const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT}/metadata.json`, "utf8"));
for (const platform of ["ios", "android"]) {
  const bundle = `${OUTPUT}/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, "utf8"));
  const own = sources.filter((source) => !source.includes("node_modules"));
  assert.ok(
    own.includes("/src/device/expo/phone.ts"),
    `The ${platform} bundle lacks the phone's adapters`,
  );
  assert.deepEqual(
    own.filter((source) => /^\/(dev|test|bench|scripts)\//.test(source)),
    [],
  );
  console.log(
    `${platform}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB of JavaScript, none of it from dev/ or test/`,
  );
}
