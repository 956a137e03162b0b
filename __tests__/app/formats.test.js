// The fixtures are what release 1.0 stored and exported. Later releases must open them as they are.
import { screen } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import stored from '../fixtures/format1/storage.json';
import { openApp, storedRecords, tap } from '../support/app';
import { disk } from '../support/phone/disk';
import { files } from '../support/phone/files';

const exportText = readFileSync('__tests__/fixtures/format1/export.json', 'utf8');
const { format, version, exportedAt, ...exported } = JSON.parse(exportText);

async function expectOnScreen() {
  expect(screen.getByTestId('done-today')).toBeOnTheScreen();
  expect(screen.getByTestId('current-streak')).toHaveTextContent('3');
  await tap('tab-archive');
  expect(screen.getByTestId('archive-row')).toHaveTextContent(/Walk/);
}

test('a format 1 store opens whole', async () => {
  disk.values = new Map(Object.entries(stored));
  expect(await storedRecords()).toMatchObject({
    ...exported,
    accounts: [{ email: 'reader@example.org', entitlement: 'premium' }],
    requests: [{ type: 'chat', subjectId: exported.coachMessages.at(-1).id }],
    preferences: [{ value: 'A draft' }],
  });
  await openApp({ at: exportedAt });
  await expectOnScreen();
});

test('a format 1 export restores whole, with Retry on what was waiting', async () => {
  await openApp({ at: exportedAt });
  files.toPick = exportText;
  await tap('restore');

  const answered = exported.coachMessages.slice(0, -1);
  const waiting = { ...exported.coachMessages.at(-1), status: 'failed' };
  expect(await storedRecords()).toMatchObject({
    ...exported,
    coachMessages: [...answered, waiting],
  });
  await expectOnScreen();
});
