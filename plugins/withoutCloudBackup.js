const { AndroidConfig, withAndroidManifest, withAppDelegate } = require("expo/config-plugins");
const withAndroidFile = require("./withAndroidFile");

const excluded = ["root", "file", "database", "sharedpref", "external"]
  .map(domain => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const rules = `<data-extraction-rules>
  <cloud-backup>
${excluded}
  </cloud-backup>
  <device-transfer>
${excluded}
  </device-transfer>
</data-extraction-rules>
`;

// From Android 12, allowBackup="false" no longer stops a copy to another phone.
const withExtractionRules = config =>
  withAndroidManifest(withAndroidFile(config, "main/res/xml/extraction_rules.xml", rules), mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/extraction_rules";
    return mod;
  });

const launch = "    let delegate = ReactNativeDelegate()";

const excludePhotos = `    var photos = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("photos", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: photos, withIntermediateDirectories: true)
    try? photos.setResourceValues(notBackedUp)

`;

// iCloud copies the document folder. AsyncStorage excludes the records itself, which leaves photos.
const withPhotosExcluded = config =>
  withAppDelegate(config, mod => {
    const { contents } = mod.modResults;
    if (!contents.includes(launch)) throw new Error("AppDelegate.swift has no known launch code.");
    mod.modResults.contents = contents
      .replace(excludePhotos, "")
      .replace(launch, excludePhotos + launch);
    return mod;
  });

module.exports = config => withPhotosExcluded(withExtractionRules(config));
