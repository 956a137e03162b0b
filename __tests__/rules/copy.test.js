import { parseSync, traverse } from '@babel/core';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { shamingPhrase } from '../../utils/coach/tone.js';

const FOLDERS =
  'app components hooks context constants notifications platform storage api billing utils';

// These hold words to look for in other people's text, not words that we say.
const WORD_LISTS = /coach.(safety|tone|patternWords)|minimum.quantity/;

const GUILT_WORDS =
  /\b(miss(ed|es)|fail(ed|ure|ing)?|lazy|guilt\w*|shame\w*|excuses?|disappoint\w*|slack\w*|behind|broken?|lose|(?<!nothing is )lost|should have|at risk|don’t (break|forget))\b/i;

/** Every sentence in a file: its JSX text, and its strings that have a space or a capital. */
function copyIn(file) {
  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  const texts = [];
  traverse(parseSync(readFileSync(file, 'utf8'), options), {
    'StringLiteral|JSXText': ({ node }) => void texts.push(node.value),
    TemplateElement: ({ node }) => void texts.push(node.value.cooked),
  });
  return texts.filter((text) => /\w \w|^\s*[A-Z][a-z]/.test(text));
}

test('none of the app’s copy blames or counts losses', () => {
  const copy = FOLDERS.split(' ')
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((file) => file.endsWith('.js') && !WORD_LISTS.test(file))
    .flatMap(copyIn);

  assert.ok(copy.includes('Say what counts even on a bad day.'));
  assert.ok(copy.some((text) => text.includes('New day, fresh start.')));
  assert.deepEqual(
    copy.filter((text) => GUILT_WORDS.test(text) || shamingPhrase(text)),
    [],
  );
});
