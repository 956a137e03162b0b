import { Tabs } from 'expo-router/js-tabs';
import { ReminderSync } from '../../components/reminders/ReminderSync';
import { TabBar } from '../../components/shell/TabBar';
import { useRecords } from '../../context/records';

export default function TabsLayout() {
  const hasHabits = useRecords((records) => records.habits.length > 0);
  return (
    <>
      <ReminderSync />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => hasHabits && <TabBar {...props} />}
      >
        <Tabs.Screen name="index" />
        <Tabs.Protected guard={hasHabits}>
          <Tabs.Screen name="calendar" />
          <Tabs.Screen name="coach" />
          <Tabs.Screen name="archive" />
        </Tabs.Protected>
      </Tabs>
    </>
  );
}
