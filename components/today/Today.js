import { StyleSheet, View } from 'react-native';
import { useFit } from '../../hooks/today/useFit';
import { useTodayScreen } from '../../hooks/today/useTodayScreen';
import { space } from '../../src/design/metrics';
import { CheckInSheet } from '../checkIn/CheckInSheet';
import { CrisisHelp } from '../coach/CrisisHelp';
import { InsightCard } from '../coach/InsightCard';
import { Screen } from '../ui/Screen';
import { DoneButton, DoneToday } from './DoneControls';
import { LAYOUTS } from './layouts';
import { MinimumCard } from './MinimumCard';
import { Offer } from './Offer';
import { Streak } from './Streak';
import { TodayHeader } from './TodayHeader';
import { WeekStrip } from './WeekStrip';

export function Today({ habit }) {
  const { today, plan, checkIns, checkIn, insight, freshNotes, isFreshStart, offer, actions } =
    useTodayScreen(habit);
  const { layout, spacerKey, spacerProps } = useFit(LAYOUTS, insight);
  const insightCard = insight && <InsightCard habit={habit} insight={insight} />;
  const isUrgent = insight?.safety === 'crisis';
  return (
    <Screen
      inTabs
      headerScrolls
      header={<TodayHeader habit={habit} today={today} layout={layout} />}
      footer={
        <>
          {offer && <Offer key={offer.text} isShort={layout.hasShortOffer} {...offer} />}
          {!layout.hidesWeek && <WeekStrip habit={habit} checkIns={checkIns} today={today} />}
          {checkIn ? (
            <DoneToday
              isShort={layout.hasShortDone}
              onEdit={() => actions.edit(checkIn)}
              onUndo={() => actions.undo(checkIn)}
            />
          ) : (
            <DoneButton isShort={layout.hasShortDone} day={today} onDone={actions.add} />
          )}
        </>
      }
    >
      <View style={styles.body}>
        {isUrgent
          ? insightCard
          : freshNotes.map(({ id, note }) => <CrisisHelp key={id} text={note} />)}
        <MinimumCard habit={habit} plan={plan} layout={layout} />
        <View style={styles.grow}>
          <View key={spacerKey} style={styles.grow} {...spacerProps} />
          <Streak checkIns={checkIns} today={today} isFreshStart={isFreshStart} layout={layout} />
          <View style={styles.grow} />
        </View>
        {!isUrgent && insightCard}
      </View>
      {actions.sheet && (
        <CheckInSheet key={actions.sheet.checkIn.id} habit={habit} {...actions.sheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The footer has padding of its own, so the body takes back the page's.
  body: { flexGrow: 1, gap: space.sm, marginBottom: -space.xl },
  grow: { flexGrow: 1 },
});
