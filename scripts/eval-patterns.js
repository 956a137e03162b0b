import { parseArgs } from 'node:util';
import { OperatorError } from '../server/errors.js';
import { simulatePatterns } from './lib/patternSimulation.js';
import { runCommand } from './lib/project.js';

const HISTORIES = 1000;
const TARGETS = { recall: 0.9, falseClaims: 0.05 };
const USAGE = 'Usage: npm run -s eval:patterns -- [--seed WHOLE_NUMBER]';

function readSeed() {
  const options = { seed: { type: 'string', default: '1' } };
  const { values, positionals } = parseArgs({ options, strict: false });
  const isOnlySeed = Object.keys(values).length === 1 && positionals.length === 0;
  if (!isOnlySeed || !/^-?\d{1,15}$/.test(values.seed)) throw new OperatorError(USAGE);
  return Number(values.seed);
}

const percent = (share) => `${(100 * share).toFixed(1)}%`;

await runCommand(() => {
  const seed = readSeed();
  const { time, word, none } = simulatePatterns({ seed, histories: HISTORIES });
  console.log(`Seed ${seed}, ${HISTORIES} eight-week histories of each kind`);
  console.log(`A time of day planted: found in ${percent(time)}`);
  console.log(`A word planted: found in ${percent(word)}`);
  console.log(`Nothing planted: a pattern claimed in ${percent(none)}`);

  const result = { recall: Math.min(time, word), falseClaims: none };
  console.log(JSON.stringify(result));
  if (result.recall < TARGETS.recall || result.falseClaims > TARGETS.falseClaims) {
    process.exitCode = 1;
  }
});
