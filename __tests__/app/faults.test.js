// A long seeded run of the real store and queue, with failing writes, restarts, a bad network,
// flights and a clock that jumps.
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { CallFailure } from '../../api/client';
import { StorageError } from '../../storage/errors';
import { contradictionsIn } from '../../utils/backup/consistency';
import { exportOf } from '../../utils/backup/exportFile';
import { readExport } from '../../utils/backup/readExport';
import { currentStreak } from '../../utils/checkIns/streaks';
import { addDays } from '../../utils/days/arithmetic';
import { todayFor } from '../../utils/days/habitDays';
import { dayAt } from '../../utils/days/zones';
import { COACH_REQUESTS } from '../../utils/requests';
import { isOpen } from '../../utils/requests/queue';
import { faultInChange } from '../../utils/schemas/changes';

import { addCheckIn } from '../../utils/operations/checkIns';
import { clearThread, sendMessage } from '../../utils/operations/coaching';
import {
  archiveHabit,
  createHabit,
  editHabit,
  switchToDeviceZone,
} from '../../utils/operations/habits';
import { closeSheet, editInSheet } from '../../utils/operations/insights';
import { Refusal } from '../../utils/operations/refusal';
import { removeCheckIn, removeHabit } from '../../utils/operations/removal';
import { retryRequest } from '../../utils/operations/retry';
import { recordsAsOf } from '../../utils/records/asOf';
import { NO_RECORDS } from '../../utils/records/kinds';
import { activeHabitOf, checkInsOf, versionsOf } from '../../utils/records/select';
import { resetScripts, scriptCoach } from '../support/fakeAdapter';
import { backend, callsTo, problem } from '../support/fakeBackend';
import { launch, pass } from '../support/headless';
import { device, setAppState } from '../support/phone/device';
import { allowWrites, disk, failWritesAfter } from '../support/phone/disk';
import { setOnline } from '../support/phone/network';
import { apply } from '../support/records';

const OPERATIONS = 10_000;
const SEED = Number(process.env.SEED ?? 1);
const USERS = ['ada', 'ben'].map((name) => ({ email: `${name}@example.org`, password: name }));
const TROUBLE = [
  ...[{ drop: 'before' }, { drop: 'after' }, { delayMs: 4000 }, { delayMs: 30_000 }],
  ...[{ data: '' }, { data: '{' }, { data: { refused: true } }, problem('coach_unavailable')],
];
const ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'UTC',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];
const HOUR_MS = 3_600_000;
const WRONG_BY_HOURS = [5, 24, 72, 24 * 15, 24 * 365].flatMap((hours) => [hours, -hours]);

const random = xoroshiro128plus(SEED);
const below = (limit) => uniformInt(random, 0, limit - 1);
const pick = (list) => list[below(list.length)];

let app;
let clockErrorHours = 0;

/** What the user was told is saved, kept apart from the store: `"habit key"` to its value. */
const confirmed = new Map();
const authors = new Map();

const habit = () => activeHabitOf(recordsAsOf(app.records(), Date.now()));
const keyOf = (habitId, ...parts) => [habitId, ...parts].join(' ');

function forget(prefix) {
  for (const key of confirmed.keys()) if (key.startsWith(prefix)) confirmed.delete(key);
}

/** Unlike `app.run`, this lets nothing else happen between a write and its confirmation. */
const run = (operation, input) => app.store.run(operation, { habitId: habit()?.id, ...input });

async function withCheckIn(act) {
  const checkIn = checkInsOf(app.records(), habit().id).at(-1 - below(3));
  if (checkIn) await act(checkIn.id, keyOf(checkIn.habitId, 'day', checkIn.localDate));
}

function resumeAfter(hours) {
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  setAppState('active');
}

