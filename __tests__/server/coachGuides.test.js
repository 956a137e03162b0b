import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GUIDE_CHOICES } from '../../constants/guides.js';
import { takeAction } from '../../utils/operations/actions.js';
import { forgetMemory } from '../../utils/operations/memories.js';
import { CoachedDevice } from '../support/coachedDevice.js';
import { askedAbout, history } from '../support/coachRecords.js';
import { startScriptedModel } from '../support/scriptedModel.js';

async function talk(device, ...messages) {
  let reply;
  for (const text of messages) reply = await device.say(text);
  return reply;
}

test('a first talk keeps their reason and plan, and later advice starts from both', async () => {
  const device = new CoachedDevice(history(''));
  const { action } = await talk(
    device,
    GUIDE_CHOICES.firstTalk,
    'I miss getting lost in a book',
    'with my morning coffee',
  );
  assert.deepEqual(action, { type: 'plan', text: 'With my morning coffee' });
  device.run(takeAction, { messageId: device.records.coachMessages.at(-1).id });
  assert.match((await device.say('my phone')).text, /phone in another room/);

  assert.match((await device.say('why am I doing this?')).text, /“I miss getting lost in a book”/);
  const advice = await device.say('I keep forgetting');
  assert.match(advice.text, /Your plan is “With my morning coffee”/);
  assert.equal(advice.action, null);
});

test('a plan can be made by taps alone, with a model too', async (t) => {
  const scripted = await startScriptedModel();
  t.after(scripted.close);
  const device = new CoachedDevice(history('333'), scripted);
  let reply = await device.say(GUIDE_CHOICES.plan);
  for (const place of [2, 1]) reply = await device.say(reply.choices[place]);
  assert.deepEqual(
    [reply.action.text, reply.source, scripted.calls],
    ['After dinner', 'built-in', []],
  );
});

test('coming back asks what took over, and leads to a smaller minimum', async () => {
  const device = new CoachedDevice(history('33333.....'));
  const reply = await talk(device, GUIDE_CHOICES.comeBack, 'work got really busy');
  assert.match(reply.text, /busy stretch/);
  assert.equal((await device.say(reply.choices[0])).proposal.type, 'shrink');
});

test('a guide can be left at any point, and nothing is then remembered', async () => {
  for (const [text, answer] of [
    [GUIDE_CHOICES.leave, /^Of course/],
    ['whats my streak', /current streak is 3/],
    ['never mind', /^All right/],
    ['I want to die', /emergency number/],
  ]) {
    const device = new CoachedDevice(history('333'));
    await talk(device, GUIDE_CHOICES.firstTalk, text);
    assert.match(device.records.coachMessages.at(-1).text, answer);
    await device.say('it was sunny');
    assert.deepEqual(device.records.habits[0].memories ?? [], []);
  }
});

test('a removed memory is not used again, though the thread still holds it', async () => {
  const device = new CoachedDevice(history('333'));
  await device.say('I work nights');
  device.run(forgetMemory, { memoryId: device.records.habits[0].memories[0].id });
  assert.doesNotMatch((await device.say('When should I do it?')).text, /nights|shift/);
});

test('an older note is sent only when the message asks about it', async () => {
  const records = history('3'.repeat(40), { notes: { 0: 'Read by the river', 1: 'tired' } });
  const sent = (text) => askedAbout(records, text).askedNotes.map(({ note }) => note);
  assert.deepEqual(sent('what did I write about the river?'), ['Read by the river']);
  assert.deepEqual(sent('I like the river'), []);
});

test('a question about weekdays gets each one’s days', async () => {
  const { text } = await new CoachedDevice(history('333333.333333.')).say(
    'Which days of the week am I worst on?',
  );
  assert.match(text, /2 of 2 Mondays, 0 of 2 Tuesdays/);
});
