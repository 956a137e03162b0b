import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { screenText } from '../../utils/coach/safety.js';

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
