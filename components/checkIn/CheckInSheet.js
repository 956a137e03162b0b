import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DIFFICULTIES,
  DIFFICULTY_LABELS,
  TIME_OF_DAY_LABELS,
  TIMES_OF_DAY,
} from '../../constants/checkIn';
import { MAX_LENGTH } from '../../constants/limits';
import { useToday } from '../../context/clock';
import { useCheckInDraft } from '../../hooks/checkIn/useCheckInDraft';
import { useFullVersion } from '../../hooks/checkIn/useFullVersion';
import { useSmallerOffer } from '../../hooks/checkIn/useSmallerOffer';
import { space } from '../../src/design/metrics';
import { knownTimeOfDay } from '../../utils/checkIns/timeOfDay';
import { formatDay } from '../../utils/days/format';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/Field';
import { SwitchRow } from '../ui/Rows';
import { Sheet, SheetInput } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Adds details to a check-in that is already stored. */
export function CheckInSheet({ habit, checkIn, onClosed }) {
  const today = useToday(habit);
  const { draft, error, change, close } = useCheckInDraft(checkIn, onClosed);
  const fullVersion = useFullVersion(habit, checkIn);
  // A day that is marked can always be unmarked, and the switch stays while the sheet is open.
  const [offersFull] = useState(Boolean(fullVersion || checkIn.didFull));
  const isToday = checkIn.localDate === today;
  const title = isToday ? 'Checked in' : `Done on ${formatDay(checkIn.localDate, today)}`;
  const { difficulty, note, timeOfDay, didFull } = {
    ...checkIn,
    timeOfDay: knownTimeOfDay(checkIn),
    ...draft,
  };
  const makeSmaller = useSmallerOffer(checkIn, difficulty, close);

  return (
    <Sheet label="Check-in details" onClose={close}>
      <View style={styles.body}>
        <View>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          <Text tone="muted">
            {error
              ? 'The day counts, with or without these details.'
              : 'Saved. Add more only if you feel like it.'}
          </Text>
        </View>
        <ChipGroup label="How hard was it?">
          {DIFFICULTIES.map((level) => (
            <Chip
              key={level}
              testID={`difficulty-${level}`}
              figure={level}
              label={DIFFICULTY_LABELS[level]}
              checked={difficulty === level}
              onPress={() => change({ difficulty: difficulty === level ? null : level })}
            />
          ))}
        </ChipGroup>
        <NoteField
          opensWith={note ?? ''}
          placeholder={isToday ? 'What was today like?' : 'What was that day like?'}
          onChange={(text) => change({ note: text })}
        />
        <ChipGroup label="When">
          {TIMES_OF_DAY.map((time) => (
            <Chip
              key={time}
              testID={`time-${time}`}
              label={TIME_OF_DAY_LABELS[time]}
              checked={timeOfDay === time}
              onPress={() => change({ timeOfDay: time })}
            />
          ))}
        </ChipGroup>
        {offersFull && (
          <SwitchRow
            testID="did-full"
            label="I did the full version"
            detail={fullVersion}
            value={Boolean(didFull)}
            onChange={(value) => change({ didFull: value })}
            style={styles.full}
          />
        )}
        {error && (
          <Text variant="label" role="alert">
            {error.message}
          </Text>
        )}
        <View style={styles.buttons}>
          {makeSmaller && (
            <Button
              testID="make-smaller"
              kind="outline"
              label="Make it smaller"
              onPress={makeSmaller}
              style={styles.smaller}
            />
          )}
          <Button testID="save-check-in" label="Save" onPress={close} style={styles.save} />
        </View>
        {error && <Button kind="plain" label="Close without these details" onPress={onClosed} />}
      </View>
    </Sheet>
  );
}

// The phone's sheet gets its children a render late, which would reset the input on each key. So
// the text is also held here, inside it.
function NoteField({ opensWith, placeholder, onChange }) {
  const [text, setText] = useState(opensWith);
  return (
    <Field
      as={SheetInput}
      testID="note-input"
      label="Note"
      placeholder={placeholder}
      multiline
      limit={MAX_LENGTH.note}
      value={text}
      onChangeText={(next) => {
        setText(next);
        onChange(next);
      }}
    />
  );
}

const styles = StyleSheet.create({
  body: { gap: space.lg },
  // Side by side, so that choosing a difficulty does not move the sheet.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  smaller: { flexGrow: 1, flexShrink: 1 },
  save: { flexGrow: 1, flexBasis: '45%' },
  full: { paddingHorizontal: 0, paddingVertical: 0, marginVertical: -space.sm },
});
