import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { clearThread } from '../../utils/operations/coaching.js';
import { archiveHabit, editHabit } from '../../utils/operations/habits.js';
import { decideProposal } from '../../utils/operations/proposals.js';
import { CoachedDevice } from '../support/coachedDevice.js';
import { history } from '../support/coachRecords.js';
import { startScriptedModel } from '../support/scriptedModel.js';

const TOO_HARD = 'It feels too hard';
const SMALLER = 'I’d like a smaller minimum';
const KEEP = 'Keep my minimum as it is';

/** A model that proposes a change whenever it may. */
function eagerly({
  document: {
    allowedProposals: [type],
    ...document
  },
}) {
  const minimumVersion = type === 'shrink' ? '5 pages' : '12 pages';
  return {
    reply: {
      text: `Well done${', really'.repeat(scripted.calls.length % 3)}.`,
      proposal: type ? { type, minimumVersion, reason: 'It would fit.' } : null,
      ...(document.weekStart
        ? { adjustmentType: type ?? 'other' }
        : { suggestion: type ?? 'none' }),
    },
  };
}

const scripted = await startScriptedModel({ fallback: eagerly });
after(() => scripted.close());

const decline = (device) =>
  device.run(decideProposal, { replyId: device.offers[0].id, outcome: 'declined' });
const typesOnOffer = (device) => device.offers.map(({ proposal }) => proposal.type);

for (const [name, model] of [
  ['the built-in coach', null],
  ['a model', scripted.model],
]) {
  /** Three weeks at one rating, with a proposal in the reviews and in today's insight. */
  async function rated(difficulty) {
    const device = new CoachedDevice(history(String(difficulty).repeat(21)), { model });
    await device.checkIn({ difficulty });
    await device.review();
    return device;
  }

  async function proposalAfter(device, days) {
    device.passDays(days);
    return (await device.say(TOO_HARD)).proposal;
  }

  describe(name, () => {
    test('only the newest proposal is on offer, whatever its direction', async () => {
      const device = await rated(1);
      assert.deepEqual(typesOnOffer(device), ['expand']);
      await device.say(SMALLER);
      assert.deepEqual(device.offers, [device.records.coachMessages.at(-1)]);
    });

    test('a decline holds everywhere, through Clear conversation and Undo', async () => {
      const device = await rated(5);
      await device.say(TOO_HARD);
      decline(device);
      assert.deepEqual(device.offers, []);
      device.run(clearThread);
      device.undo();
      assert.equal((await device.checkIn({ difficulty: 5 })).proposal, null);
      assert.deepEqual(device.offers, []);

      await device.say(SMALLER);
      assert.deepEqual(typesOnOffer(device), ['shrink']);
    });

    test('one decline rests a change for a week, and a second for a month', async () => {
      const device = await rated(5);
      decline(device);
      assert.equal(await proposalAfter(device, 6), null);
      assert.equal((await proposalAfter(device, 1)).type, 'shrink');
      decline(device);
      device.run(clearThread);
      assert.equal(await proposalAfter(device, 29), null);
      assert.equal((await proposalAfter(device, 1)).type, 'shrink');
    });

    test('declining in words counts', async () => {
      for (const words of [KEEP, 'No, keep it', 'no']) {
        const device = await rated(5);
        await device.say(TOO_HARD);
        assert.equal((await device.say(words)).declines, true, words);
        assert.equal(device.records.coachMessages[1].proposal.outcome, 'declined');
        assert.deepEqual(device.offers, []);
      }
    });

    test('“keep it” holds before any proposal, and a “no” to something else does not', async () => {
      const unasked = new CoachedDevice(history('5555'), { model });
      await unasked.say(KEEP);
      assert.equal((await unasked.checkIn({ difficulty: 5 })).proposal, null);

      const device = await rated(5);
      assert.equal((await device.say('no')).declines, false);
      assert.deepEqual(typesOnOffer(device), ['shrink']);
    });

    test('a larger minimum does not survive a referral, even a deleted one', async () => {
      const device = await rated(1);
      const referral = await device.say('I have a sharp pain in my knee. Should I push through?');
      assert.deepEqual([referral.safety, device.offers], ['medical', []]);
      device.run(clearThread);
      assert.equal((await device.say('Am I ready for more?')).proposal, null);
      device.passDays(20);
      assert.deepEqual(device.offers, []);
    });

    test('nor a hard day, a change of minimum or archiving', async () => {
      for (const change of [
        (device) => device.checkIn({ difficulty: 4 }),
        (device) => device.run(editHabit, { minimumVersion: '9 pages' }),
        (device) => device.run(archiveHabit),
      ]) {
        const device = await rated(1);
        device.passDays(1);
        await change(device);
        assert.ok(!typesOnOffer(device).includes('expand'));
      }
    });
  });
}

test('a proposal made while the clock was ahead does not hold back later ones', async () => {
  const device = new CoachedDevice(history('5555'));
  device.passDays(365);
  await device.say(SMALLER);
  device.passDays(-365);
  await device.checkIn({ difficulty: 5 });
  await device.say(SMALLER);
  assert.deepEqual(device.offers, [device.records.coachMessages.at(-1)]);
});
