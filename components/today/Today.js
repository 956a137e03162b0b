import { useHabitMenu } from '../../hooks/useHabitMenu';
import { useTodayScreen } from '../../hooks/useTodayScreen';
import { formatDayInFull } from '../../utils/days/format';
import { CheckInSheet } from '../checkIn/CheckInSheet';
import { InsightCard } from '../coach/InsightCard';
import { SettingsButton } from '../shell/SettingsButton';
import { Button } from '../ui/Button';
import { GlyphButton } from '../ui/GlyphButton';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { DoneButton, DoneToday } from './DoneControls';
import { MinimumCard } from './MinimumCard';
import { Streak } from './Streak';
import { WeekStrip } from './WeekStrip';
import { ZoneOffer } from './ZoneOffer';

export function Today({ habit }) {
  const { today, checkIns, checkIn, insight, isFreshStart, lateDay, actions } =
    useTodayScreen(habit);
  const { openMenu } = useHabitMenu(habit);
  return (
    <Screen
      inTabs
      header={
        <Header title={habit.name} subtitle={formatDayInFull(today, today)}>
          <GlyphButton testID="today-menu" icon="more" label="Habit menu" onPress={openMenu} />
          <SettingsButton />
        </Header>
      }
      footer={
        checkIn ? (
          <DoneToday onEdit={() => actions.edit(checkIn)} onUndo={() => actions.remove(checkIn)} />
        ) : (
          <DoneButton day={today} onDone={actions.add} />
        )
      }
    >
      <MinimumCard habit={habit} />
      {insight && <InsightCard habit={habit} insight={insight} />}
      <ZoneOffer habit={habit} />
      <Streak
        checkIns={checkIns}
        today={today}
        isFreshStart={isFreshStart}
        isCompact={Boolean(insight)}
      />
      {lateDay && (
        <Button
          testID="count-for-yesterday"
          kind="outline"
          label="Count it for yesterday"
          onPress={() => actions.add(lateDay)}
        />
      )}
      <WeekStrip checkIns={checkIns} today={today} />
      {actions.sheet && <CheckInSheet habit={habit} {...actions.sheet} />}
    </Screen>
  );
}
