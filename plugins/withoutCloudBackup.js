const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

// There is no device-transfer rule: the user starts that copy, and it involves no server.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
</data-extraction-rules>
`;

function writeRules(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(xmlDirectory, { recursive: true });
  writeFileSync(path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), DATA_EXTRACTION_RULES);
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** Excludes all app data from cloud backup on Android 12 and later, which deprecate allowBackup. */
module.exports = function withoutCloudBackup(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), referenceRules);
};
