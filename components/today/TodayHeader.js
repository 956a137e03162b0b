import { memo } from 'react';
import { useHabitMenu } from '../../hooks/today/useHabitMenu';
import { formatDayInFull } from '../../utils/days/format';
import { SettingsButton } from '../shell/SettingsButton';
import { GlyphButton } from '../ui/GlyphButton';
import { Header } from '../ui/Header';

export const TodayHeader = memo(function TodayHeader({ habit, today, layout }) {
  const { openMenu } = useHabitMenu(habit);
  return (
    <Header
      title={habit.name}
      subtitle={!layout.hidesCaptions && formatDayInFull(today, today)}
      isTight={layout.hasShortText}
    >
      <GlyphButton testID="today-menu" icon="more" label="Habit menu" onPress={openMenu} />
      <SettingsButton />
    </Header>
  );
});
