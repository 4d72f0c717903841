const { join } = require('node:path');
const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

// AsyncStorage's database and nothing else: the token is in the preferences.
const stored = { include: { $: { domain: 'database', path: 'RKStorage' } } };

/** Android 11 and older read the first, and later versions the second. */
const RULES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': stored },
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: {
      'data-extraction-rules': {
        'cloud-backup': stored,
        'device-transfer': stored,
      },
    },
  },
];

function nameRules(config) {
  const app = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  for (const { attribute, name } of RULES) app.$[attribute] = `@xml/${name}`;
  return config;
}

async function writeRules(config) {
  const folder = join(
    config.modRequest.platformProjectRoot,
    'app/src/main/res/xml',
  );
  for (const { name, xml } of RULES) {
    await XML.writeXMLAsync({ path: join(folder, `${name}.xml`), xml });
  }
  return config;
}

/** Puts the routes that are saved on the device into Android's backup. */
module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameRules), [
    'android',
    writeRules,
  ]);
