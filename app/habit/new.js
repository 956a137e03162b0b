import { useState } from 'react';
import { HabitEditor } from '../../components/editor/HabitEditor';
import { OneHabitOnly } from '../../components/editor/OneHabitOnly';
import { useRecords } from '../../context/records';
import { activeHabitOf } from '../../utils/records/select';

export default function NewHabitRoute() {
  const active = useRecords(activeHabitOf);
  // The habit that this editor goes on to create must not replace it with the prompt.
  const [blockingId] = useState(active?.id);
  return active && active.id === blockingId ? <OneHabitOnly habit={active} /> : <HabitEditor />;
}
