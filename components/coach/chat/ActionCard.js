import { StyleSheet } from 'react-native';
import { useAction } from '../../../hooks/coach/useAction';
import { shownTime } from '../../../platform/timeFormat';
import { space } from '../../../src/design/metrics';
import { formatDayInFull } from '../../../utils/days/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Outcome } from '../reply/Outcome';

const WORDS = {
  plan: { title: 'Your plan', button: 'Use this plan', done: 'Saved as your plan' },
  reminder: { title: 'Daily reminder', button: 'Set the reminder', done: 'Reminder set' },
  'check-in': { title: 'Check-in', button: 'Add this day', done: 'Added' },
  later: { title: 'Later', button: 'Save for later', done: 'Saved for later' },
  archive: { title: 'It stuck', button: 'Archive it' },
};

function subjectOf({ text, time, localDate, name }, habit, today) {
  if (time) return shownTime(time);
  return localDate ? formatDayInFull(localDate, today) : (text ?? name ?? habit.name);
}

/** What a reply offers to do, and afterwards what came of it. */
export function ActionCard({ message, habit }) {
  const { today, obstacle, take } = useAction(message, habit);
  const { title, button, done } = WORDS[message.action.type];
  const outcome = message.actionTakenAt ? done : obstacle;
  return (
    <Card testID="action" style={styles.card}>
      <Text variant="overline" tone="muted">
        {title}
      </Text>
      <Text variant="section">{subjectOf(message.action, habit, today)}</Text>
      {outcome ? (
        <Outcome isDone={Boolean(message.actionTakenAt)} text={outcome} />
      ) : (
        <Button testID="apply-action" label={button} onPress={take} style={styles.button} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs }, button: { marginTop: space.sm } });
