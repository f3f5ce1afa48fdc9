const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

function linkRules(config) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return config;
}

async function copyRules(config) {
    const { projectRoot, platformProjectRoot } = config.modRequest;
    const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
    await cp(path.join(projectRoot, 'plugins/backupRules'), outputDirectory, { recursive: true });
    return config;
}

/**
 * Makes Android's backup and device transfer carry the records (RKStorage is AsyncStorage's database) and the page
 * files. What the rules do not include stays behind, such as the preferences of expo-secure-store and the app lock.
 */
module.exports = function withBackupRules(config) {
    return withDangerousMod(withAndroidManifest(config, linkRules), ['android', copyRules]);
};
