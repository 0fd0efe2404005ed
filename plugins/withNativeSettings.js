// Native settings for which app.json has no key. Mods run in the reverse order of their plugins,
// so this plugin is listed first and sees the result of all others.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ASYNC_STORAGE_SIZE_MB = 64;

/** expo-notifications adds the push entitlement, although reminders are local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** Up to Android 9 (API level 28), expo-image-picker opens the camera only with this permission. */
function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== STORAGE_PERMISSION),
      {
        $: {
          'android:name': STORAGE_PERMISSION,
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return mod;
  });
}

/** At Android's default of 6 MB, cached cases and chats could make the write of a draft fail. */
function withAsyncStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return mod;
  });
}

module.exports = (config) =>
  withPlugins(config, [withoutPushEntitlement, withLegacyStoragePermission, withAsyncStorageSize]);
