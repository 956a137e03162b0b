import { MAX_LENGTH } from '../../constants/limits';
import { useArchiveStep } from '../../hooks/archive/useArchiveStep';
import { goBack } from '../../hooks/shell/navigation';
import { endingName } from '../../utils/archive/journey';
import { NotFound } from '../shell/NotFound';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Journey } from './Journey';

const STUCK = {
  action: 'Archive',
  question: 'What made it stick?',
  lead: 'Archiving makes room for your next habit.',
};

const SET_ASIDE = {
  action: 'Set aside',
  question: 'Anything to remember for next time?',
  lead: 'Some habits suit another time.',
};

/** The confirm step between the active habit and the next one. */
export function ArchiveStep({ setAside = false }) {
  const { habit, reflection, setReflection, archive } = useArchiveStep(setAside);
  const { action, question, lead } = setAside ? SET_ASIDE : STUCK;
  if (!habit) return <NotFound />;
  return (
    <Screen
      header={<Header back title={endingName({ setAside })} />}
      footer={
        <>
          <Button testID="confirm" label={action} onPress={archive} />
          <Button testID="cancel" kind="plain" label="Not yet" onPress={goBack} />
        </>
      }
    >
      <Journey habit={habit} title={habit.name} />
      <Field
        testID="reflection-input"
        label="Reflection"
        optional
        multiline
        placeholder={question}
        limit={MAX_LENGTH.reflection}
        value={reflection}
        onChangeText={setReflection}
      />
      <Text tone="muted">
        {`${lead} This one keeps its calendar and notes in the Archive, and you can pick it up again from there.`}
      </Text>
    </Screen>
  );
}
