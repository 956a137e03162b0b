import { FlatList, StyleSheet, View } from 'react-native';
import { useReviews } from '../../hooks/coach/useReviews';
import { space } from '../../src/design/metrics';
import { CHECK_INS_FOR_A_REVIEW } from '../../utils/coach/reviewWeeks';
import { addDays } from '../../utils/days/arithmetic';
import { formatDayRange } from '../../utils/days/format';
import { Prompt } from '../ui/Prompt';
import { Text } from '../ui/Text';
import { ReplyCard } from './reply/ReplyCard';

const FIRST_ROWS = 4;
const NEEDS = `A review needs ${CHECK_INS_FOR_A_REVIEW} check-ins in its week.`;

export function Reviews({ habit }) {
  const { today, reviews } = useReviews(habit);
  return (
    <FlatList
      tabIndex={0}
      data={reviews}
      renderItem={({ item }) => <Review review={item} habit={habit} today={today} />}
      initialNumToRender={FIRST_ROWS}
      windowSize={5}
      ListEmptyComponent={
        <Prompt
          title="No reviews yet"
          message={`Once a week has ended, the coach looks back on it and suggests one adjustment. ${NEEDS}`}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

function Review({ review, habit, today }) {
  return (
    <ReplyCard
      testID="review-row"
      reply={review}
      habit={habit}
      title={
        <Text variant="section" level={2}>
          {formatDayRange(review.weekStart, addDays(review.weekStart, 6), today)}
        </Text>
      }
      pendingText="Looking back on this week…"
      applyTestID="apply-adjustment"
    >
      <Findings review={review} />
    </ReplyCard>
  );
}

function Findings({ review: { tooFewCheckIns, safety, patterns, frictionPoints, adjustment } }) {
  if (tooFewCheckIns) return <Text tone="muted">{`Not enough data yet. ${NEEDS}`}</Text>;
  if (safety === 'crisis') return <Text>{adjustment}</Text>;
  return (
    <>
      <Part title="Patterns" lines={[patterns]} />
      <Part title="Friction points" lines={frictionPoints} />
      <Part testID="adjustment" title="One adjustment" lines={[adjustment]} />
    </>
  );
}

function Part({ title, lines, testID }) {
  if (lines.length === 0) return null;
  return (
    <View testID={testID} style={styles.part}>
      <Text variant="overline" tone="muted" level={3}>
        {title}
      </Text>
      {lines.map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.xl, paddingTop: space.xs },
  part: { gap: space.xs, marginVertical: space.xs },
});