const ACTIONS = {
  async checkIn() {
    const localDate = addDays(todayFor(habit(), Date.now()), -below(5));
    const key = keyOf(habit().id, 'day', localDate);
    await run(addCheckIn, { localDate });
    if (!confirmed.has(key)) confirmed.set(key, null);
  },
  note: (step) =>
    withCheckIn(async (checkInId, key) => {
      await run(editInSheet, { checkInId, difficulty: 1 + below(5), note: `Note ${step}` });
      confirmed.set(key, `Note ${step}`);
      if (below(4) > 0) await run(closeSheet, { checkInId });
    }),
  undo: () =>
    withCheckIn(async (checkInId, key) => {
      await run(removeCheckIn, { checkInId });
      confirmed.delete(key);
    }),
  async send(step) {
    const text = `Message ${step}.`;
    authors.set(text, app.userId());
    await run(sendMessage, { text });
    confirmed.set(keyOf(habit().id, 'message', text), null);
  },
  async retry() {
    const mine = app.records().requests.filter(({ userId }) => userId === app.userId());
    if (mine.length > 0) await run(retryRequest, { subjectId: pick(mine).subjectId });
  },
  async resize(step) {
    await run(editHabit, { minimumVersion: `${step} pages` });
    confirmed.set(keyOf(habit().id, 'minimum', `${step} pages`), null);
  },
  async clear() {
    await run(clearThread);
    forget(keyOf(habit().id, 'message'));
  },
  archive: () => run(archiveHabit),
  async remove() {
    const { id } = pick(app.records().habits);
    await run(removeHabit, { habitId: id });
    forget(id);
  },
  trouble: () => scriptCoach(pick(TROUBLE), pick(TROUBLE)),
  connection: () => setOnline(below(3) > 0),
  wait: () => pass(below(20_000)),
  resume: () => resumeAfter(below(30)),
  setClock() {
    const before = clockErrorHours;
    clockErrorHours = below(2) > 0 ? 0 : pick(WRONG_BY_HOURS);
    resumeAfter(clockErrorHours - before);
  },
  async fly() {
    device.zone = pick(ZONES);
    resumeAfter(below(12));
    if (below(4) > 0) await run(switchToDeviceZone);
  },
  signIn: () => app.api.signIn(pick(USERS)),
  revoke: () => backend.sessions.clear(),
  restart,
};

const WEIGHTS = {
  ...{ checkIn: 30, note: 26, undo: 6, send: 30, retry: 10, resize: 4, clear: 1, archive: 1 },
  ...{ remove: 2, trouble: 14, connection: 16, wait: 24, resume: 14, signIn: 10, revoke: 1 },
  ...{ restart: 6, setClock: 5, fly: 5 },
};
const DECK = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));

async function startHabit(step) {
  await run(createHabit, { name: 'Read', minimumVersion: `${step} pages` });
  confirmed.set(keyOf(habit().id, 'minimum', `${step} pages`), null);
}

/** The old process stops partway through whatever it was writing. */
async function restart() {
  failWritesAfter(below(3));
  await pass(below(5000));
  app.quit();
  await pass();
  allowWrites();
  app = await launch();
  expectSound(app.records());
  expectExportRestores(app.records());
}

function expectSound(records) {
  const { checkIns, coachMessages, habitVersions, requests } = records;
  const asked = coachMessages.filter(({ role }) => role === 'user');
  const stored = [
    ...checkIns.map((c) => `${keyOf(c.habitId, 'day', c.localDate)} ${c.note}`),
    ...asked.map((m) => `${keyOf(m.habitId, 'message', m.text)} null`),
    ...habitVersions.map((v) => `${keyOf(v.habitId, 'minimum', v.minimumVersion)} null`),
  ];
  expect(stored.sort()).toEqual([...confirmed].map(([key, value]) => `${key} ${value}`).sort());
  expect([...contradictionsIn(records)]).toEqual([]);

  const ids = (list, field = 'id') => list.map((record) => record[field]).sort();
  const answers = coachMessages.filter(({ role }) => role === 'coach');
  expect(ids(answers, 'replyTo')).toEqual(ids(asked.filter(({ status }) => status === 'sent')));
  expect(new Set(ids(records.insights, 'checkInId')).size).toBe(records.insights.length);
  const waiting = Object.values(COACH_REQUESTS).flatMap(({ subjectKind, waitingStatus }) =>
    records[subjectKind].filter(({ status }) => status === waitingStatus),
  );
  expect(ids(requests.filter(isOpen), 'subjectId')).toEqual(ids(waiting));
}

