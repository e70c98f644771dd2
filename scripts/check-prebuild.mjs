// Generates the Android and iOS projects in a temporary folder and checks what they ask for.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { after, test } from "node:test";
import plugins from "expo/config-plugins.js";

const project = mkdtempSync(join(tmpdir(), "prebuild-"));
after(() => rmSync(project, { recursive: true }));
for (const name of ["app.json", "package.json", "assets", "plugins"]) {
  cpSync(name, join(project, name), { recursive: true });
}
symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
execFileSync("expo", ["prebuild", "--no-install"], { cwd: project });

const read = path => readFileSync(join(project, path), "utf8");
const readManifest = async path =>
  (await plugins.AndroidConfig.Manifest.readAndroidManifestAsync(resolve(project, path))).manifest;
const main = await readManifest("android/app/src/main/AndroidManifest.xml");
const ios = "ios/WarehouseStaff";

function libraryManifests() {
  const { packages } = JSON.parse(readFileSync("npm-shrinkwrap.json", "utf8"));
  return Object.keys(packages)
    .map(folder => resolve(folder, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

/** Merges as Gradle does, lowest rank first: each permission, with the last API level it is for. */
function mergePermissions(manifests) {
  const merged = {};
  for (const { $ } of manifests.flatMap(manifest => manifest["uses-permission"] ?? [])) {
    const name = $["android:name"].replace("android.permission.", "");
    if ($["tools:node"] === "remove") Reflect.deleteProperty(merged, name);
    else merged[name] = $["android:maxSdkVersion"] ?? "any";
  }
  return merged;
}

test("Android raises the storage cap", () => {
  assert.match(read("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=512$/m);
});

test("an Android release asks only for what it uses, whatever its libraries ask for", async () => {
  const libraries = await Promise.all(libraryManifests().map(readManifest));
  const release = await readManifest("android/app/src/release/AndroidManifest.xml");
  assert.deepEqual(mergePermissions([...libraries, main, release]), {
    ACCESS_NETWORK_STATE: "any",
    CAMERA: "any",
    VIBRATE: "any",
    WRITE_EXTERNAL_STORAGE: "28",
  });
});

test("an Android development build can reach its server", () => {
  assert.equal(mergePermissions([main]).INTERNET, "any");
});

test("Android copies nothing to the cloud or to another phone", () => {
  const { $ } = main.application[0];
  assert.equal($["android:allowBackup"], "false");
  const rules = read(`android/app/src/main/res/${$["android:dataExtractionRules"].slice(1)}.xml`);
  for (const route of ["cloud-backup", "device-transfer"]) {
    for (const domain of ["database", "file"]) {
      assert.match(rules, RegExp(`<${route}>.*<exclude domain="${domain}".*</${route}>`, "s"));
    }
  }
});

test("iOS keeps records and photos out of iCloud", () => {
  assert.doesNotMatch(read(`${ios}/Info.plist`), /RCTAsyncStorageExcludeFromBackup/);
  assert.match(read(`${ios}/AppDelegate.swift`), /"photos".*isExcludedFromBackup = true/s);
});

test("iOS asks only for the camera and photos", () => {
  assert.deepEqual(read(`${ios}/Info.plist`).match(/NS\w+(?=UsageDescription)/g), [
    "NSCamera",
    // The development client's, which its own build step takes out of a release.
    "NSLocalNetwork",
    "NSPhotoLibrary",
  ]);
});

test("iOS words its prompts differently in each of ten languages", () => {
  const [, declared] = read(`${ios}/Info.plist`).match(/CFBundleLocalizations(.*?)<\/array>/s);
  const prompts = declared
    .match(/(?<=<string>)[^<]+/g)
    .map(language => read(`${ios}/Supporting/${language}.lproj/InfoPlist.strings`))
    .flatMap(text => text.match(/NS(Camera|PhotoLibrary)UsageDescription = "[^"]+";/g));
  assert.equal(new Set(prompts).size, 20);
});

test("both have the app's icon, and a splash for each theme", () => {
  const android = "android/app/src/main/res";
  assert.match(read(`${android}/mipmap-anydpi-v26/ic_launcher.xml`), /<foreground.*<monochrome/s);
  assert.match(read(`${android}/values-night/colors.xml`), /splashscreen_background/);
  assert.match(read(`${ios}/Images.xcassets/AppIcon.appiconset/Contents.json`), /\.png/);
  assert.match(read(`${ios}/Images.xcassets/SplashScreenLogo.imageset/Contents.json`), /dark/);
});
