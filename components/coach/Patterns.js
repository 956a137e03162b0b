import { ScrollView, StyleSheet } from 'react-native';
import { useCoachReading } from '../../hooks/coach/useCoachReading';
import { space } from '../../src/design/metrics';
import { PATTERN_WEEKS, patternsFor } from '../../utils/coach/patterns';
import { Prompt } from '../ui/Prompt';
import { Row, RowGroup } from '../ui/Rows';
import { Text } from '../ui/Text';

const GROUPS = [
  { effect: 'helps', title: 'What helps' },
  { effect: 'hurts', title: 'What gets in the way' },
];

export function Patterns({ habit }) {
  const patterns = useCoachReading(patternsFor, habit.id);
  return (
    <ScrollView testID="patterns" tabIndex={0} contentContainerStyle={styles.content}>
      {patterns.length === 0 && (
        <Prompt
          title="Nothing clear yet"
          message="A pattern shows here once it stands out from chance, which often takes a few weeks. A difficulty and a few words with each check-in help it along."
        />
      )}
      {patterns.length > 0 && <Found patterns={patterns} />}
    </ScrollView>
  );
}

function Found({ patterns }) {
  return (
    <>
      {GROUPS.map(({ effect, title }) => {
        const rows = patterns
          .filter(({ data }) => data.effect === effect)
          .map(({ id, sentence, basis }) => (
            <Row key={id} testID="pattern" label={sentence} detail={basis} />
          ));
        return (
          rows.length > 0 && (
            <RowGroup key={effect} title={title}>
              {rows}
            </RowGroup>
          )
        );
      })}
      <Text variant="small" tone="muted">
        {`Worked out on this device from up to ${PATTERN_WEEKS} weeks of check-ins. Difficulty runs from 1, easy, to 5, very hard. A pattern shows what goes together, not what causes what.`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xl, padding: space.xl, paddingTop: space.sm },
});
