import { useTodayScreen } from '../../hooks/today/useTodayScreen';
import { CheckInSheet } from '../checkIn/CheckInSheet';
import { InsightCard } from '../coach/InsightCard';
import { Screen } from '../ui/Screen';
import { DoneButton, DoneToday } from './DoneControls';
import { MinimumCard } from './MinimumCard';
import { Offer } from './Offer';
import { Streak } from './Streak';
import { TodayHeader } from './TodayHeader';
import { WeekStrip } from './WeekStrip';

export function Today({ habit }) {
  const { today, checkIns, checkIn, insight, isFreshStart, offer, actions } = useTodayScreen(habit);
  return (
    <Screen
      inTabs
      headerScrolls
      header={<TodayHeader habit={habit} today={today} />}
      footer={
        <>
          {offer && <Offer key={offer.text} {...offer} />}
          {checkIn ? (
            <DoneToday onEdit={() => actions.edit(checkIn)} onUndo={() => actions.undo(checkIn)} />
          ) : (
            <DoneButton day={today} onDone={actions.add} />
          )}
        </>
      }
    >
      <MinimumCard habit={habit} />
      {insight && <InsightCard habit={habit} insight={insight} />}
      <Streak
        checkIns={checkIns}
        today={today}
        isFreshStart={isFreshStart}
        isCompact={Boolean(insight?.proposal)}
      />
      <WeekStrip habitId={habit.id} checkIns={checkIns} today={today} />
      {actions.sheet && <CheckInSheet habit={habit} {...actions.sheet} />}
    </Screen>
  );
}
