import { useTodayScreen } from '../../hooks/today/useTodayScreen';
import { CheckInSheet } from '../checkIn/CheckInSheet';
import { InsightCard } from '../coach/InsightCard';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { DoneButton, DoneToday } from './DoneControls';
import { MinimumCard } from './MinimumCard';
import { Streak } from './Streak';
import { TodayHeader } from './TodayHeader';
import { WeekStrip } from './WeekStrip';
import { ZoneOffer } from './ZoneOffer';

export function Today({ habit }) {
  const { today, checkIns, checkIn, insight, isFreshStart, lateDay, actions } =
    useTodayScreen(habit);
  return (
    <Screen
      inTabs
      headerScrolls
      header={<TodayHeader habit={habit} today={today} />}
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
        isCompact={Boolean(insight?.proposal)}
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
