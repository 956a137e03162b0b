import { DEFINITIONS } from '../records/definitions/index.js';

/** What a habit is given when its check-ins outlive its own record. */
export const STAND_IN = { name: 'Recovered habit', minimumVersion: 'The smallest version' };

/** The kinds whose noun would mean little to the user. */
const WORDS = {
  habits: `a habit’s name and settings (its days are kept as “${STAND_IN.name}”)`,
  habitVersions: 'earlier versions of your minimum',
  requests: 'what was waiting for the coach (it will offer Retry)',
  deletions: 'a waiting request to delete coach history from the server',
  accounts: 'your sign-in',
  preferences: 'drafts and dismissed offers',
};

function lossOf(kind, left) {
  const plural = `${DEFINITIONS[kind].noun.replace(/^an? /, '')}s`;
  return WORDS[kind] ?? `${left.length > 0 ? 'some' : 'all'} ${plural}`;
}

/** What is lost of each of these kinds, in words, given the records that are `left`. */
export const lossesIn = (kinds, left) => kinds.map((kind) => lossOf(kind, left[kind]));
