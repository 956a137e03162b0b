// Made-up people who use the coach every day. Each `day(index, chance, device)` gives that day's
// check-in, or nothing for a day off. `chance()` is a seeded number from 0 to 1. `plans` are by day.
import * as fc from 'fast-check';
import { setPlan } from '../../utils/operations/habitPlans.js';
import { editHabit } from '../../utils/operations/habits.js';
import { CoachedDevice } from './coachedDevice.js';
import { history } from './coachRecords.js';

const DAYS = 84;

const isWeekend = ({ now }) => [0, 6].includes(new Date(now).getUTCDay());

export const PEOPLE = {
  'a steady reader whose tired days are harder': {
    habit: { name: 'Read', minimumVersion: '10 pages' },
    day: (_, chance) =>
      chance() < 0.2
        ? { difficulty: 4, note: 'tired' }
        : { difficulty: chance() < 0.7 ? 2 : 3, note: chance() < 0.1 ? 'good chapter' : null },
  },
  'a runner who overcommits, and takes advice': {
    habit: { name: 'Run', minimumVersion: '30 minutes', fullVersion: '45 minutes' },
    takesAdvice: true,
    plans: { 0: 'After work', 40: 'Before breakfast.' },
    day(_, chance, device) {
      const isHeavy = parseInt(device.records.habits[0].minimumVersion) > 20;
      if (chance() < (isHeavy || isWeekend(device) ? 0.35 : 0.08)) return null;
      const note = ['raining', 'busy at work', 'slept badly'][Math.floor(chance() * 9)] ?? null;
      return { difficulty: (isHeavy ? 4 : 2) + (note ? 1 : 0), note };
    },
  },
  'a meditator who finds it easy and writes nothing': {
    habit: { name: 'Meditate', minimumVersion: '2 minutes', fullVersion: '10 minutes' },
    plans: { 4: 'After I pour my coffee' },
    day: (index, chance) => ({ difficulty: index < 10 ? 3 : 1 + Math.round(chance()) }),
  },
};

/** Resolves to the person's device after twelve weeks of insights and reviews. */
export async function liveTwelveWeeks({ habit, day, plans = {}, takesAdvice }, options) {
  const device = new CoachedDevice(history('', { habit }), options);
  const numbers = fc.sample(fc.noBias(fc.nat(999)), { seed: 12, numRuns: 3 * DAYS });
  const chance = () => numbers.pop() / 1000;
  for (let index = 0; index < DAYS; index += 1) {
    if (plans[index]) device.run(setPlan, { text: plans[index] });
    await device.review();
    const details = day(index, chance, device);
    if (details) await device.checkIn(details);
    const [offer] = device.offers;
    if (offer && takesAdvice && index > 9) {
      device.run(editHabit, { replyId: offer.id, minimumVersion: offer.proposal.minimumVersion });
    }
    device.passDays(1);
  }
  return device;
}
