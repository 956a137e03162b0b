// A friction is a topic that made a day harder.
import { TOPICS } from './topics/index.js';

const topicsOf = (ids = []) => ids.map((id) => TOPICS[id]);

/** Turns the reading of some check-ins into a function from a note to its frictions. */
export const frictionsFrom = (reading) => (note) => topicsOf(reading.frictions.get(note));

/** The request's patterns, each with the `frictions` that its subject names. */
export async function readPatterns({ facts }, reader) {
  const patterns = facts.filter(({ id }) => id.startsWith('pattern-'));
  const readings = await reader.readNotes(patterns.map(({ data }) => String(data.subject)));
  return patterns.map((pattern, index) => ({
    ...pattern,
    frictions: pattern.data.kind === 'time' ? [] : topicsOf(readings[index].frictions),
  }));
}
