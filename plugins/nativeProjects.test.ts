import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

// Prebuild rewrites package.json and creates ios/ and android/, so it runs in a copy.
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tallyfern-prebuild-'));
let manifest: AndroidConfig.Manifest.AndroidManifest;

function runExpoScript(scriptName: 'cli' | 'autolinking', scriptArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [`node_modules/expo/bin/${scriptName}`, ...scriptArguments],
    {
      cwd: outputDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

beforeAll(async () => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  const packagesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(packagesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
  runExpoScript('cli', [
    'prebuild',
    '--no-install',
    '--template',
    path.join(packagesDirectory, 'expo/template.tgz'),
  ]);
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the Android project', () => {
  it('disallows backup', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('excludes the directory of the database from cloud backup', () => {
    expect(readOutputFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<cloud-backup>.*<exclude domain="file" path="\." \/>.*<\/cloud-backup>/s,
    );
  });

  it('requests only the expected permissions', () => {
    const permissionNames = manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissionNames).toEqual([
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it.each(['firebase_messaging_auto_init_enabled', 'expo.modules.updates.ENABLED'])(
    'turns off %s',
    (name) => {
      expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name)).toBe('false');
    },
  );

  it.each(['text/csv', 'text/comma-separated-values'])('offers "Open with" for %s', (mimeType) => {
    expect(readOutputFile('android/app/src/main/AndroidManifest.xml')).toContain(
      `<data android:scheme="content" android:mimeType="${mimeType}"/>`,
    );
  });

  it('links both local modules', () => {
    const linkedModules = runExpoScript('autolinking', ['resolve', '--platform=android', '--json']);

    expect(linkedModules).toContain('app.tallyfern.storebilling.StoreBillingModule');
    expect(linkedModules).toContain('app.tallyfern.deviceprivacy.DevicePrivacyModule');
  });
});

describe('the iOS project', () => {
  it('has no entitlement', () => {
    expect(readOutputFile('ios/Tallyfern/Tallyfern.entitlements')).not.toContain('<key>');
  });

  it('explains its use of Face ID', () => {
    expect(readOutputFile('ios/Tallyfern/Info.plist')).toMatch(
      /NSFaceIDUsageDescription<\/key>\s*<string>Tallyfern uses/,
    );
  });

  it('receives a copy of an "Open with" file, never the original', () => {
    expect(readOutputFile('ios/Tallyfern/Info.plist')).toMatch(
      /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/,
    );
  });

  it('declares no collected data in its privacy manifest', () => {
    expect(readOutputFile('ios/Tallyfern/PrivacyInfo.xcprivacy')).toMatch(
      /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });

  it('links both local modules', () => {
    const linkedModules = runExpoScript('autolinking', ['resolve', '--platform=apple', '--json']);

    expect(linkedModules).toContain('StoreBillingModule');
    expect(linkedModules).toContain('BackupExclusionSubscriber');
  });
});
