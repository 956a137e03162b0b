import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysFrom } from '../../utils/days/arithmetic.js';
import { removeCheckIn } from '../../utils/operations/removal.js';
import { SKIPPED_DAYS } from '../../utils/records/definitions/preferences.js';
import { preferenceOf } from '../../utils/records/select.js';
import { Timeline } from '../support/timeline.js';

const LOS_ANGELES = 'America/Los_Angeles';
const NEW_YORK = 'America/New_York';

const landedInNewYork = () =>
  new Timeline('2027-01-09T09:00Z', 'Europe/London')
    .doneOn(daysFrom('2027-01-09', 3))
    .at('2027-01-12T20:00-05:00');

const doneOnTuesdayInTokyo = () => new Timeline('2027-01-12T08:00+09:00', 'Asia/Tokyo').done();

test('after a flight west, the evening’s Done is that day’s', () => {
  const trip = landedInNewYork().switchTo(NEW_YORK).done();
  assert.deepEqual([trip.daysDone.at(-1), trip.streaks], ['2027-01-12', [4, 4]]);
});

test('a minimum that was changed before the switch holds no day back', () => {
  const trip = landedInNewYork().resize('2 pages').switchTo(NEW_YORK).done();
  const { checkIns, habitVersions } = trip.at('2027-01-13T12:00-05:00').counted;
  assert.deepEqual(trip.streaks, [4, 4]);
  assert.equal(checkIns.at(-1).versionId, habitVersions[1].id);
  assert.equal(habitVersions[1].localDate, '2027-01-12');
});

test('a stored switch that holds today on a day with no check-in lets it go', () => {
  const { stored, time } = landedInNewYork();
  const habits = [{ ...stored.habits[0], timezone: NEW_YORK, zoneSwitchDate: '2027-01-13' }];
  assert.deepEqual(new Timeline(time, NEW_YORK, { ...stored, habits }).done().streaks, [4, 4]);
});

test('a Tuesday that was done in Tokyo is done in Los Angeles', () => {
  const trip = doneOnTuesdayInTokyo().at('2027-01-12T10:00-08:00').switchTo(LOS_ANGELES).done();
  assert.deepEqual([trip.today, trip.daysDone], ['2027-01-12', ['2027-01-12']]);
});

test('today stays on the day that is done through a second switch, and until it is undone', () => {
  const trip = doneOnTuesdayInTokyo().switchTo(LOS_ANGELES).switchTo('Pacific/Honolulu');
  assert.equal(trip.today, '2027-01-12');
  trip.run(removeCheckIn, { checkInId: trip.stored.checkIns[0].id }).done();
  assert.deepEqual(trip.daysDone, ['2027-01-11']);
  assert.equal(trip.at('2027-01-20T12:00Z').habit.startDate, '2027-01-11');
});

test('a flight east notes the day that it skips, and counting that keeps the streak', () => {
  const trip = new Timeline('2027-01-11T19:00-08:00', LOS_ANGELES).done();
  trip.at('2027-01-13T09:00+11:00').switchTo('Australia/Sydney');
  assert.deepEqual(preferenceOf(trip.stored, SKIPPED_DAYS), ['2027-01-12']);
  assert.deepEqual(trip.done('2027-01-12').streaks, [2, 2]);
});

test('the widest switch skips two days, and the way back holds for two', () => {
  const trip = new Timeline('2027-01-11T23:30-11:00', 'Pacific/Pago_Pago');
  trip.switchTo('Pacific/Kiritimati');
  assert.deepEqual(preferenceOf(trip.stored, SKIPPED_DAYS), ['2027-01-11', '2027-01-12']);
  assert.equal(trip.done().switchTo('Pacific/Pago_Pago').today, '2027-01-13');
});
