import { StyleSheet, View } from 'react-native';
import { MAX_LENGTH } from '../../constants/limits';
import { useHabitEditor } from '../../hooks/editor/useHabitEditor';
import { space } from '../../src/design/metrics';
import { ReminderRows } from '../reminders/ReminderRows';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { LineField } from './LineField';
import { OutgrownChips } from './OutgrownChips';
import { PlanField } from './PlanField';
import { ProposalNote } from './ProposalNote';
import { SeveralHabits } from './SeveralHabits';
import { SizeChips } from './SizeChips';
import { Starters } from './Starters';

/** Creates a habit, from any `name` given, or edits `habit`. Saving an archived one picks it up. */
export function HabitEditor({ habit, name, versionId, replyId, wantsSmaller }) {
  const editor = useHabitEditor({ habit, name, versionId, replyId });
  const {
    values,
    proposal,
    isCoachIdea,
    isNewMinimum,
    fullInputRef,
    outgrown,
    change,
    fieldProps,
  } = editor;
  const isResuming = habit?.status === 'archived';
  return (
    <Screen
      header={<Header back title="Your habit" />}
      footer={
        <Button
          testID="save-habit"
          label={isResuming ? 'Pick it up again' : 'Save'}
          onPress={editor.save}
        />
      }
    >
      {proposal && (
        <ProposalNote proposal={proposal} current={habit.minimumVersion} isFollowed={isCoachIdea} />
      )}
      {isResuming && (
        <Text tone="muted">
          Its history comes with it, and the days away don’t count. Choose a minimum that fits your
          life now.
        </Text>
      )}
      {!habit && <Starters onChoose={editor.chooseStarter} />}
      <View style={styles.withChips}>
        <LineField
          testID="habit-name-input"
          label="Habit name"
          placeholder="What do you want to do each day?"
          limit={MAX_LENGTH.name}
          {...fieldProps('name')}
        />
        <SeveralHabits {...editor.several} />
      </View>
      <View style={styles.withChips}>
        <LineField
          testID="minimum-input"
          label="Minimum version"
          hint="The smallest form you’ll do even on a bad day."
          limit={MAX_LENGTH.minimum}
          {...fieldProps('minimumVersion')}
        />
        <SizeChips
          values={values}
          offerLarger={Boolean(habit) && !wantsSmaller}
          wantsSmaller={wantsSmaller && !isNewMinimum}
          onChoose={(minimumVersion) => change({ minimumVersion })}
        />
      </View>
      {isNewMinimum && (
        <LineField
          testID="reason-input"
          label="Why the change?"
          optional
          hint="Changing your minimum never touches your streak."
          limit={MAX_LENGTH.reason}
          {...fieldProps('reason')}
        />
      )}
      <View style={styles.withChips}>
        <LineField
          ref={fullInputRef}
          testID="full-input"
          label="Full version"
          optional
          hint="What you do on a good day. Both count the same."
          limit={MAX_LENGTH.minimum}
          {...fieldProps('fullVersion')}
          {...(outgrown && { error: 'Your minimum asks more than this. Choose one:' })}
        />
        {outgrown && (
          <OutgrownChips {...outgrown} onChoose={(fullVersion) => change({ fullVersion })} />
        )}
      </View>
      <PlanField {...fieldProps('plan')} />
      <ReminderRows
        time={values.reminderTime}
        onChange={(reminderTime) => change({ reminderTime })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ withChips: { gap: space.sm } });
