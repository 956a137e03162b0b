import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { EXPO_CLI, EXPO_ENV } from '../../scripts/lib/project.js';

/** The native projects' settings, as the config plugins leave them. */
function nativeSettings(env) {
  const printed = execFileSync(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, ...EXPO_ENV, ...env }, stdio: 'pipe' },
  );
  const { extra, _internal } = JSON.parse(printed);
  return { extra, ..._internal.modResults };
}

const API_URL = 'https://habits.example.org';
const { android, ios, extra } = nativeSettings({ API_URL });

test('a store build backs the records up, has room for them and asks for little', () => {
  const { application, 'uses-permission': permissions } = android.manifest.manifest;

  assert.equal(application[0].$['android:dataExtractionRules'], '@xml/record_extraction');
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  const limit = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(limit.value, '200');

  assert.deepEqual(
    permissions
      .filter(({ $ }) => !$['tools:node'])
      .map(({ $ }) => $['android:name'])
      .sort(),
    [
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ],
  );
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    [],
  );
});

test('a store build has no push entitlement', () => {
  assert.deepEqual(ios.entitlements, {});
});

test('a right-to-left phone does not mirror the layout', () => {
  const name = 'ExpoLocalization_supportsRTL';
  assert.equal(android.strings.resources.string.find(({ $ }) => $.name === name)?._, 'false');
  assert.equal(ios.infoPlist[name], false);
});

test('an EAS build takes its backend from API_URL, and stops until that is filled in', () => {
  assert.equal(extra.apiUrl, API_URL);
  const { build } = JSON.parse(readFileSync('eas.json', 'utf8'));
  assert.match(build.production.env.API_URL, /^https:/);
  assert.throws(
    () => nativeSettings({ API_URL: 'https://your-backend.invalid' }),
    /Set API_URL in eas.json/,
  );
});
