import assert from 'node:assert/strict';
import { createCoach } from '../../server/coach/index.js';
import { STATEMENT_VERSION } from '../../utils/account/access.js';
import { lapseOf } from '../../utils/coach/offer.js';
import { DAY_MS } from '../../utils/days/arithmetic.js';
import { storeAnswer } from '../../utils/operations/answers.js';
import { addCheckIn } from '../../utils/operations/checkIns.js';
import { sendMessage } from '../../utils/operations/coaching.js';
import { closeSheet, editInSheet } from '../../utils/operations/insights.js';
import { removeCheckIn } from '../../utils/operations/removal.js';
import { startTry } from '../../utils/operations/requests.js';
import { addDueReviews } from '../../utils/operations/reviews.js';
import { questionFor } from '../../utils/requests/questions.js';
import { faultInChange } from '../../utils/schemas/changes.js';
import { readReply } from '../../utils/schemas/requests.js';
import { HABIT_ID, NOW } from './coachRecords.js';
import { wordsReader } from './readers.js';
import { apply } from './records.js';

const premiumAccount = (entitlementCheckedAt) => ({
  id: 'ada',
  email: 'ada@example.org',
  session: 'open',
  entitlement: 'premium',
  entitlementCheckedAt,
  expiresAt: null,
  recipient: 'coach',
  agreedRecipient: 'coach',
  agreedStatement: STATEMENT_VERSION,
  askedAbout: [],
});

/** A premium user's records, changed by the app's operations and answered by the real pipeline. */
export class CoachedDevice {
  constructor(records, { model = null, reader = wordsReader, now = NOW } = {}) {
    Object.assign(this, { records, now, coach: createCoach({ model, reader }) });
  }

  /** The replies that show Apply. */
  get offers() {
    const { records, now } = this;
    return [...records.weeklyReviews, ...records.insights, ...records.coachMessages].filter(
      (reply) => reply.proposal && !lapseOf(reply, records, HABIT_ID, now),
    );
  }

  get today() {
    return new Date(this.now).toISOString().slice(0, 10);
  }

  passDays(days) {
    this.now += days * DAY_MS;
  }

  /** Each operation takes a second, and is checked as the store would check it. */
  run(operation, input) {
    this.now += 1000;
    const at = new Date(this.now).toISOString();
    const before = { ...this.records, accounts: [premiumAccount(at)] };
    this.records = apply(before, operation, { habitId: HABIT_ID, ...input }, at);
    assert.equal(faultInChange(before, this.records), null);
  }

  /** Sends what is queued, and resolves to the last reply as the backend sent it. */
  async sync() {
    let sent;
    for (const request of this.records.requests) {
      const { id, type } = request;
      const { body, basis } = questionFor(this.records, request, this.now);
      this.run(startTry, { id, basis });
      sent = await this.coach[type](body, { spendCall: async () => {} });
      this.run(storeAnswer, { id, reply: readReply(type, sent).reply });
    }
    return sent;
  }

  say(text) {
    this.run(sendMessage, { text });
    return this.sync();
  }

  checkIn({ localDate = this.today, ...details } = {}) {
    this.run(addCheckIn, { localDate });
    const checkInId = this.records.checkIns.find((each) => each.localDate === localDate).id;
    this.run(editInSheet, { checkInId, ...details });
    this.run(closeSheet, { checkInId });
    return this.sync();
  }

  undo() {
    this.run(removeCheckIn, { checkInId: this.records.checkIns.at(-1).id });
  }

  review() {
    this.run(addDueReviews);
    return this.sync();
  }
}
