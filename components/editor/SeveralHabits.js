import { listOf } from '../../utils/text/words';
import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';

/** Under a name that lists several habits: the offer to pick one, and then what that will do. */
export function SeveralHabits({ names, split, pick, undo, keepWhole }) {
  if (split) {
    const others = listOf(split.others.map((name) => `“${name}”`));
    return (
      <>
        <Text testID="for-later" variant="small" aria-live="polite">
          {`${others} will go on your Later list when you save.`}
        </Text>
        <ChipGroup>
          <Chip testID="pick-again" label="Pick again" onPress={undo} />
        </ChipGroup>
      </>
    );
  }
  if (names.length === 0) return null;
  return (
    <>
      <Text testID="several-habits" variant="small" aria-live="polite">
        That sounds like more than one habit. Pick one to start with, and the rest can wait for
        later.
      </Text>
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            testID="pick-habit"
            label={name}
            aria-label={`Start with ${name}`}
            onPress={() => pick(name)}
          />
        ))}
        <Chip testID="keep-name" label="It’s one habit" onPress={keepWhole} />
      </ChipGroup>
    </>
  );
}
