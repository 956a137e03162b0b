import { DEFINITIONS } from '../records/definitions/index.js';
import { countOf } from '../text/words.js';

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

/** "about 60 check-ins", given how many records of the kind are `lost` and `kept`. */
export function describeLoss(kind, { lost, kept }) {
  const noun = DEFINITIONS[kind].noun.replace(/^an? /, '');
  return WORDS[kind] ?? (kept > 0 ? `about ${countOf(lost, noun)}` : `all ${noun}s`);
}
