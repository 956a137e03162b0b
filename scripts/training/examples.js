import { readdirSync, readFileSync } from 'node:fs';
import { join, parse, sep } from 'node:path';
import { ROOT } from '../lib/project.js';

const FOLDER = join(ROOT, 'server/coach/reader/examples');

/** In a request, square brackets mark the plan or the name that it gives. */
const withPhrase = (line) => ({
  text: line.replace(/[[\]]/g, ''),
  phrase: line.includes('[') ? { start: line.indexOf('['), end: line.indexOf(']') - 1 } : null,
});

/**
 * Every example as `{set, group, name, text}`. For a line of messages/gaps/spiral.txt, those are
 * "messages", "gaps" and "spiral". Only messages have groups.
 */
export function readExamples() {
  return readdirSync(FOLDER, { recursive: true })
    .filter((file) => file.endsWith('.txt'))
    .sort()
    .flatMap((file) => {
      const { dir, name } = parse(file);
      const [set, group] = dir.split(sep);
      return readFileSync(join(FOLDER, file), 'utf8')
        .split('\n')
        .map((line) => line.trim())
        .filter((line) => line && !line.startsWith('# '))
        .map((line) => ({
          set,
          group,
          name,
          ...(set === 'requests' ? withPhrase(line) : { text: line }),
        }));
    });
}
