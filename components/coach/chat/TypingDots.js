import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { themedStyles } from '../../../context/appearance';
import { useLessMotion } from '../../../hooks/ui/useLessMotion';
import { radius, space } from '../../../src/design/metrics';

const CYCLE_MS = 1200;
const DOT = 7;

/** When each dot is brightest, as a share of the cycle. */
const PEAKS = [0.25, 0.45, 0.65];

export function TypingDots() {
  const styles = useStyles();
  const isStill = useLessMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isStill) return undefined;
    const cycle = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: CYCLE_MS,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
        isInteraction: false,
      }),
    );
    cycle.start();
    return () => cycle.stop();
  }, [isStill, phase]);

  const glow = (peak) => ({
    opacity: phase.interpolate({
      inputRange: [peak - 0.25, peak, peak + 0.25],
      outputRange: [0.35, 1, 0.35],
      extrapolate: 'clamp',
    }),
  });

  return (
    <View
      testID="coach-typing"
      accessible
      role="img"
      aria-label="The coach is typing"
      style={styles.dots}
    >
      {PEAKS.map((peak) => (
        <Animated.View key={peak} style={[styles.dot, !isStill && glow(peak)]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dots: { flexDirection: 'row', gap: space.xs, paddingVertical: space.sm },
  dot: { width: DOT, height: DOT, borderRadius: radius.round, backgroundColor: colors.muted },
}));
