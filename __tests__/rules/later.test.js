import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exportOf } from '../../utils/backup/exportFile.js';
import { readExport } from '../../utils/backup/readExport.js';
import { habitsListedIn } from '../../utils/later/severalHabits.js';
import { archiveHabit, createHabit, editHabit } from '../../utils/operations/habits.js';
import { removeFromLater, saveForLater } from '../../utils/operations/later.js';
import { removeEverything, removeHabit } from '../../utils/operations/removal.js';
import { Timeline } from '../support/timeline.js';

const waiting = (...names) =>
  names.reduce((life, name) => life.run(saveForLater, { name }), new Timeline('2027-01-06T09:00Z'));
const namesOf = ({ stored }) => stored.laterHabits.map(({ name }) => name);
const restored = (file) => readExport(new TextEncoder().encode(JSON.stringify(file)));

test('names are tidied, keep their order, outlive a habit and go with Delete all', () => {
  const life = waiting('  Learn \n Spanish ', 'Run', '<b>Knit</b>');
  life.run(removeFromLater, { name: 'Run' }).run(removeHabit);
  assert.deepEqual(namesOf(life), ['Learn Spanish', '<b>Knit</b>']);
  assert.deepEqual(namesOf(life.run(removeEverything)), []);
});

test('a blank, repeated or over-long name is refused in words', () => {
  for (const [name, words] of [
    [' \u200B', /Name the habit/],
    [undefined, /Name the habit/],
    [' CAFE\u0301  run', /“Café run” is already on your Later list/],
    ['read', /habit you’re on now/],
    ['x'.repeat(61), /60 characters/],
  ]) {
    assert.throws(() => waiting('Café run', name), words);
  }
});

test('a name leaves the list when it becomes the habit', () => {
  const life = waiting('Run', 'Knit', 'Swim').run(editHabit, { name: 'Knit' }).run(archiveHabit);
  life.run(createHabit, { name: 'run ', minimumVersion: '1 minute' });
  assert.deepEqual(namesOf(life), ['Swim']);
});

test('picking one habit from a list saves each of the others once', () => {
  const listedName = 'Run, knit and swim';
  const split = { listedName, others: ['Knit', 'Swim'] };
  const life = waiting('swim', listedName).run(archiveHabit);
  life.run(createHabit, { name: 'Run', minimumVersion: '1 minute', split });
  assert.deepEqual(namesOf(life), ['swim', 'Knit']);
});

test('a file may lack the list, but may not repeat a name', () => {
  const { laterHabits, ...file } = exportOf(waiting('Run').stored, 0);
  assert.deepEqual(restored(file).laterHabits, []);
  const twice = [...laterHabits, { id: 'again', name: 'RUN' }];
  assert.throws(() => restored({ ...file, laterHabits: twice }), /on its Later list twice/);
});

test('a name that lists several habits is split', () => {
  for (const [name, habits] of Object.entries({
    'Run, read and meditate': 'Run|Read|Meditate',
    'run,read, and meditate.': 'Run|Read|Meditate',
    'Yoga & journaling': 'Yoga|Journaling',
    'Walk 10,000 steps + drink water': 'Walk 10,000 steps|Drink water',
    'Call mum and dad; floss': 'Call mum and dad|Floss',
    'Origami, kanji, ukulele': 'Origami|Kanji|Ukulele',
    'gym/read/meditate': 'Gym|Read|Meditate',
    'Morning run and Bible reading': 'Morning run|Bible reading',
    'Gym and no sugar': 'Gym|No sugar',
    'Learn C++ and then go to bed early': 'Learn C++|Go to bed early',
  })) {
    assert.equal(habitsListedIn(name).join('|'), habits);
  }
});

test('one habit with a list or a manner in its name is left whole', () => {
  for (const name of [
    '',
    'Run and',
    'Run, run, run',
    'Eat fruit, veg and nuts',
    'Strength and conditioning',
    'Read, every day, slowly',
    'Go outside and walk',
    'Wake up and stretch',
    'Exercise (run, swim or cycle)',
    'Write, 20 minutes',
    'Rock & roll',
    'Read, Mon/Wed/Fri',
  ]) {
    assert.deepEqual(habitsListedIn(name), [], name);
  }
});

test('whatever is typed gives no habits, or at least two that are in the name', () => {
  const pieces = fc.constantFrom('run', 'Read', 'veg', '10', ' and ', ',', ';', ' & ', ' ', '(');
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (name) => {
      const habits = habitsListedIn(name);
      const squeezed = (text) => text.toLowerCase().replace(/[^a-z0-9]|and/g, '');
      assert.notEqual(habits.length, 1);
      assert.ok(habits.every((habit) => habit && squeezed(name).includes(squeezed(habit))));
    }),
    { seed: 13, numRuns: 2000 },
  );
});
