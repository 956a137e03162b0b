// A kind of record is defined by:
//   noun             what one is called in a message to the user
//   shape(parts)     its schema, made from `utils/schemas/parts.js` and `storedReply(type)`
//   isExported       true for the user's own records, false for what stays on this device
//   isAlwaysListed   true when every store and file has had its list, so a missing one is damage.
//                    A new kind leaves this out, and is empty wherever it is not listed.
//   ownerOf(record)  optional: the `{ kind, id }` of the record that it is deleted with, or null
//   unique           optional: `keyOf(record)`, which no two records share unless it is null, and
//                    `clash(record)`, which says in words that two do
import { accounts } from './accounts.js';
import { checkIns } from './checkIns.js';
import { coachMessages } from './coachMessages.js';
import { deletions } from './deletions.js';
import { habitPlans } from './habitPlans.js';
import { habits } from './habits.js';
import { habitVersions } from './habitVersions.js';
import { insights } from './insights.js';
import { laterHabits } from './laterHabits.js';
import { preferences } from './preferences.js';
import { requests } from './requests.js';
import { weeklyReviews } from './weeklyReviews.js';

export const DEFINITIONS = {
  habits,
  habitVersions,
  checkIns,
  insights,
  coachMessages,
  weeklyReviews,
  laterHabits,
  habitPlans,
  requests,
  deletions,
  accounts,
  preferences,
};
