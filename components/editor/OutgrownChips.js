import { Chip, ChipGroup } from '../ui/Chip';

/** One-tap answers for a full version that the minimum has passed. */
export function OutgrownChips({ raised, keep, onChoose }) {
  return (
    <ChipGroup>
      {raised && (
        <Chip testID="raise-full" label={`Raise it: ${raised}`} onPress={() => onChoose(raised)} />
      )}
      <Chip testID="clear-full" label="Clear it" onPress={() => onChoose('')} />
      <Chip testID="keep-full" label="Keep it" onPress={keep} />
    </ChipGroup>
  );
}
