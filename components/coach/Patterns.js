import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccess } from '../../context/account';
import { useCoachReading } from '../../hooks/coach/useCoachReading';
import { space } from '../../src/design/metrics';
import { patternCharts } from '../../utils/coach/patternCharts';
import { PATTERN_WEEKS } from '../../utils/coach/patterns';
import { Renewal } from '../account/Renewal';
import { Prompt } from '../ui/Prompt';
import { Row, RowGroup } from '../ui/Rows';
import { Text } from '../ui/Text';
import { Bars } from './Bars';

const GROUPS = [
  { effect: 'helps', title: 'What helps' },
  { effect: 'hurts', title: 'What gets in the way' },
];

export function Patterns({ habit }) {
  const { isPremium } = useAccess();
  return (
    <ScrollView testID="patterns" tabIndex={0} contentContainerStyle={styles.content}>
      {isPremium ? (
        <Comparisons habit={habit} />
      ) : (
        <Prompt
          title="Patterns need premium"
          message="They are worked out afresh from your record."
        >
          <Renewal reason="Your messages, insights and reviews stay yours to read." />
        </Prompt>
      )}
    </ScrollView>
  );
}

function Comparisons({ habit }) {
  const { found, unclear, waiting } = useCoachReading(patternCharts, habit.id);
  return (
    <>
      {found.length === 0 && (
        <View style={styles.opening}>
          <Text variant="section" level={2}>
            Nothing clear yet
          </Text>
          <Text tone="muted">
            A pattern shows here once it stands out from chance, which often takes a few weeks.
          </Text>
        </View>
      )}
      {GROUPS.map(({ effect, title }) => (
        <Group key={effect} title={title}>
          {found
            .filter(({ data }) => data.effect === effect)
            .map(({ id, sentence, basis, bars }) => (
              <Chart key={id} testID="pattern" title={sentence} note={basis} bars={bars} />
            ))}
        </Group>
      ))}
      <Group title="No clear difference so far">
        {unclear.map(({ title, bars }) => (
          <Chart key={title} testID="comparison" title={title} bars={bars} />
        ))}
      </Group>
      {habit.status === 'active' && (
        <Group title="Still waiting for">
          {waiting.map(({ title, waitingFor }) => (
            <Row key={title} testID="pattern-waiting" label={title} detail={waitingFor} />
          ))}
        </Group>
      )}
      <Text variant="small" tone="muted">
        {`Worked out on this device from up to ${PATTERN_WEEKS} weeks of check-ins. Difficulty runs from 1, easy, to 5, very hard. A pattern shows what goes together, not what causes what.`}
      </Text>
    </>
  );
}

const Group = ({ title, children }) =>
  children.length > 0 && <RowGroup title={title}>{children}</RowGroup>;

function Chart({ testID, title, note, bars }) {
  return (
    <View testID={testID} style={styles.chart}>
      <Text>{title}</Text>
      <Bars bars={bars} />
      {Boolean(note) && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xl, padding: space.xl, paddingTop: space.sm },
  opening: { gap: space.xs },
  chart: { gap: space.md, padding: space.lg },
});
