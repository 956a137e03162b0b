import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storedText, textProblem } from '../../utils/text/fields.js';
import { clip, lengthOf, limitEdit } from '../../utils/text/length.js';

const FAMILY = '👨‍👩‍👧';

test('a cut never falls inside an emoji, a flag or an accented letter', () => {
  assert.equal(clip('ab😀', 3), 'ab😀');
  assert.equal(clip(`ab${FAMILY}`, 5), 'ab');
  assert.equal(clip('ab🇳🇿', 3), 'ab');
  assert.equal(clip('abe\u0301', 3), 'ab');
});

test('typing or pasting into a full field pushes out nothing already there', () => {
  assert.equal(limitEdit('abcde', 'abXcde', 5), 'abcde');
  assert.equal(limitEdit('abe', 'abXYZe', 5), 'abXYe');
  assert.equal(limitEdit('abc', 'uvwxyz', 5), 'uvwxy');
});

test('any edit ends within the limit, as well-formed text', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 12 });
  const holds = (head, inserted, tail) => {
    const limit = lengthOf(head + tail) + 2;
    const result = limitEdit(head + tail, head + inserted + tail, limit);
    assert.ok(lengthOf(result) <= limit && result.isWellFormed());
  };
  fc.assert(fc.property(text, text, text, holds), { seed: 7 });
});

test('a name of spaces or invisible characters is blank', () => {
  for (const name of ['', ' \t\n', '\u200B', '\u00A0\u2060']) {
    assert.equal(textProblem('name', name), 'Give your habit a name.');
  }
  assert.equal(textProblem('name', '😀'.repeat(60)), null);
  assert.equal(textProblem('name', 'a'.repeat(61)), 'Keep this to 60 characters.');
});

test('a name is stored as one line and a note keeps its lines', () => {
  assert.equal(storedText('name', ' Read \n more '), 'Read more');
  assert.equal(storedText('note', ' One\n\nTwo '), 'One\n\nTwo');
  assert.equal(storedText('note', '  '), null);
});
