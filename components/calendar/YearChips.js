import { Chip, ChipGroup } from '../ui/Chip';

/** One tap to any year. Of two years, an arrow is that tap already. */
export function YearChips({ years, shown, onShow }) {
  if (years.length <= 2) return null;
  return (
    <ChipGroup label="Year">
      {years.map((year) => (
        <Chip
          key={year}
          testID={`year-${year}`}
          label={year}
          checked={year === shown}
          onPress={() => onShow(year)}
        />
      ))}
    </ChipGroup>
  );
}
