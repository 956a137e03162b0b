import { View } from 'react-native';
import { themedStyles } from '../../../context/appearance';
import { space } from '../../../src/design/metrics';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { HelplineButton } from '../CrisisHelp';
import { Byline } from './Byline';
import { Evidence } from './Evidence';
import { Proposal } from './Proposal';
import { FailureNote, PendingNote } from './RequestNote';

/** An insight or a review in each of its states. `children` are its words once it is ready. */
export function ReplyCard({ reply, habit, title, pendingText, applyTestID, children, ...props }) {
  const styles = useStyles();
  const { id, status, source, safety, evidence, proposal } = reply;
  return (
    <Card aria-live="polite" style={styles.card} {...props}>
      <View style={styles.heading}>
        {title}
        {status === 'ready' && Boolean(source) && <Byline source={source} />}
      </View>
      {status === 'pending' && (
        <PendingNote subjectId={id}>
          <Text tone="muted">{pendingText}</Text>
        </PendingNote>
      )}
      {status === 'failed' && <FailureNote record={reply} habit={habit} />}
      {status === 'ready' && (
        <>
          {children}
          {safety === 'crisis' && <HelplineButton />}
          <Evidence evidence={evidence} />
          {proposal && (
            <View style={styles.proposal}>
              <Proposal reply={reply} habitId={habit.id} applyTestID={applyTestID} />
            </View>
          )}
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  proposal: {
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
