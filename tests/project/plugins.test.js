// Generates the native projects in a temporary folder, which needs no SDK, and reads them.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { colors } from '@/components/ui/theme';

const root = join(__dirname, '../..');
const read = (...parts) => readFileSync(join(...parts), 'utf8');
let copy;

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'plant-prebuild-'));
  for (const path of ['package.json', 'app.json', 'plugins', 'assets/images']) {
    cpSync(join(root, path), join(copy, path), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true, force: true }));

describe('Android', () => {
  const source = (path) => read(copy, 'android/app/src', path);

  const permissionsIn = (manifest) =>
    (manifest.match(/<uses-permission[^>]*>/g) ?? []).map((tag) => ({
      name: /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1],
      isRemoved: tag.includes('tools:node="remove"'),
    }));

  test('a release asks only for what a feature uses, its libraries included', () => {
    const libraries = Object.keys(JSON.parse(read(root, 'package.json')).dependencies)
      .map((name) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => read(path));
    const ours = [source('main/AndroidManifest.xml'), source('release/AndroidManifest.xml')];
    const listed = [...ours, ...libraries].flatMap(permissionsIn);
    const asked = new Set(listed.map(({ name }) => name));
    for (const { name, isRemoved } of listed) if (isRemoved) asked.delete(name);

    expect([...asked].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(ours[0]).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"');
  });

  test('notifications have an icon, no push permission and no Firebase project', () => {
    const manifest = source('main/AndroidManifest.xml');
    expect(manifest).toContain('@drawable/notification_icon');
    expect(permissionsIn(manifest)).toContainEqual({
      name: 'com.google.android.c2dm.permission.RECEIVE',
      isRemoved: true,
    });
    expect(existsSync(join(copy, 'android/app/google-services.json'))).toBe(false);
    expect(read(copy, 'android/app/build.gradle')).not.toContain('google-services');
  });

  // From API 37 an app without that permission may always read as offline, so Wikipedia would not open.
  test('a release with no INTERNET permission targets an API below 37', () => {
    const settings =
      read(copy, 'android/gradle.properties') +
      read(root, 'node_modules/react-native/gradle/libs.versions.toml');
    const [, target] = /targetSdk(?:Version)? ?= ?"?(\d+)/.exec(settings);
    expect(Number(target)).toBeLessThan(37);
  });

  test('a debug build can still load its code', () => {
    expect(permissionsIn(source('main/AndroidManifest.xml'))).toContainEqual({
      name: 'INTERNET',
      isRemoved: false,
    });
  });

  test('nothing is backed up or transferred to a new phone', () => {
    const manifest = source('main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/no_extraction"');
    const rules = source('main/res/xml/no_extraction.xml');
    expect(rules).toMatch(/<device-transfer>.*<exclude domain="database"/);
    expect(rules).toMatch(/<device-transfer>.*<exclude domain="file"/);
  });

  test('the database may grow past 6 MB', () => {
    expect(read(copy, 'android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
  });

  test("the system's parts are light, in the theme's green", () => {
    expect(source('main/java/app/homeplantcare/MainApplication.kt')).toMatch(
      /super\.onCreate\(\)\s+\S+setDefaultNightMode\(\S+MODE_NIGHT_NO\)/,
    );
    expect(source('main/res/values/styles.xml')).toContain('"colorAccent">@color/colorAccent<');
    expect(source('main/res/values/colors.xml')).toContain(`"colorAccent">${colors.leafDark}<`);
  });
});

describe('iOS', () => {
  const source = (name) => read(copy, 'ios/HomePlantCare', name);

  test('it asks for the camera and photos only, in our words', () => {
    const reasons = [...source('Info.plist').matchAll(/(\w+)UsageDescription<\/key>\s*(.*)/g)];
    expect(reasons.map(([, name]) => name)).toEqual(['NSCamera', 'NSPhotoLibrary']);
    for (const [, , words] of reasons) expect(words).toContain('stay on this device');
  });

  test('it has no push entitlement, and does not wake for a push', () => {
    expect(source('HomePlantCare.entitlements')).not.toContain('aps-environment');
    expect(source('Info.plist')).not.toContain('remote-notification');
  });

  test('records, their second copy and photos are left out of backups', () => {
    expect(source('Info.plist')).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
    expect(source('AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*"photos", "second-copy"[^}]*isExcludedFromBackup = true/,
    );
  });

  test('it starts in a scene, as iOS 27 demands, and only there', () => {
    expect(source('Info.plist')).toMatch(
      /UIApplicationSceneManifest<.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
    );
    expect(source('AppDelegate.swift')).toMatch(
      /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
    );
    expect(source('AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('the interface is light', () => {
    expect(source('Info.plist')).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Light</);
  });
});
