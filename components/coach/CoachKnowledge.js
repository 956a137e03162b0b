import { StyleSheet } from 'react-native';
import { useCoachKnowledge } from '../../hooks/coach/useCoachKnowledge';
import { space } from '../../src/design/metrics';
import { recipientSentence } from '../../utils/account/wording';
import { MAX_COUNT } from '../../utils/coach/limits';
import { countOf } from '../../utils/text/words';
import { ConsentStep } from '../account/ConsentStep';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GlyphButton } from '../ui/GlyphButton';
import { Header } from '../ui/Header';
import { Row, RowGroup } from '../ui/Rows';
import { Screen } from '../ui/Screen';

const NOBODY = 'Nobody. Nothing is sent without premium and your agreement.';

const ALSO_SENT = [
  [
    `Your last ${MAX_COUNT.checkIns} check-ins`,
    'Each one’s date, difficulty, time of day and note. A review sends its own week’s.',
  ],
  [`Your last ${MAX_COUNT.messages} messages`, 'Yours and the coach’s, only when you chat.'],
  [
    'What it told you lately',
    'Its last few insights or adjustments, which points it has made, any suggestion you put off, and whether it referred you to someone for your health.',
  ],
];

export function CoachKnowledge({ habit }) {
  const { access, facts, memories, messageCount, forget, clear } = useCoachKnowledge(habit);
  return (
    <Screen header={<Header back title="What the coach knows" />}>
      <RowGroup title="Who receives it">
        <Row
          testID="recipient"
          label={access.mayAsk ? recipientSentence(access.recipient) : NOBODY}
        />
      </RowGroup>

      {access.hasEarlierConsent && (
        <Card>
          <ConsentStep />
        </Card>
      )}

      <RowGroup title="What it remembers">
        {memories.length === 0 && (
          <Row
            label="Nothing yet"
            detail="Tell it something lasting about your life, such as working nights, and it shows here."
          />
        )}
        {memories.map(({ id, text }) => (
          <Row key={id} testID="memory" label={text} style={styles.memory}>
            <GlyphButton
              testID="forget-memory"
              icon="close"
              tone="muted"
              label={`Remove: ${text}`}
              onPress={() => forget(id)}
            />
          </Row>
        ))}
      </RowGroup>

      <RowGroup title="Facts from your record" note="Worked out on this device for each request.">
        {!access.isPremium && <Row label="None are worked out without premium." />}
        {access.isPremium &&
          facts.map(({ id, sentence }) => <Row key={id} testID="fact" label={sentence} />)}
      </RowGroup>

      <RowGroup title="Also sent" note="Nothing else about your other habits is sent.">
        <Row
          label="Your habit"
          detail={`Its name, ${access.hasEarlierConsent ? '' : 'its plan, '}its minimum and its full version.`}
        />
        {ALSO_SENT.map(([label, detail]) => (
          <Row key={label} label={label} detail={detail} />
        ))}
      </RowGroup>

      {messageCount > 0 && (
        <Button
          testID="clear-thread"
          kind="danger"
          label={`Clear the conversation (${countOf(messageCount, 'message')})`}
          onPress={clear}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ memory: { paddingVertical: space.xs, paddingRight: space.xs } });
