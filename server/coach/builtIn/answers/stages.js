// Answers that depend on how far the habit has come.
import { GUIDE_CHOICES } from '../../../../constants/guides.js';
import { HABIT_MEMORY_PREFIXES } from '../../../../constants/memories.js';
import { tacticById } from '../../tactics/index.js';
import { groundFor } from '../grounds.js';
import { askWhy } from '../guides.js';
import { lately, patternsThat, usualTime } from '../record.js';
import { marked, oneOf, quoted, stepOf } from '../wording.js';
import { advise, COMMON_OBSTACLES, stepsForRecord, unaskedShrink } from './advice.js';
import { readyForMore } from './size.js';

const DAYS_TO_STICK = 60;
export const TIMING_STEPS = ['same-slot', 'anchor', 'fallback-slot'];

const hasStuck = ({ phase, fact }) =>
  ['easy', 'steady'].includes(phase) && fact('total')?.data.daysDone >= DAYS_TO_STICK;

const reasonOf = ({ body }) =>
  body.memories
    .findLast((text) => text.startsWith(HABIT_MEMORY_PREFIXES.why))
    ?.slice(HABIT_MEMORY_PREFIXES.why.length);

export const begin = (turn) => ({
  ...advise(turn),
  replies: [reasonOf(turn) ? GUIDE_CHOICES.plan : GUIDE_CHOICES.firstTalk],
});

export const comeBack = (turn) => ({ ...advise(turn), replies: [GUIDE_CHOICES.comeBack] });

export function recallReason(turn) {
  const reason = reasonOf(turn);
  if (!reason) return { say: advise(turn).say, ...askWhy('reason') };
  return {
    say: [
      `In your own words, it was ${quoted(reason)}.`,
      groundFor(turn, ['total', 'longest', 'hardDay']),
    ],
  };
}

/** Advice that starts from their own reason, once they have given one. */
export function withTheirReason(turn) {
  const { say, steps, ...rest } = advise(turn);
  const reason = reasonOf(turn);
  if (!reason) return { say, steps, ...rest };
  const reminder =
    !turn.said.includes('reason') &&
    marked('reason', `You told me why you chose it: ${quoted(reason)}.`);
  return { ...rest, say: [...say, reminder], steps: steps.filter((id) => id !== 'your-reason') };
}

export const celebrate = (turn) => ({
  say: [
    oneOf(turn, 'win', [
      "Well done. That's good to hear, and it counts.",
      'Nice work. Days like that are how a habit becomes yours.',
      'That is great, and it was your doing.',
      'Good for you. Take a moment to enjoy it.',
    ]),
    groundFor(turn, ['streak', 'total', 'lately']),
  ],
});

export function whenToDoIt(turn) {
  const best = patternsThat(turn, 'helps').find(({ data }) => data.kind === 'time');
  if (best)
    return {
      say: [best, "I'd make that your usual time."],
      steps: ['follow-best-time', 'fallback-slot', 'reminder'],
    };
  const [own] = turn.life;
  if (own && !turn.said.includes('when.own')) {
    return {
      say: [
        marked('when.own', own.since),
        marked(own.step, stepOf(tacticById(own.step), turn.minimum)),
      ],
    };
  }
  return {
    say: [
      oneOf(turn, 'when', [
        'Your record shows no best time yet, so go for one that you can repeat. The cue matters more than the hour.',
        'Look for something that happens every day without fail, and go straight after it.',
        'Earlier leaves less room for the day to get in the way, but only if it suits you.',
      ]),
      !own && (usualTime(turn) ?? turn.fact('earlier-habit')),
    ],
    steps: turn.plan ? ['anchor', ...TIMING_STEPS] : TIMING_STEPS,
    replies: [GUIDE_CHOICES.plan],
  };
}

export function hasItStuck(turn) {
  const verdicts = hasStuck(turn)
    ? [
        'It may well have stuck.',
        'Your record looks like that of a settled habit.',
        'If skipping it would now feel odd, it has stuck.',
      ]
    : [
        "I'd give it longer: a habit usually needs two months or more of steady days to run by itself.",
        'Not quite yet, going by your record, though you know best how automatic it feels.',
        'It has stuck when you do it without deciding to, and that usually takes a couple of steady months.',
      ];
  const say = [oneOf(turn, 'am-i-done', verdicts), turn.fact('total')];
  if (!hasStuck(turn) && !turn.asked.isPossible('archive'))
    return { say, steps: ['how-long', 'ready-to-archive', 'one-habit'] };
  return {
    say: [...say, 'If you now do it without debating, archive it and start the next one.'],
    action: { type: 'archive' },
  };
}

export function whatNext(turn) {
  if (hasStuck(turn)) return hasItStuck(turn);
  if (turn.phase === 'easy' && !turn.keepsMinimum && !turn.lastReply?.proposal) {
    return readyForMore(turn);
  }
  return {
    say: [
      oneOf(turn, 'what-next', [
        'For now, keep going with this one. Once it runs by itself, archive it and start the next habit.',
        'Next is simply the next check-in. A larger minimum or another habit can wait until this feels easy.',
        'More of the same, which is dull advice and the kind that works.',
      ]),
      lately(turn),
    ],
    steps: stepsForRecord(turn),
  };
}

/** No cause was named, so the coach asks for one and guesses at no tactic. */
export function struggling(turn) {
  const proposal = unaskedShrink(turn);
  const opener = oneOf(turn, 'struggling', [
    "I'm sorry it has been hard going. Rough patches are part of it, and they usually have a cause that can be fixed.",
    'That sounds discouraging. It does not mean that you cannot do this.',
    'Thanks for saying so. We can make it easier.',
  ]);
  if (proposal) return { say: [opener, lately(turn)], proposal };
  return {
    say: [opener, patternsThat(turn, 'hurts')[0] ?? groundFor(turn, ['kept', 'small', 'cameBack'])],
    ask: 'What gets in the way most?',
    choices: COMMON_OBSTACLES,
  };
}

export function generalAdvice(turn) {
  const proposal = unaskedShrink(turn);
  const opener = oneOf(turn, 'advice', [
    'Here is one thing to try.',
    'Going by your record, this is where I would look next.',
    'One more idea for you.',
  ]);
  if (proposal) return { say: [opener, lately(turn)], proposal };
  return {
    say: [patternsThat(turn, 'hurts')[0] ?? groundFor(turn, ['lately', 'total']), opener],
    steps: stepsForRecord(turn),
    ask: 'Is anything in particular getting in the way of your habit?',
    choices: COMMON_OBSTACLES,
  };
}

export function aboutTheActivity(turn) {
  const minimum = turn.minimum ? quoted(turn.minimum) : 'your minimum';
  return {
    say: [
      oneOf(turn, 'activity', [
        `I only know about keeping a habit going, so for the activity itself a teacher or a good guide will serve you better. For the habit's sake, choose whatever makes ${minimum} easiest to start and most enjoyable to repeat.`,
        `That is beyond me: I know habits, not technique or kit. Someone experienced in it can tell you, and meanwhile any reasonable way of doing ${minimum} counts.`,
        `I can't advise on the craft itself. Look it up outside your habit's time, so that the research never replaces ${minimum}.`,
      ]),
    ],
  };
}
