import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../src/design/metrics';
import { currentStreak, longestStreak } from '../../utils/checkIns/streaks';
import { Text } from '../ui/Text';

/** The streak leads, except after a gap: then the days done do, because no gap takes them away. */
export function Streak({ checkIns, today, isFreshStart, layout }) {
  const longest = useMemo(() => longestStreak(checkIns), [checkIns]);
  const streak = currentStreak(checkIns, today);
  const total = checkIns.length;
  const daysDone = total === 1 ? 'day done' : 'days done';
  const leadsWithTotal = streak === 0 && total > 0;

  const { hasSmallFigure, hidesCaptions } = layout;
  const quiet = { tone: 'muted', variant: hidesCaptions ? 'caption' : 'body' };
  const quietFigure = (testID, figure) => (
    <Text testID={testID} {...quiet}>
      {figure}
    </Text>
  );

  return (
    <View accessible aria-live="polite" style={styles.stacked}>
      <View style={hasSmallFigure ? styles.inline : styles.stacked}>
        <Text
          testID={leadsWithTotal ? 'days-done' : 'current-streak'}
          variant={hasSmallFigure ? 'title' : 'hero'}
        >
          {leadsWithTotal ? total : streak}
        </Text>
        <Text>{leadsWithTotal ? daysDone : 'day streak'}</Text>
      </View>
      <Text centered {...quiet}>
        {leadsWithTotal && <>Streak {quietFigure('current-streak', streak)} · </>}
        {streak > 0 && (
          <>
            {quietFigure('days-done', total)}
            {` ${daysDone} · `}
          </>
        )}
        {'Longest\u00A0'}
        {quietFigure('longest-streak', longest)}
      </Text>
      {(isFreshStart || total === 0) && (
        <Text
          centered
          variant={hidesCaptions ? 'label' : 'strong'}
          style={!hasSmallFigure && styles.welcome}
        >
          {isFreshStart ? 'New day, fresh start.' : 'Do your minimum, then tap Done.'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  welcome: { marginTop: space.md },
});
