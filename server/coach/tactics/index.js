import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';

import { plainWording } from '../../../utils/coach/safety/wording.js';
import { DISRUPTION_TACTICS } from './disruptions.js';
import { LASTING_TACTICS } from './lasting.js';
import { STARTING_TACTICS } from './starting.js';

/** Each has search `keywords`, one next step as its `text`, and `why` that step helps. */
export const TACTICS = [...STARTING_TACTICS, ...DISRUPTION_TACTICS, ...LASTING_TACTICS];

const STOP_WORDS = new Set(
  `even off sit finish go goal year first word home
  others watch watched watching bad work works fine right hours minutes thing things time
  a about all already am an and any are as night morning enough gap at be been before but by can cant could day days did do
  does dont for from get give go good had has have how i if im in is it its ive just keep know let
  like make me minimum more my no not now of on one only or out put rather really set should so
  some something still take tell than that the then there they this to too try up use want was way
  we week what whats where which while who why will with would you your`.split(/\s+/),
);

const index = new MiniSearch({
  fields: ['keywords'],
  tokenize: (text) => plainWording(text).match(/[a-z]+/g) ?? [],
  processTerm: (term) => (STOP_WORDS.has(term) ? null : stemmer(term)),
  searchOptions: { fuzzy: (term) => (term.length > 6 ? 1 : false) },
});
index.addAll(TACTICS);

export function tacticById(id) {
  return TACTICS.find((tactic) => tactic.id === id);
}

/** The tactics that best fit a query, best first. Empty when no word of it is known. */
export function findTactics(query, limit = 3) {
  return index
    .search(query)
    .slice(0, limit)
    .map(({ id }) => {
      const { title, text } = tacticById(id);
      return { id, title, text };
    });
}
