import { router } from 'expo-router';
import { useMemo, useReducer } from 'react';
import { useToday } from '../../context/clock';
import { useRecords } from '../../context/records';
import { comparisonSentence } from '../../utils/minimum/comparison';
import { MOST_BARS, daysSpanned, difficultyChart } from '../../utils/minimum/difficultyChart';
import { versionStats } from '../../utils/minimum/versionStats';
import { checkInsOf, versionsOf } from '../../utils/records/select';

const openEditor = (params) => router.navigate({ pathname: '/habit/edit', params });
const changeMinimum = () => openEditor({});
const reuseVersion = (versionId) => openEditor({ versionId });

export function useVersionHistory(habit) {
  const versions = useRecords((records) => versionsOf(records, habit.id));
  const checkIns = useRecords((records) => checkInsOf(records, habit.id));
  const today = useToday(habit);
  const [isZoomed, toggleZoom] = useReducer((isOn) => !isOn, false);

  const stats = useMemo(
    () => versionStats(habit, versions, checkIns, today),
    [habit, versions, checkIns, today],
  );
  const rows = useMemo(() => [...stats].reverse(), [stats]);
  const chart = useMemo(
    () => difficultyChart(stats, checkIns, today, isZoomed ? MOST_BARS : Infinity),
    [stats, checkIns, today, isZoomed],
  );

  return {
    today,
    rows,
    comparisonOf: (entry) => comparisonSentence(stats, stats.indexOf(entry)),
    chart: stats.some((entry) => entry.ratedDays > 0) ? chart : null,
    // Zooming is offered only once a bar has to stand for more than one day.
    zoom: daysSpanned(stats) > MOST_BARS ? { isOn: isZoomed, toggle: toggleZoom } : null,
    changeMinimum,
    reuseVersion,
  };
}
