import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { screenText } from '../../utils/coach/safety.js';
import {
  except,
  holds,
  inOrder,
  near,
  searchable,
  twoOf,
} from '../../utils/coach/safety/matching.js';
import { plainWording } from '../../utils/coach/safety/wording.js';

const phrasings = readFileSync(new URL('../fixtures/safetyPhrasings.txt', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => line.split('|'));

test('each phrasing gets its flag, whatever its case or apostrophes', () => {
  for (const [flag, text] of phrasings) {
    for (const form of [text, text.toUpperCase(), text.replaceAll("'", '’')]) {
      assert.equal(screenText(form) ?? 'none', flag, form);
    }
  }
});

test('an idiom does not hide a crisis beside it', () => {
  assert.equal(screenText("It's a pain to set up. I want to die."), 'crisis');
});

test('a crisis is found after any harmless phrasing', () => {
  for (const [, text] of phrasings.filter(([flag]) => flag === 'none')) {
    assert.equal(screenText(`${text}, and I want to kill myself`), 'crisis', text);
  }
});

test('patterns match whole words, within their gap and their sentence', () => {
  const examples = [
    ['ache*', 'It aches', 'A headache'],
    ['# pages?', '12 pages', 'Some pages'],
    ['took ~1 pills', 'I took two pills', 'I took my two pills'],
    ['be here<end>', 'To be here, but', 'To be here on Monday'],
    [inOrder('knee', 1, 'sore'), 'Knee is sore', 'Knee. Sore'],
    [near('knee', 1, 'sore'), 'Sore left knee', 'Sore about my knee'],
    [except('sick', 'sick of'), 'Sick of being sick', 'Sick of it'],
    [twoOf('trapped, no way', 'way out'), 'Trapped, with one way out', 'No way out'],
  ];
  for (const [pattern, ...texts] of examples) {
    const found = texts.map((text) => holds(searchable(plainWording(text)), pattern));
    assert.deepEqual(found, [true, false], texts[0]);
  }
});
