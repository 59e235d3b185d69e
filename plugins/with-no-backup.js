const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');
const withAndroidResources = require('./with-android-resources');

const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n    ');

// From Android 12 on, allowBackup="false" no longer stops a transfer to another phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EVERYTHING}
  </cloud-backup>
  <device-transfer>
    ${EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

// expo-file-system has no call for this flag. AsyncStorage sets it on its own folder.
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)`;

const withIosExclusion = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: 'warkat-no-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps what Warkat stores out of cloud backups and phone-to-phone transfers. */
module.exports = (config) =>
  withAndroidResources(withIosExclusion(config), {
    attributes: {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    },
    files: { 'main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES },
  });
