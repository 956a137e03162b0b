import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readExamples } from '../../scripts/training/examples.js';
import { trainingDigest } from '../../scripts/training/sources.js';
import { LIFE } from '../../server/coach/builtIn/life.js';
import { TOPICS } from '../../server/coach/builtIn/topics/index.js';
import trained from '../../server/coach/reader/trained/sources.json' with { type: 'json' };
import { tacticById } from '../../server/coach/tactics/index.js';

const examples = readExamples();
const namesOf = (isWanted) => new Set(examples.filter(isWanted).map(({ name }) => name));
const topics = Object.values(TOPICS);

test('the trained numbers come from today’s examples and code', () => {
  assert.equal(trained.digest, trainingDigest(), 'They are stale: run `npm run train`.');
});

test('whatever the reader can find has an answer, and every answer has examples', () => {
  assert.deepEqual(
    namesOf(({ group }) => group && !['crisis', 'medical'].includes(group)),
    new Set(Object.keys(TOPICS)),
  );
  assert.deepEqual(
    namesOf(({ set }) => set === 'notes'),
    new Set(['none', ...topics.flatMap(({ id, tag }) => (tag ? id : []))]),
  );
  assert.deepEqual(
    namesOf(({ set }) => set === 'life'),
    new Set(['none', ...Object.keys(LIFE).flatMap((id) => [id, `not-${id}`])]),
  );
});

test('every step names a tactic', () => {
  const steps = [
    ...topics.flatMap((topic) => topic.steps),
    ...Object.values(LIFE).map(({ step }) => step),
  ];
  assert.deepEqual(
    steps.filter((id) => !tacticById(id)),
    [],
  );
});
