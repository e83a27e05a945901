const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function disableFirebaseMessaging(config) {
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults),
    'firebase_messaging_auto_init_enabled',
    'false',
  );
  return config;
}

/**
 * Undoes the push setup of expo-notifications, since every notification is local. Mods run in
 * reverse order, so app.json must list this plugin before expo-notifications.
 */
module.exports = function withoutPushNotifications(config) {
  return withAndroidManifest(
    withEntitlementsPlist(config, removePushEntitlement),
    disableFirebaseMessaging,
  );
};
