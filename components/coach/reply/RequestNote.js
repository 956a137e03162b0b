import { StyleSheet, View } from 'react-native';
import { FAILURE_MESSAGES } from '../../../constants/failures';
import { useAccess, useIsAnothers, useRequestState } from '../../../context/account';
import { useRun } from '../../../hooks/shell/useRun';
import { space } from '../../../src/design/metrics';
import { retryRequest } from '../../../utils/operations/retry';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';

const DELAYS = {
  offline: 'Waiting for a connection. Nothing is lost.',
  waiting: 'The coach can’t be reached just now. Trying again shortly.',
  stalled: 'This device couldn’t take the answer just now. Trying again shortly.',
  held: 'On hold until the account that asked is signed in, with premium.',
};

/** Why a request is taking longer, or `children` while it is on its way. */
export function PendingNote({ subjectId, children }) {
  const delay = DELAYS[useRequestState(subjectId)];
  if (!delay) return children;
  return (
    <Text testID="request-delayed" variant="small" tone="muted">
      {delay}
    </Text>
  );
}

/** Why a message, insight or review failed, with Retry for as long as its user can ask the coach. */
export function FailureNote({ record, habit }) {
  const run = useRun();
  const { mayAsk } = useAccess();
  const isAnothers = useIsAnothers(habit.id, record);
  const cause = FAILURE_MESSAGES.get(record.failure) ?? 'The coach did not answer.';
  return (
    <View testID="request-failed" style={styles.failure}>
      <Text variant="small" tone="muted" style={styles.words}>
        {isAnothers ? 'Not answered. It was asked from another account.' : cause}
      </Text>
      {mayAsk && !isAnothers && habit.status === 'active' && (
        <Chip
          testID="retry-request"
          label="Retry"
          onPress={() => run(retryRequest, { subjectId: record.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
});
