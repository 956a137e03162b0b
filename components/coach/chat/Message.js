import { memo } from 'react';
import { View } from 'react-native';
import { useRequestState } from '../../../context/account';
import { themedStyles } from '../../../context/appearance';
import { useRecords } from '../../../context/records';
import { radius, space } from '../../../src/design/metrics';
import { addDays } from '../../../utils/days/arithmetic';
import { formatDayInFull } from '../../../utils/days/format';
import { dayAt } from '../../../utils/days/zones';
import { recordById } from '../../../utils/records/select';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { CrisisHelp } from '../CrisisHelp';
import { Byline } from '../reply/Byline';
import { Evidence } from '../reply/Evidence';
import { Proposal } from '../reply/Proposal';
import { FailureNote } from '../reply/RequestNote';
import { ActionCard } from './ActionCard';
import { ReplyText } from './ReplyText';

function nameOfDay(day, today) {
  if (day === today) return 'Today';
  return day === addDays(today, -1) ? 'Yesterday' : formatDayInFull(day, today);
}

/** One message of the thread, under its day's name if `previous` was on another. */
export const Message = memo(function Message({ message, previous, habit, today }) {
  const styles = useStyles();
  const dayOf = ({ createdAt }) => dayAt(Date.parse(createdAt), habit.timezone);
  const day = dayOf(message);
  return (
    <View style={styles.message}>
      {(!previous || dayOf(previous) !== day) && (
        <Text variant="caption" tone="muted" level={2} centered style={styles.day}>
          {nameOfDay(day, today)}
        </Text>
      )}
      {message.role === 'user' ? (
        <Question message={message} habit={habit} />
      ) : (
        <View testID="coach-reply" style={styles.reply}>
          <View style={styles.words}>
            <Byline source={message.source} />
            {Boolean(message.replyTo) && message.replyTo !== previous?.id && (
              <Quote messageId={message.replyTo} />
            )}
            <ReplyText text={message.text} />
          </View>
          <Evidence evidence={message.evidence} />
          {message.action && <ActionCard message={message} habit={habit} />}
          {message.proposal && (
            <Card>
              <Proposal reply={message} habitId={habit.id} />
            </Card>
          )}
        </View>
      )}
    </View>
  );
});

function Question({ message, habit }) {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <View testID="coach-message" role="group" aria-label="You" style={styles.bubble}>
        <Text selectable>{message.text}</Text>
      </View>
      {message.status === 'failed' && <FailureNote record={message} habit={habit} />}
      {['sending', 'failed'].includes(message.status) && <HelpMeanwhile message={message} />}
    </View>
  );
}

/** The backend reads better than the device, so the device speaks only if the message is not on its way. */
function HelpMeanwhile({ message }) {
  return useRequestState(message.id) !== 'running' && <CrisisHelp text={message.text} />;
}

/** A reply that waited, or was retried, does not follow its question, so it names it. */
function Quote({ messageId }) {
  const styles = useStyles();
  const text = useRecords((records) => recordById(records, 'coachMessages', messageId)?.text);
  if (!text) return null;
  return (
    <Text
      testID="quoted-message"
      variant="small"
      tone="muted"
      numberOfLines={1}
      style={styles.quote}
    >
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  message: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
  day: { marginTop: space.sm },
  question: { alignItems: 'flex-end', gap: space.sm },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.large,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.fill,
  },
  reply: { gap: space.md },
  words: { gap: space.xs },
  quote: { paddingLeft: space.sm, borderLeftWidth: 2, borderLeftColor: colors.outline },
}));
