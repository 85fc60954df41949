// Android permissions that `blockedPermissions` cannot handle, since some builds or phones need them.
const { withAndroidManifest } = require('expo/config-plugins');
const withAndroidSource = require('./withAndroidSource');

// Only a debug build uses the network, to load its code. Wikipedia loads in the phone's browser.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

// The image picker will not open the camera without it, up to Android 9.
const CAMERA_STORAGE = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

const withCameraStorage = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== CAMERA_STORAGE['android:name'],
    );
    manifest['uses-permission'] = [...others, { $: CAMERA_STORAGE }];
    return mod;
  });

module.exports = (config) =>
  withAndroidSource(withCameraStorage(config), 'release/AndroidManifest.xml', RELEASE_MANIFEST);
