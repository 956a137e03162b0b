import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useKeyboardShown } from '../../hooks/ui/useKeyboardShown';
import { space } from '../../src/design/metrics';
import { GlyphButton } from '../ui/GlyphButton';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Chat } from './chat/Chat';
import { Patterns } from './Patterns';
import { Reviews } from './Reviews';
import { Segments } from './Segments';

// It is loaded with this screen: what two lazy screens share is fetched when the app starts.
export { CoachKnowledge } from './CoachKnowledge';

const SEGMENTS = [
  { id: 'chat', label: 'Chat', Body: Chat },
  { id: 'patterns', label: 'Patterns', Body: Patterns },
  { id: 'reviews', label: 'Reviews', Body: Reviews },
];

const showSegment = ({ id }) => router.setParams({ view: id });
const openKnowledge = () => router.navigate('/coach-knows');

export function Coach({ habit }) {
  const { view } = useLocalSearchParams();
  const segment = SEGMENTS.find(({ id }) => id === view) ?? SEGMENTS[0];
  const isActive = habit.status === 'active';
  // With the keyboard up, a small phone has room for the title or the conversation, not both.
  const isTyping = useKeyboardShown();
  return (
    <Screen
      inTabs={isActive}
      scroll={false}
      header={
        isTyping ? (
          <View style={styles.margin} />
        ) : (
          <Header
            back={!isActive}
            title="Coach"
            subtitle={`${habit.name} · ${habit.minimumVersion}`}
          >
            {isActive && (
              <GlyphButton
                testID="open-coach-knows"
                icon="info"
                label="What the coach knows"
                onPress={openKnowledge}
              />
            )}
          </Header>
        )
      }
    >
      <Segments label="Coach" segments={SEGMENTS} current={segment} onChange={showSegment} />
      <segment.Body habit={habit} />
    </Screen>
  );
}

const styles = StyleSheet.create({ margin: { height: space.sm } });
