// Checks what can be checked of the phone app without Xcode or the Android SDK: its bundles and its generated projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const MOST_BUNDLE_BYTES = 4_500_000;
const APP_ID = 'com.example.check';
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_CONTACTS',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['Camera', 'Contacts', 'LocalNetwork', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'];

const fromApp = createRequire(resolve('app/package.json'));
const scratch = mkdtempSync(join(tmpdir(), 'storefront-phones-'));
const withoutKeys = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^GOOGLE_(MAPS|SERVICES)_/.test(name)));

const expo = (cwd, args, env = {}) =>
  execFileSync(process.execPath, [fromApp.resolve('expo/bin/cli'), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...withoutKeys, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', APP_ID, ...env },
  });

function checkBundles() {
  const output = join(scratch, 'bundles');
  // The Hermes compiler that npm ships for Linux runs on x64 only.
  const compiles = process.platform !== 'linux' || process.arch === 'x64';
  expo('app', ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...(compiles ? [] : ['--no-bytecode'])]);
  for (const platform of ['ios', 'android']) {
    const folder = join(output, '_expo/static/js', platform);
    const bundle = readFileSync(join(folder, readdirSync(folder)[0]));
    const size = bundle.length;
    assert.ok(!bundle.includes('EXPO_PUBLIC_USE_RN_FETCH'), `The choice of fetch did not reach the ${platform} bundle`);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of ${compiles ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler here)'}`);
    assert.ok(size < MOST_BUNDLE_BYTES, `The ${platform} bundle is over ${MOST_BUNDLE_BYTES} bytes`);
  }
}

function dummyKeys() {
  const [json, plist] = [join(scratch, 'google-services.json'), join(scratch, 'GoogleService-Info.plist')];
  writeFileSync(json, '{}');
  writeFileSync(plist, '<?xml version="1.0"?><plist version="1.0"><dict><key>BUNDLE_ID</key><string>check</string></dict></plist>');
  return {
    GOOGLE_MAPS_ANDROID_KEY: 'dummy-android-key',
    GOOGLE_MAPS_IOS_KEY: 'dummy-ios-key',
    GOOGLE_SERVICES_JSON: json,
    GOOGLE_SERVICES_PLIST: plist,
  };
}

/** Prebuild rewrites package.json, so it runs on a copy. Returns a reader of the generated files. */
function prebuild(name, env) {
  const copy = join(scratch, name);
  mkdirSync(copy);
  for (const file of ['package.json', 'app.config.ts', 'react-native.config.js', 'assets']) {
    cpSync(join('app', file), join(copy, file), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  expo(copy, ['prebuild', '--no-install', '--template', fromApp.resolve('expo/template.tgz')], env);
  return file => readFileSync(join(copy, file), 'utf8');
}

function checkProjects(name, env) {
  const read = prebuild(name, env);
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const plist = read('ios/SellerStorefront/Info.plist');

  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)];
  const kept = asked.filter(([, , rest]) => !rest.includes('tools:node="remove"')).map(([, permission]) => permission);
  assert.deepEqual(kept.sort(), ANDROID_PERMISSIONS);

  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)];
  assert.deepEqual(reasons.map(([, permission]) => permission).sort(), IOS_PERMISSIONS);
  // A release build drops the development client's own reason.
  for (const [, permission, reason] of reasons)
    assert.doesNotMatch(reason, /PRODUCT_NAME|Dev Launcher/, `${permission} has no reason of our own`);

  const hasKeys = Boolean(env);
  assert.match(plist, /<key>UIApplicationSceneManifest<\/key>/, 'Without scenes the app crashes at launch on iOS 27');
  for (const [file, key] of [
    [manifest, 'dummy-android-key'],
    [plist, 'dummy-ios-key'],
  ]) {
    assert.match(file, /[">]sellerstorefront["<]/, 'The link scheme is missing');
    assert.deepEqual(file.match(/dummy-\w+-key/g) ?? [], hasKeys ? [key] : [], 'Each platform must have its own Maps key, if one is given');
  }
  for (const file of ['android/app/build.gradle', 'ios/SellerStorefront/AppDelegate.swift']) {
    assert.equal(/firebase/i.test(read(file)), hasKeys, `Firebase must be in ${file} exactly when its files are given`);
  }
  console.log(`prebuild ${name}: ${kept.length} Android and ${reasons.length} iOS permissions, as expected`);
}

try {
  checkProjects('without-keys');
  checkProjects('with-keys', dummyKeys());
  checkBundles();
} finally {
  rmSync(scratch, { recursive: true });
}
