import { StyleSheet, View } from 'react-native';
import { useProposal } from '../../../hooks/coach/useProposal';
import { space } from '../../../src/design/metrics';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const TITLES = { shrink: 'Smaller minimum', expand: 'Larger minimum' };
const OUTCOMES = { applied: 'Applied', declined: 'You said not now' };

/** A reply's offer to resize the minimum, and afterwards what came of it. */
export function Proposal({ reply, habitId, isLatest = true, applyTestID = 'apply-proposal' }) {
  const { type, outcome } = reply.proposal;
  const { from, to, isOpen, wasChangedByUser, apply, decline } = useProposal(reply, habitId);
  const lapse = `No longer on offer${wasChangedByUser ? ': you made your own change' : ''}`;
  const closing = isOpen ? 'A newer suggestion follows' : lapse;
  return (
    <View testID="proposal" style={styles.proposal}>
      <Text variant="overline" tone="muted">
        {TITLES[type]}
      </Text>
      <Text variant="input" tone="muted">
        {from && `${from} → `}
        <Text variant="section">{to ?? 'your own words'}</Text>
      </Text>
      {isOpen && isLatest ? (
        <View style={styles.answers}>
          <Button testID={applyTestID} label="Apply" onPress={apply} style={styles.answer} />
          <Button
            testID="decline-proposal"
            kind="outline"
            label="Not now"
            onPress={decline}
            style={styles.answer}
          />
        </View>
      ) : (
        <View style={styles.outcome}>
          {outcome === 'applied' && <Icon name="check" size={16} weight={2.2} />}
          <Text variant="small" tone="muted" style={styles.words}>
            {OUTCOMES[outcome] ?? closing}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  proposal: { gap: space.xs },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  answer: { flexGrow: 1, minWidth: '45%' },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
