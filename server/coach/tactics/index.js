import { DISRUPTION_TACTICS } from './disruptions.js';
import { LASTING_TACTICS } from './lasting.js';
import { STARTING_TACTICS } from './starting.js';

/** Each has one next step as its `text`, `why` that step helps, and `how` to go about it. A `cue` can be saved as the user's plan. */
const TACTICS = [...STARTING_TACTICS, ...DISRUPTION_TACTICS, ...LASTING_TACTICS];

export const tacticById = (id) => TACTICS.find((tactic) => tactic.id === id);
