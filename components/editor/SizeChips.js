import { largerWithinFull } from '../../utils/minimum/change';
import { looksBig, smallerForms } from '../../utils/minimum/resize';
import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';

const named = (forms, names) => forms.map((form, index) => ({ form, name: names[index] }));

/** One-tap other sizes of the minimum being typed. */
export function SizeChips({ values, offerLarger, wantsSmaller, onChoose }) {
  const { minimumVersion, name: habitName } = values;
  const sizes = [
    ...named(smallerForms(minimumVersion, habitName), ['Smaller', 'Tiny']),
    ...named(offerLarger ? largerWithinFull(values) : [], ['A bit more', 'Larger']),
  ];
  return (
    <>
      {looksBig(minimumVersion, habitName) && (
        <Text testID="looks-big" variant="small" aria-live="polite">
          That’s a lot for a bad day. A smaller minimum still counts, and you can always do more.
        </Text>
      )}
      {wantsSmaller && sizes.length === 0 && (
        <Text variant="small">What is the very first step? That alone can be your minimum.</Text>
      )}
      {sizes.length > 0 && (
        <ChipGroup>
          {sizes.map(({ form, name }) => (
            <Chip key={name} label={`${name}: ${form}`} onPress={() => onChoose(form)} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
