// What can be known of the native projects with no Apple or Google SDK, and no network.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { AndroidConfig } from 'expo/config-plugins';
import { glob } from 'tinyglobby';
import { APP, ROOT, runMain, runTool } from './lib/tools';

const MANIFEST = 'src/main/AndroidManifest.xml';

async function prebuildIn(folder: string): Promise<void> {
  // A copy, since prebuild rewrites package.json and a developer may have native projects already.
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    await cp(join(APP, name), join(folder, name), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  await runTool('expo', ['prebuild', '--no-install'], { cwd: folder });
}

/** As Gradle merges them: the app's and its libraries', less those that the app removes. */
async function androidPermissions(folder: string): Promise<string[]> {
  const libraries = await glob(
    `{node_modules,node_modules/@*,apps/mobile/modules}/*/android/${MANIFEST}`,
    {
      cwd: ROOT,
      absolute: true,
    },
  );
  const manifests = await Promise.all(
    [join(folder, 'android/app', MANIFEST), ...libraries].map((file) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(file),
    ),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function checkAndroid(folder: string): Promise<void> {
  const read = (file: string): Promise<string> => readFile(join(folder, 'android', file), 'utf8');
  assert.deepEqual(await androidPermissions(folder), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
  assert.doesNotMatch(await read(`app/${MANIFEST}`), /<service|usesCleartextTraffic="true"/);
  assert.match(await read('gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
  assert.match(await read('app/src/main/res/values/strings.xml'), /interface_style"[^>]*>light</);
  assert.match(await read('app/src/main/res/values/styles.xml'), /@drawable\/splashscreen_logo/);
}

async function checkIos(folder: string): Promise<void> {
  const read = (file: string): Promise<string> =>
    readFile(join(folder, 'ios/QRAttendance', file), 'utf8');
  const info = (await read('Info.plist')).replace(/>\s+</g, '><');
  assert.deepEqual(info.match(/\w+(?=UsageDescription)/g), ['NSCamera', 'NSLocalNetwork']);
  assert.match(
    info,
    /UIBackgroundModes<\/key><array>(<string>(processing|fetch)<\/string>)+<\/array>/,
  );
  assert.match(info, /BGTaskSchedulerPermittedIdentifiers/);
  assert.match(info, /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/);
  assert.match(info, /UIUserInterfaceStyle<\/key><string>Light</);
  assert.match(
    await read('AppDelegate.swift'),
    /class AppDelegate.*ExpoReactNativeFactoryProvider/,
  );
  assert.match(await read('SplashScreen.storyboard'), /image="SplashScreenLogo"/);
}

/** Unlinked, the module would be missed silently, and cards would print on both sides. */
function checkPrintModule(): void {
  const autolinking = require.resolve('expo/bin/autolinking');
  const linked = execFileSync(
    process.execPath,
    [autolinking, 'resolve', '--platform', 'apple', '--json'],
    { cwd: APP, encoding: 'utf8' },
  );
  assert.match(linked, /SingleSidedPrintModule/);
}

/** expo-doctor has no offline mode, so it is run with a `fetch` that sends nothing. */
function runDoctor(): Promise<void> {
  return runTool('expo-doctor', ['--verbose'], {
    cwd: APP,
    env: {
      NODE_OPTIONS: `--import=${pathToFileURL(join(__dirname, 'lib/without-network.mjs'))}`,
      EXPO_DOCTOR_WARN_ON_NETWORK_ERRORS: '1',
      EXPO_DOCTOR_ENABLE_DIRECTORY_CHECK: '0',
      npm_config_offline: 'true',
    },
  });
}

runMain(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'qr-attendance-prebuild-'));
  try {
    await prebuildIn(folder);
    await checkAndroid(folder);
    await checkIos(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
  checkPrintModule();
  await runDoctor();
  console.log('The native projects are as expected.');
});
