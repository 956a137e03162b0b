import * as days from '../answers/days.js';
import * as followUps from '../answers/followUps.js';
import * as lookUps from '../answers/lookUps.js';
import * as size from '../answers/size.js';
import * as smallTalk from '../answers/smallTalk.js';

export const RECORD_TOPICS = {
  streak: {
    choice: 'What’s my streak?',
    answer: lookUps.stating('streak', 'longest-streak', 'total', 'recent-days'),
  },
  'longest-streak': {
    choice: 'What’s my longest streak?',
    answer: lookUps.stating('longest-streak', 'streak', 'total', 'recent-days'),
  },
  total: { choice: 'How many days have I done?', answer: lookUps.total },
  'days-missed': { choice: 'How many days had no check-in?', answer: lookUps.daysOff },
  difficulty: { choice: 'How hard has it been?', answer: lookUps.difficulty },
  period: { choice: 'How has this week gone?', answer: days.howItWent },
  note: { choice: 'What did my last note say?', answer: days.readNote },
  minimum: { choice: 'What’s my minimum?', answer: lookUps.minimum },
  'best-time': { choice: 'When am I at my best?', answer: lookUps.bestTime },
  patterns: {
    choice: 'What makes it harder or easier?',
    answer: lookUps.whatMatters,
    readsNotes: true,
  },
  version: { choice: 'How is my new minimum going?', answer: lookUps.howVersionWent },
  overview: { choice: 'How am I doing?', answer: lookUps.overview },
  known: { choice: 'What do you know about me?', answer: lookUps.whatIsKnown },
};

export const SIZE_TOPICS = {
  shrink: { choice: 'I’d like a smaller minimum', answer: size.shrinkOnRequest, steps: ['shrink'] },
  expand: {
    choice: 'Am I ready for more?',
    answer: size.readyForMore,
    steps: ['optional-extra', 'small-step-up', 'variety'],
  },
  'too-hard': {
    choice: 'It feels too hard',
    answer: size.feelsHard,
    steps: ['first-step', 'prepare', 'shrink'],
  },
  'right-size': {
    choice: 'Is my minimum the right size?',
    answer: size.whatToChange,
    steps: ['shrink', 'small-step-up'],
  },
  keep: { choice: 'Keep my minimum as it is', answer: size.keepMinimum },
};

/** Those with no `choice` are never offered as a guess. */
export const TALK_TOPICS = {
  yes: { answer: followUps.agree },
  no: { answer: followUps.disagree },
  why: { answer: followUps.explain },
  'another-idea': { answer: followUps.anotherIdea },
  'how-exactly': { answer: followUps.spellOut },
  misread: { choice: 'Something else', answer: smallTalk.startOver },
  hello: { answer: smallTalk.greet },
  thanks: { answer: smallTalk.thank },
  'about-me': { answer: smallTalk.noteLife },
  'chit-chat': { answer: smallTalk.chat },
  'off-topic': { answer: smallTalk.offTopic },
  'other-language': { answer: smallTalk.englishOnly },
};
