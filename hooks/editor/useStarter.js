import { useState } from 'react';
import { useDialogs } from '../../context/dialogs';

const EMPTY = { name: '', minimumVersion: '', fullVersion: '' };

/**
 * `choose(starter)` fills a new habit's fields from a starter or a Later name, and asks before it
 * replaces typed text. `hasTyping` says whether those fields hold any.
 */
export function useStarter(values, change) {
  const { confirm } = useDialogs();
  const [chosen, setChosen] = useState(EMPTY);
  const typedFields = Object.keys(EMPTY).filter(
    (field) => values[field] && values[field] !== chosen[field],
  );

  async function choose(starter) {
    const replaces = typedFields.some(
      (field) => starter[field] && starter[field] !== values[field],
    );
    const question = {
      title: `Start from “${starter.name}”?`,
      message: 'This replaces what you typed.',
      action: 'Replace',
      dismissal: 'Keep mine',
    };
    if (replaces && !(await confirm(question))) return;
    const typed = Object.fromEntries(typedFields.map((field) => [field, values[field]]));
    setChosen(starter);
    change({ ...EMPTY, ...typed, ...starter });
  }

  return { hasTyping: typedFields.length > 0, choose };
}
