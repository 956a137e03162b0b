import { useState } from 'react';
import { HabitEditor } from '../../components/editor/HabitEditor';
import { OneHabitOnly } from '../../components/later/OneHabitOnly';
import { useRecords } from '../../context/records';
import { activeHabitOf } from '../../utils/records/select';

export default function NewHabitRoute() {
  const active = useRecords(activeHabitOf);
  // The habit that this editor goes on to create must not replace it with the prompt.
  const [blockingId] = useState(active?.id);
  // A name typed at the prompt goes on into the editor once the way is clear.
  const [name, setName] = useState('');
  if (!active || active.id !== blockingId) return <HabitEditor name={name} />;
  return <OneHabitOnly habit={active} name={name} onChangeName={setName} />;
}
