import { router } from 'expo-router';
import { useRecords } from '../../context/records';
import { lapseOf } from '../../utils/coach/offer';
import { decideProposal } from '../../utils/operations/proposals';
import { versionsOf } from '../../utils/records/select';
import { useRun } from '../shell/useRun';

/** The proposal on a message, insight or review, and the two answers to it. */
export function useProposal(reply, habitId) {
  const { id: replyId, proposal } = reply;
  const run = useRun();
  const versions = useRecords((records) => versionsOf(records, habitId));
  const index = versions.findLastIndex(({ id }) => id === proposal.versionId);
  const next = index >= 0 ? versions[index + 1] : undefined;
  // The user may have reworded it in the editor, so what was saved is what is shown.
  const saved = proposal.outcome === 'applied' ? next : undefined;

  return {
    from: versions[index]?.minimumVersion,
    to: (saved ?? proposal).minimumVersion,
    lapse: useRecords((records) => lapseOf(reply, records, habitId, Date.now())),
    wasChangedByUser: next?.source === 'user',
    apply: () => router.navigate({ pathname: '/habit/edit', params: { replyId } }),
    decline: () => run(decideProposal, { replyId, outcome: 'declined' }),
  };
}
