import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { inventedFigures } from '../../server/coach/checks/figures.js';
import { shamingPhrase } from '../../utils/coach/tone.js';
import { addDays } from '../../utils/days/arithmetic.js';
import { CoachedDevice } from '../support/coachedDevice.js';
import { history, latestInsightBody } from '../support/coachRecords.js';
import { startScriptedModel } from '../support/scriptedModel.js';
import { liveTwelveWeeks, PEOPLE } from '../support/twelveWeeks.js';

/** A model that does as it is told: it follows its lead, and cites a pattern that it tells. */
function obediently({ document: { lead, facts, newPatterns } }) {
  const told = facts.filter(({ id, sentence }) => newPatterns.includes(id) && lead === sentence);
  return { reply: { text: lead, adjustment: lead, evidence: told.map(({ id }) => id) } };
}

const scripted = await startScriptedModel({ fallback: obediently });
after(() => scripted.close());

const INVENTED_CUE = /: “(After|Before|When) |after (dinner|lunch|waking)/;

const commonest = (items) => Math.max(...items.map((a) => items.filter((b) => a === b).length));
const figuresIn = (text) => text.match(/\d+(?:\.\d)?/g) ?? [];

const [reader] = Object.values(PEOPLE);
const LIVES = [...Object.entries(PEOPLE), ['that reader, with a model', reader, scripted.model]];

for (const [name, person, model] of LIVES) {
  test(`twelve weeks of ${name}`, async () => {
    const { insights, weeklyReviews } = (await liveTwelveWeeks(person, { model })).records;
    const reviews = weeklyReviews.filter(({ adjustment }) => adjustment);
    const cards = [...insights, ...reviews];

    assert.ok(commonest(insights.map(({ said }) => said[0])) <= insights.length / 5);
    assert.ok(
      commonest(insights.map(({ text }) => text.replace(/\d/g, ''))) <= insights.length / 10,
    );

    const patterns = cards.flatMap(
      (card) => (card.text ?? card.patterns).match(/note says “.+?”/g) ?? [],
    );
    assert.equal(new Set(patterns).size, patterns.length);
    if (person === reader) assert.deepEqual(patterns, ['note says “tired”']);

    reviews.forEach(({ adjustment }, index) => {
      assert.ok(
        reviews.slice(index + 1, index + 4).every((next) => next.adjustment !== adjustment),
      );
    });
    assert.ok(reviews.some(({ adjustment }) => adjustment.startsWith('Change nothing')));

    for (const { text, patterns: summary, adjustment, evidence, proposal } of cards) {
      const words = text ?? `${summary} ${adjustment}`;
      const inChips = evidence.flatMap(({ label }) => figuresIn(label));
      assert.ok(!figuresIn(words).some((figure) => inChips.includes(figure)), words);
      assert.ok(!proposal || !words.includes(proposal.minimumVersion), words);
      assert.equal(shamingPhrase(words), null);
      if (person.plans?.[0]) assert.doesNotMatch(words, INVENTED_CUE);
    }
  });
}

describe('a pattern that was told', () => {
  const notes = Object.fromEntries([0, 3, 6, 9, 12, 15].map((day) => [day, 'noisy']));
  const body = latestInsightBody(history('511'.repeat(6), { notes }));
  const told = (gap) => ({ ...body, said: [`pattern:word:noisy:${gap}`] });

  test('is told again only when it has changed', async () => {
    const { coach } = new CoachedDevice();
    assert.doesNotMatch((await coach.insight(told(3.5))).text, /noisy/);
    const { text } = await coach.insight(told(2));
    assert.match(text, /harder on days when your note says “noisy”/);
    assert.deepEqual(inventedFigures(text, body), []);
  });

  test('is sent back to a model that tells it again', async () => {
    const { coach } = new CoachedDevice(null, { model: scripted.model });
    const again = { reply: { text: 'Noise makes it harder.', evidence: ['pattern-1'] } };
    scripted.script(again, again);
    await assert.rejects(coach.insight(told(4), { spendCall() {} }), { code: 'checks-repeat' });
  });
});

describe('days that are added later', () => {
  test('bring a review to a week that had too few', async () => {
    const device = new CoachedDevice(history('33.......'));
    await device.review();
    assert.equal(device.records.weeklyReviews[0].tooFewCheckIns, true);
    await device.checkIn({ localDate: '2027-01-02' });
    await device.checkIn({ localDate: '2027-01-03' });
    await device.review();
    assert.equal(device.records.weeklyReviews.length, 1);
    assert.match(device.records.weeklyReviews[0].patterns, /^You checked in on 4 of 7 days/);
    assert.equal(await device.review(), undefined);
  });

  test('are not called the first check-in, by either coach', async () => {
    const addFirstDay = (device) => device.checkIn({ localDate: addDays(device.today, -4) });
    const { text } = await addFirstDay(new CoachedDevice(history('.333')));
    assert.match(text, /^Saturday is on your record now/);

    const miscalled = { reply: { text: 'That is your first check-in.' } };
    scripted.script(miscalled, miscalled);
    const device = new CoachedDevice(history('.333'), { model: scripted.model });
    await assert.rejects(addFirstDay(device), { code: 'checks-figure' });
  });
});
