import { useEffect, useState } from 'react';
import { useBackend } from '../../context/account';
import { goBack } from '../shell/navigation';
import { useTask } from '../ui/useTask';

/**
 * A form that closes once `submit(send)` succeeds, where `send` takes the backend and the values.
 * The rules for each field are the backend's, which names the field that it refuses.
 */
export function useAccountForm(initialValues) {
  const loadBackend = useBackend();
  const { isBusy, perform } = useTask();
  const [values, setValues] = useState(initialValues);
  const [problem, setProblem] = useState(null);
  const [isDone, setIsDone] = useState(false);

  // An effect, so that an answer which arrives after the user has left closes no other screen.
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  const submit = (send) =>
    perform('Not sent', async () => {
      setProblem(null);
      await send(await loadBackend(), values).then(() => setIsDone(true), setProblem);
    });

  return {
    isBusy,
    submit,
    generalProblem: Object.keys(values).includes(problem?.field) ? null : problem?.message,

    field: (name) => ({
      value: values[name],
      error: problem?.field === name ? problem.message : null,
      autoCapitalize: 'none',
      autoCorrect: false,
      onChangeText(text) {
        setValues((current) => ({ ...current, [name]: text }));
        if (problem?.field === name) setProblem(null);
      },
    }),
  };
}
