import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { EXPO_CLI, EXPO_ENV } from '../../scripts/lib/project.js';

test('a store build backs the records up, has room for them and asks for little', () => {
  const printed = execFileSync(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, ...EXPO_ENV } },
  );
  const { android, ios } = JSON.parse(printed)._internal.modResults;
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