/** Tries Done on a copy of the records, so that the run also keeps its open days. */
function expectTodayCanBeDone() {
  const now = Date.now();
  const { id: habitId, timezone, minimumVersion } = habit();
  const today = todayFor(habit(), now);
  const done = apply(
    app.records(),
    addCheckIn,
    { habitId, localDate: today },
    new Date().toISOString(),
  );
  const checkIns = checkInsOf(recordsAsOf(done, now), habitId);
  const { localDate, versionId, backfilled } = checkIns.at(-1);
  expect([localDate, currentStreak(checkIns, today) > 0]).toEqual([today, true]);
  if (done === app.records()) return;

  const version = versionsOf(done, habitId).find(({ id }) => id === versionId);
  expect([today, version.minimumVersion, backfilled]).toEqual([
    dayAt(now, timezone),
    minimumVersion,
    false,
  ]);
}

function expectExportRestores(records) {
  const file = exportOf(records, Date.now());
  const restored = readExport(new TextEncoder().encode(JSON.stringify(file)));
  for (const { id } of records.habits) {
    expect(versionsOf(restored, id)).toEqual(versionsOf(records, id));
    expect(checkInsOf(restored, id)).toEqual(checkInsOf(records, id));
  }
  expect(restored.habits).toEqual(records.habits);
}

const isExpected = (error) => [Refusal, StorageError, CallFailure].some((E) => error instanceof E);

test(`${OPERATIONS} random operations lose no confirmed record and double none`, async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z') });
  app = await launch();
  for (const user of USERS) await app.subscribe(user);
  backend.users.forEach((user) => (user.granted = true));

  let failedWrites = 0;
  let stepsWithFutureCheckIns = 0;
  const failSometimes = () => {
    if (below(25) > 0) return;
    failedWrites += 1;
    throw new Error('I/O error');
  };
  for (let step = 1; step <= OPERATIONS; step++) {
    disk.beforeWrite = failSometimes;
    try {
      await (habit() ? ACTIONS[pick(DECK)] : startHabit)(step);
    } catch (error) {
      if (!isExpected(error)) throw error;
    }
    await pass();
    if (habit()) expectTodayCanBeDone();
    const { checkIns } = recordsAsOf(app.records(), Date.now());
    if (checkIns !== app.records().checkIns) stepsWithFutureCheckIns += 1;
  }

  // With a sound disk and network, everything that still waits gets through once its day has come.
  resumeAfter(2 * Math.max(...WRONG_BY_HOURS) - clockErrorHours);
  allowWrites();
  resetScripts();
  setOnline(true);
  for (const user of USERS) {
    await app.api.signIn(user);
    await pass(120_000);
  }
  await restart();
  app.quit();

  const records = app.records();
  expect([...records.requests.filter(isOpen), ...records.deletions]).toEqual([]);
  expect(faultInChange(NO_RECORDS, records)).toBeNull();
  const chats = callsTo('/coach/messages');
  expect(chats.filter(({ userId, body }) => userId && userId !== authors.get(body.text))).toEqual(
    [],
  );
  const habitIds = records.habits.map(({ id }) => id);
  expect([...backend.history.values()].filter((h) => !habitIds.includes(h.habitId))).toEqual([]);

  // The run proves something only if it met plenty of each thing.
  expect(failedWrites).toBeGreaterThan(500);
  expect(stepsWithFutureCheckIns).toBeGreaterThan(500);
  expect(chats.length).toBeGreaterThan(500);
  expect(callsTo('/insights').length).toBeGreaterThan(200);
  expect(callsTo('/reviews').length).toBeGreaterThan(10);
});
