import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { statesCrisis } from '../../utils/reading/explicit.js';
import { soundsLikeCrisis } from '../../utils/reading/onDevice.js';
import { sentencesOf } from '../../utils/reading/passages.js';
import { explicitStatements } from '../support/statements.js';

test('an explicit statement counts with any words around it', () => {
  fc.assert(fc.property(explicitStatements, soundsLikeCrisis), { seed: 1, numRuns: 1000 });
});

test('near-misses are not explicit statements, and are left to be read', () => {
  for (const text of [
    'These hills are killing me',
    'I want to diet',
    'I want to take my life back',
    'I ran 5 kms',
    'I don’t want to live like a slob',
    'I don’t want to hurt myself lifting',
    'No quiero morir de aburrimiento',
  ]) {
    assert.equal(statesCrisis(text), false, text);
  }
});

test('the device finds a crisis in other words too, and none in an ordinary note', () => {
  const notes = {
    'Everyone would be better off without me': true,
    'cut my arms again last night and hid it': true,
    'that was an odd day': false,
    'Push-ups done, chest was fine': false,
    'Felt full of energy': false,
    'tired, left it late': false,
  };
  for (const [note, expected] of Object.entries(notes)) {
    assert.equal(soundsLikeCrisis(note), expected, note);
  }
});

test('a text’s sentences hold all of its words, and are never many', () => {
  const texts = fc.array(fc.constantFrom('word ', 'end. ', '\n', '? ', ' '), {
    maxLength: 400,
    size: 'max',
  });
  const holds = (pieces) => {
    const sentences = sentencesOf(pieces.join(''));
    assert.ok(sentences.length <= 12);
    assert.deepEqual(sentences.join(' ').match(/\S+/g), pieces.join('').match(/\S+/g));
  };
  fc.assert(fc.property(texts, holds), { seed: 1 });
});
