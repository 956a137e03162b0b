import { useRecords } from '../../context/records';
import { insightOf } from '../../utils/records/select';
import { Text } from '../ui/Text';
import { ReplyCard } from './reply/ReplyCard';

/** What the coach made of a check-in. Nothing, when none was asked for. */
export function InsightCard({ habit, checkIn }) {
  const insight = useRecords((records) => insightOf(records, checkIn.id));
  if (!insight) return null;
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
