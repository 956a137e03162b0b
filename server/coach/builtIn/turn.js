import { isHard } from '../../../utils/checkIns/difficulty.js';
import { readCheckIns } from '../kinds/shared.js';
import { tacticById } from '../tactics/index.js';
import { frictionsFrom, readPatterns } from './frictions.js';
import { LIFE } from './life.js';
import { sizeAskedFor } from './proposing.js';
import { readRecord } from './record.js';
import { TOPICS } from './topics/index.js';

/** Ids come back from the device, and may be those of another release. */
const topicsNamed = (ids) => ids.filter((id) => Object.hasOwn(TOPICS, id)).map((id) => TOPICS[id]);

/** What the coach has said so far, from the notes that it left on its replies. */
function conversationOf(messages) {
  const replies = messages.filter(({ role }) => role === 'coach');
  const lastReply = replies.at(-1);
  const said = replies.flatMap((reply) => reply.said);
  const lastOnSize = replies.findLast(
    (reply) => reply.proposal || reply.said.some((mark) => mark.startsWith('keep.')),
  );
  return {
    said,
    lastReply,
    lastTactic: lastReply?.said.map(tacticById).findLast(Boolean),
    openProposal: lastReply?.proposal?.outcome ? null : lastReply?.proposal,
    earlierTopics: topicsNamed(replies.flatMap(({ topics }) => topics)),
    keepsMinimum: Boolean(lastOnSize && !lastOnSize.proposal),
  };
}

/** Everything that an answer can draw on: the record, the conversation and the message as read. */
export async function readTurn(body, reading, reader) {
  const topic = TOPICS[reading.topic];
  const hardDays = topic?.readsNotes
    ? body.checkIns.filter(({ difficulty }) => isHard(difficulty))
    : [];
  const record = readRecord(body);
  const life = (ids) => ids.map((id) => LIFE[id]);
  return {
    ...record,
    ...conversationOf(body.messages),
    patterns: await readPatterns(body, reader),
    frictionsIn: frictionsFrom(await readCheckIns(hardDays, reader)),
    plan: body.habit?.plan ?? null,
    topic,
    likelyTopics: topicsNamed(reading.likelyTopics),
    asked: reading.asked,
    isShort: reading.isShort,
    askedSize: body.habit && sizeAskedFor(body.text, body.habit),
    life: life(reading.life.holds),
    learned: life(reading.life.learned),
    dropped: reading.life.outdated,
  };
}
