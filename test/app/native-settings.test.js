// Generates the Android and iOS projects, which needs no SDK, and reads what they say.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const ROOT = path.join(import.meta.dirname, '../..');
const [AUTHORITY] = rootCertificates;
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'warkat-prebuild-'));
const read = (...steps) => fs.readFileSync(path.join(...steps), 'utf8');

async function prebuild({ authority, ...settings }) {
  const project = fs.mkdtempSync(path.join(scratch, 'project-'));
  for (const name of ['package.json', 'app.config.js', 'assets', 'plugins', 'src/constants']) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  if (authority) fs.writeFileSync(path.join(project, 'ca.pem'), authority);
  await promisify(execFile)('node_modules/.bin/expo', ['prebuild', '--no-install'], {
    cwd: project,
    env: {
      ...process.env,
      ...settings,
      WARKAT_CA_FILE: authority && 'ca.pem',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  return {
    android: (name) => read(project, 'android/app', name),
    ios: (name) => read(project, 'ios/Warkat', name),
  };
}

let plain;
let own;
let manifest;

beforeAll(async () => {
  [plain, own] = await Promise.all([
    prebuild({}),
    prebuild({
      authority: `-----BEGIN PRIVATE KEY-----\nAAAA\n-----END PRIVATE KEY-----\n${AUTHORITY}`,
      WARKAT_APP_ID: 'id.example.surat',
      WARKAT_BUILD_NUMBER: '7',
    }),
  ]);
  manifest = plain.android('src/main/AndroidManifest.xml');
});
afterAll(() => fs.rmSync(scratch, { recursive: true }));

const permissionTags = (xml) => xml.match(/<uses-permission[^>]+>/g) ?? [];
const nameOf = (tag) => tag.match(/permission\.(\w+)/)[1];

test("Android gets only the permissions that Warkat uses, the libraries' own included", () => {
  const libraryManifests = Object.keys(JSON.parse(read(ROOT, 'package-lock.json')).packages)
    .map((folder) => path.join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file))
    .map((file) => read(file));
  const tags = [manifest, ...libraryManifests].flatMap(permissionTags);
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const kept = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));
  expect([...kept].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"');
});

test('iOS asks for five things, and says why in both languages', () => {
  const asked = (text) => text.match(/NS\w+(?=UsageDescription)/g).sort();
  const [id, en] = ['id', 'en'].map((code) =>
    plain.ios(`Supporting/${code}.lproj/InfoPlist.strings`),
  );
  for (const text of [plain.ios('Info.plist'), id, en]) {
    expect(asked(text)).toEqual([
      'NSCamera',
      'NSFaceID',
      'NSLocalNetwork',
      'NSPhotoLibrary',
      // Without it, Save Image in the share sheet ends the app.
      'NSPhotoLibraryAdd',
    ]);
    expect(text).not.toContain('Allow $(PRODUCT_NAME)');
  }
  expect(id).toContain('memindai halaman surat');
  expect(en).toContain('scan the pages of a letter');
});

test('iOS starts the app once, in a scene, and only an iPad turns it', () => {
  const info = plain.ios('Info.plist');
  expect(info).toContain('<string>EXExpoAppSceneDelegate</string>');
  expect(plain.ios('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(plain.ios('AppDelegate.swift')).not.toContain('startReactNative');
  const [phone, tablet] = info.match(/UISupportedInterfaceOrientations.+?<\/array>/gs);
  expect(phone).not.toContain('Landscape');
  expect(tablet).toMatch(/~ipad.+Landscape/s);
});

test('neither platform allows clear text', () => {
  expect(manifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
  const security = plain.android('src/main/res/xml/network_security_config.xml');
  expect(security).toContain('cleartextTrafficPermitted="false"');
  expect(security.match(/src="[^"]+"/g)).toEqual(['src="system"']);
  expect(plain.ios('Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(plain.ios('Info.plist')).toMatch(/NSAllowsLocalNetworking<\/key>\s*<false\/>/);
});

test('nothing goes to a cloud backup or to another phone', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const rules = plain.android('src/main/res/xml/data_extraction_rules.xml');
  for (const way of ['cloud-backup', 'device-transfer']) {
    for (const domain of ['file', 'database', 'sharedpref']) {
      expect(rules.split(way)[1]).toContain(`<exclude domain="${domain}" path="." />`);
    }
  }
  expect(plain.ios('AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

test('links open the app, and no service updates it', () => {
  expect(manifest).toContain('<data android:scheme="warkat"/>');
  expect(plain.ios('Info.plist')).toContain('<string>warkat</string>');
  expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  expect(plain.ios('Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
});

test("a build takes the organization's id, number and authority, but never a private key", () => {
  expect(own.android('build.gradle')).toMatch(/applicationId 'id.example.surat'[^}]+versionCode 7/);
  expect(own.android('src/main/res/xml/network_security_config.xml')).toContain(
    '<certificates src="@raw/organization_authority" />',
  );
  const unwrapped = (pem) => pem.replaceAll('\n', '');
  expect(unwrapped(own.android('src/main/res/raw/organization_authority.pem'))).toBe(
    unwrapped(AUTHORITY),
  );
});

test.each([
  [{ authority: 'bukan sertifikat' }, 'WARKAT_CA_FILE must name a PEM certificate'],
  [{ WARKAT_BUILD_NUMBER: '1.2' }, 'WARKAT_BUILD_NUMBER must be a whole number'],
])('%j stops the build', async (settings, message) => {
  await expect(prebuild(settings)).rejects.toThrow(message);
});
