// Keeps records and photos out of the systems' backups and phone-to-phone transfers.
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withInfoPlist,
} = require('expo/config-plugins');
const withAndroidSource = require('./withAndroidSource');

// The flag is set at each launch, on each folder, since iOS has no setting for it.
const EXCLUDE_FOLDERS = `
    for name in ["photos", "second-copy"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }
`;

const LAUNCH_METHOD = /didFinishLaunchingWithOptions[^{]*\{/;

const withoutIosFiles = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH_METHOD.test(contents)) throw new Error('The app delegate has no launch method.');
    if (!contents.includes(EXCLUDE_FOLDERS)) {
      mod.modResults.contents = contents.replace(LAUNCH_METHOD, `$&${EXCLUDE_FOLDERS}`);
    }
    return mod;
  });

const withoutIosRecords = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

// From Android 12, `allowBackup: false` no longer stops a transfer to a new phone.
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`;

const withAndroidRulesFile = (config) =>
  withAndroidSource(config, 'main/res/xml/no_extraction.xml', EXTRACTION_RULES);

const withAndroidRules = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_extraction';
    return mod;
  });

module.exports = (config) =>
  withAndroidRules(withAndroidRulesFile(withoutIosRecords(withoutIosFiles(config))));
