import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { column, radius, space } from '../../src/design/metrics';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

const TABS = [
  { route: 'index', id: 'today', label: 'Today' },
  { route: 'calendar', id: 'calendar', label: 'Calendar' },
  { route: 'coach', id: 'coach', label: 'Coach' },
  { route: 'archive', id: 'archive', label: 'Archive' },
];

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const current = state.routes[state.index].name;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, id, label }) => {
          const isCurrent = route === current;
          const tone = isCurrent ? 'text' : 'muted';
          return (
            <Tappable
              key={id}
              testID={`tab-${id}`}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.marker, isCurrent && styles.currentMarker]} />
              <Icon name={id} tone={tone} />
              <Text variant="tab" tone={tone} numberOfLines={1}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.page },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingBottom: space.md },
  marker: { width: 18, height: 2, marginTop: space.xs, borderRadius: radius.round },
  currentMarker: { backgroundColor: colors.text },
}));
