const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

// AsyncStorage is a database on Android. The secure store is not, so the token stays out.
const RECORDS = '<include domain="database" path="."/><include domain="file" path="overflow"/>';

const RULES = {
  'android:fullBackupContent': {
    name: 'record_backup',
    xml: `<full-backup-content>${RECORDS}</full-backup-content>`,
  },
  'android:dataExtractionRules': {
    name: 'record_extraction',
    xml: `<data-extraction-rules><cloud-backup>${RECORDS}</cloud-backup><device-transfer>${RECORDS}</device-transfer></data-extraction-rules>`,
  },
};

async function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  for (const { name, xml } of Object.values(RULES))
    await writeFile(join(folder, `${name}.xml`), xml);
  return config;
}

function pointAtRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [attribute, { name }] of Object.entries(RULES)) {
    application.$[attribute] = `@xml/${name}`;
  }
  return config;
}

/** Puts the records in Android's backup and phone-to-phone transfer. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointAtRules);
