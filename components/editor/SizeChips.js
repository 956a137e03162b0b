import { largerForms, looksBig, smallerForms } from '../../utils/minimum/resize';
import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';

const named = (forms, names) => forms.map((form, index) => ({ form, name: names[index] }));

/** One-tap other sizes of the minimum being typed. */
export function SizeChips({ minimum, offerLarger, onChoose }) {
  const sizes = [
    ...named(smallerForms(minimum), ['Smaller', 'Tiny']),
    ...named(offerLarger ? largerForms(minimum) : [], ['A bit more', 'Larger']),
  ];
  return (
    <>
      {looksBig(minimum) && (
        <Text testID="looks-big" variant="small" aria-live="polite">
          That’s a lot for a bad day. A smaller minimum still counts, and you can always do more.
        </Text>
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
