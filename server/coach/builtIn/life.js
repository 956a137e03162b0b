// Lasting things that people say about their lives. They are remembered, and change the advice.

/**
 * By the name of their examples in ../reader/examples/life/. `step` replaces general advice on
 * timing, `since` says why, and `unfit` tactics are never offered.
 */
export const LIFE = {
  'night-shifts': {
    memory: 'Works night shifts',
    since: 'Since you work nights, go by your own day.',
    step: 'shift-anchor',
    unfit: ['not-mornings', 'weekend-cue'],
  },
  'changing-shifts': {
    memory: 'Works changing shifts',
    since: 'Since your shifts change, a set hour will not work.',
    step: 'shift-anchor',
    unfit: ['weekend-cue'],
  },
  children: {
    memory: 'Has kids at home',
    since: 'With children at home, quiet moments are hard to predict.',
    step: 'around-children',
  },
  carer: {
    memory: 'Cares for someone',
    since: 'Since you care for someone, your time is not all your own.',
    step: 'around-children',
  },
  'night-owl': {
    memory: 'Is not a morning person',
    since: 'You said that mornings are not your time.',
    step: 'not-mornings',
    unfit: ['earlier', 'busy-day'],
  },
  travels: {
    memory: 'Travels often',
    since: 'Since you travel often, the cue has to travel too.',
    step: 'travel',
  },
  commutes: {
    memory: 'Commutes by train or bus',
    since: 'You mentioned your commute.',
    step: 'waiting-time',
  },
  'home-worker': {
    memory: 'Works from home',
    since: 'Since you work from home, the day needs an edge.',
    step: 'after-work',
    unfit: ['before-sitting'],
  },
};

const GENERAL_TIMING = ['anchor', 'same-slot', 'earlier'];

/** Tactic ids as `{id, since}`, fitted to this person. `since` says what a choice rests on. */
export function fitToLife(ids, life) {
  const fits = (id) => life.every(({ unfit }) => !unfit?.includes(id));
  const personal = life.map(({ step, since }) => ({ id: step, since }));
  return ids
    .flatMap((id) => (GENERAL_TIMING.includes(id) ? [...personal, { id }] : [{ id }]))
    .filter(({ id }) => fits(id));
}
