const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** An Android release build refuses http:// without a word, and the app would take itself to be offline. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:usesCleartextTraffic'] = 'true';
    return manifest;
  });
