import { formatDaysPerWeek, formatDifficulty } from '../../utils/minimum/comparison';
import { Figure, Figures } from '../ui/Figures';

/** A figure that has too little behind it is left out, since a dash would read as a gap. */
export function VersionFigures({ entry: { daysDone, daysPerWeek, averageDifficulty } }) {
  return (
    <Figures>
      <Figure value={String(daysDone)} name="days done" nameOfOne="day done" />
      {daysPerWeek !== null && (
        <Figure value={formatDaysPerWeek(daysPerWeek)} name="days a week" nameOfOne="day a week" />
      )}
      {averageDifficulty !== null && (
        <Figure value={formatDifficulty(averageDifficulty)} name="difficulty" />
      )}
    </Figures>
  );
}
