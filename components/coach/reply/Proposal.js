import { StyleSheet, View } from 'react-native';
import { useProposal } from '../../../hooks/coach/useProposal';
import { space } from '../../../src/design/metrics';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Outcome } from './Outcome';

const TITLES = { shrink: 'Smaller minimum', expand: 'Larger minimum' };
const LAPSES = {
  applied: 'Applied',
  declined: 'You said not now',
  outdated: 'No longer on offer',
  replaced: 'No longer on offer: there is a newer suggestion',
  health: 'No longer on offer: your health comes first',
  'hard-day': 'No longer on offer: it has felt hard since',
};

/** A reply's offer to resize the minimum, and afterwards what came of it. */
export function Proposal({ reply, habitId, applyTestID = 'apply-proposal' }) {
  const { from, to, lapse, wasChangedByUser, apply, decline } = useProposal(reply, habitId);
  const cause = lapse === 'outdated' && wasChangedByUser ? ': you made your own change' : '';
  return (
    <View testID="proposal" style={styles.proposal}>
      <Text variant="overline" tone="muted">
        {TITLES[reply.proposal.type]}
      </Text>
      <Text variant="input" tone="muted">
        {from && `${from} → `}
        <Text variant="section">{to ?? 'your own words'}</Text>
      </Text>
      {!lapse ? (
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
        <Outcome isDone={lapse === 'applied'} text={LAPSES[lapse] + cause} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  proposal: { gap: space.xs },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  answer: { flexGrow: 1, minWidth: '45%' },
});
