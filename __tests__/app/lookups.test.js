// Stored or received text that names a property of every object is text like any other.
import { screen } from 'expo-router/testing-library';
import { openAsPremium } from '../support/account';
import { sample, storedRecords, tap, type } from '../support/app';
import { withThread } from '../support/coachThread';
import { scriptCoach } from '../support/fakeAdapter';
import { disk } from '../support/phone/disk';
import { now, openStore, reopened } from '../support/store';

describe.each(['__proto__', 'constructor'])('%s', (name) => {
  test('as a stored failure shows the general words', async () => {
    const message = { text: name, status: 'failed', failure: name };
    await openAsPremium({ records: withThread(sample(), [message], now) });
    await tap('tab-coach');
    expect(screen.getByTestId('request-failed')).toHaveTextContent(/The coach did not answer/);
  });

  test('as the code of a refusal is an unknown code', async () => {
    await openAsPremium();
    scriptCoach({ status: 400, data: { code: name } });
    await tap('tab-coach');
    await type('coach-input', name);
    await tap('coach-send');
    expect((await storedRecords()).coachMessages).toMatchObject([{ failure: 'rejected' }]);
  });

  test('as a kind in the index is a kind from a later release', async () => {
    await openStore(sample());
    const index = disk.values.get('records:index');
    disk.values.set('records:index', index.replace('"pages":{', `"pages":{"${name}":[{}],`));
    expect((await reopened()).error.message).toMatch(/newer version/);
  });
});
