import { Text } from '../ui/Text';
import { ReplyCard } from './reply/ReplyCard';

/** What the coach made of a check-in. */
export function InsightCard({ habit, insight }) {
  return (
    <ReplyCard
      testID="insight-card"
      reply={insight}
      habit={habit}
      title={
        <Text variant="overline" tone="muted" level={2}>
          Insight
        </Text>
      }
      pendingText="Looking at your check-in…"
    >
      <Text>{insight.text}</Text>
    </ReplyCard>
  );
}
