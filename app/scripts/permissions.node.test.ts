import { execFileSync } from "node:child_process";
import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";

const app = join(import.meta.dirname, "..");
const packages = join(app, "../node_modules");
const project = mkdtempSync(join(tmpdir(), "orbit-prebuild-"));

function read(folder: string, pattern: string) {
  return globSync(pattern, { cwd: folder })
    .map((file) => readFileSync(join(folder, file), "utf8"))
    .join("\n");
}

beforeAll(() => {
  for (const name of ["package.json", "app.config.ts", "assets", "plugins"]) {
    cpSync(join(app, name), join(project, name), { recursive: true });
  }
  symlinkSync(packages, join(project, "node_modules"), "junction");
  writeFileSync(join(project, "firebase.json"), '{"project_info":{"project_id":"orbit"}}');
  execFileSync(process.execPath, [join(packages, "expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: project,
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      GOOGLE_SERVICES_JSON: "./firebase.json",
    },
    stdio: "pipe",
  });
});

afterAll(() => rmSync(project, { recursive: true }));

test("Android asks only for what the app uses", () => {
  // Gradle merges each library's manifest into the app's, less what the app's removes.
  const manifests =
    read(project, "android/app/src/main/AndroidManifest.xml") +
    read(packages, "{*,@*/*}/android/src/main/AndroidManifest.xml");
  const tags = manifests.match(/<uses-permission[^>]*>/g) ?? [];
  const nameIn = (tag: string) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  const asked = new Set(tags.map(nameIn).filter((name) => !removed.includes(name)));

  expect([...asked].sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_CONTACTS",
    "VIBRATE",
  ]);
});

test("iOS asks only for what the app uses, in the app's own words", () => {
  const plist = read(project, "ios/*/Info.plist");

  expect(plist.match(/NS\w+UsageDescription\w*/g)).toEqual([
    "NSContactsUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(plist).not.toContain("Allow $(PRODUCT_NAME)");
  expect(plist).not.toContain("UIBackgroundModes");
  expect(read(project, "ios/*/*.entitlements").match(/(?<=<key>)[^<]+/g)).toEqual([
    "aps-environment",
  ]);
});

test("neither platform backs up the saved chats", () => {
  expect(read(project, "android/app/src/main/AndroidManifest.xml")).toContain(
    'allowBackup="false"',
  );
  expect(read(project, "ios/*/AppDelegate.swift")).toContain(".isExcludedFromBackupKey");
});

test("Android is given Firebase's settings, which push needs", () => {
  expect(read(project, "android/app/google-services.json")).toContain("orbit");
  expect(read(project, "android/app/build.gradle")).toContain("com.google.gms.google-services");
});

test("both platforms open orbit:// links", () => {
  expect(read(project, "android/app/src/main/AndroidManifest.xml")).toContain(
    'android:scheme="orbit"',
  );
  expect(read(project, "ios/*/Info.plist")).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>orbit</,
  );
});
