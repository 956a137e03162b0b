import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { exportOf } from '../../utils/backup/exportFile';
import { NOW, openApp, sample, storedRecords, tap, type, wait } from '../support/app';
import { device } from '../support/phone/device';
import { files } from '../support/phone/files';

test('Restore reads its file in Expo Go', async () => {
  device.isExpoGo = true;
  await openApp();
  files.toPick = JSON.stringify(exportOf(sample({ days: '333' }), Date.parse(NOW)));
  await tap('restore');
  expect((await storedRecords()).checkIns).toHaveLength(3);
});

describe('the sheet closes and keeps its note', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');

  test.each([
    ['Android’s Back', () => act(() => expect(listen.mock.lastCall[1]()).toBe(true))],
    ['VoiceOver’s escape', () => fireEvent(screen.getByText('Save'), 'accessibilityEscape')],
  ])('on %s', async (_way, leave) => {
    await openApp({ records: sample({ days: '3' }) });
    await tap('done');
    await type('note-input', 'On the train');
    leave();
    await wait();
    expect(screen.queryByTestId('sheet')).toBeNull();
    expect((await storedRecords()).checkIns.at(-1).note).toBe('On the train');
  });
});
