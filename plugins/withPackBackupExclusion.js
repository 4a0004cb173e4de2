const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

// Everything else stays in the backup, including the user database and the settings.
const EXCLUDE_PACK = '<exclude domain="file" path="pack/" />';

const RULES_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${EXCLUDE_PACK}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_PACK}</cloud-backup>
  <device-transfer>${EXCLUDE_PACK}</device-transfer>
</data-extraction-rules>`,
};

function withAndroidRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      for (const [name, rules] of Object.entries(RULES_BY_RESOURCE_NAME)) {
        const xml = `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`;
        await writeFile(path.join(outputDirectory, `${name}.xml`), xml);
      }
      return modConfig;
    },
  ]);
}

function withAndroidRuleReferences(config) {
  return withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return modConfig;
  });
}

function withIosSettingsBackup(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });
}

/**
 * Keeps the content pack out of Android's backup, whose 25 MB quota would otherwise stop the backup
 * of the user's records too, and includes the settings in the iOS backup. On iOS,
 * modules/backup-exclusion excludes the pack at run time.
 */
module.exports = function withPackBackupExclusion(config) {
  return withPlugins(config, [
    withAndroidRuleFiles,
    withAndroidRuleReferences,
    withIosSettingsBackup,
  ]);
};
