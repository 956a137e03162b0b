// For messages that passed the safety screen, yet may be about more than a habit.
import { alongWith, anyOf } from '../../../../utils/coach/safety/matching.js';

export const PERSONAL =
  'i, im, ive, id, me, my, myself, feel*, felt, everything, nothing, life, nobody, everyone';

const LOW = `
  sad*, unhappy, miserable, low, down<end>, empty, numb, hollow, flat, bleak, dark*, hopeless, worthless, despair*
  cry*, cried, tears, lonely, alone, unloved, unwanted, invisible, nobody, scared, afraid, frightened, panic*
  trapped, sinking, drowning, falling apart, breaking, broken, lost<end>, a mess, rock bottom, not (ok|okay|myself|coping)
  cant (cope|go on|take|bear|stop), (dont|stopped) car(e|ing), given up, no point, hate my*
`;
const UNWELL = `
  unwell, poorly, weak, sore, stiff, body, health, hospital, doctors?, weight, appetite, not (well|right|great|good)
  (feel*|felt) ~2 (ill|off|odd|weird|strange|funny|awful|terrible|horrible|rough|wrong|bad)
`;

export const SOUNDS_LOW_OR_UNWELL = alongWith(anyOf(LOW, UNWELL), PERSONAL);

/** Stronger than frustration with a habit, so worth a word even when the topic is clear. */
export const SOUNDS_VERY_LOW = `
  worthless, hate (myself|my life), waste of space, despair*, miserable, unloved, cant cope, falling apart
  cry*, cried, in tears, so (lonely|alone), (feel*|felt|been) ~1 (down|low|sad|empty|numb|hopeless)
  grief, griev*, passed away
`;
