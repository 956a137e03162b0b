import { useEffect, useState } from 'react';
import { useBackend } from '../../context/account';
import { useRecords } from '../../context/records';
import { deletionNeedingSignIn } from '../../utils/account/deletions';
import { goBack } from '../shell/navigation';
import { useTask } from '../ui/useTask';

const FIELDS = ['email', 'password', 'pairingCode'];

const awaitedEmail = (records) =>
  (records.accounts.find(({ session }) => session === 'expired') ?? deletionNeedingSignIn(records))
    ?.email;

/** The rules for each field are the backend's, which names the field that it refuses. */
export function useSignIn() {
  const loadBackend = useBackend();
  const { isBusy, perform } = useTask();
  const email = useRecords(awaitedEmail) ?? '';
  const [values, setValues] = useState({ email, password: '', pairingCode: '' });
  const [problem, setProblem] = useState(null);
  const [needsPairingCode, setNeedsPairingCode] = useState(false);
  const [isDone, setIsDone] = useState(false);

  useEffect(() => {
    loadBackend()
      .then((backend) => backend.describeService())
      .then((service) => setNeedsPairingCode(Boolean(service.needsPairingCode)), setProblem);
  }, [loadBackend]);

  // An effect, so that an answer which arrives after the user has left closes no other screen.
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  const submit = (action) => () =>
    perform('Not signed in', async () => {
      setProblem(null);
      const backend = await loadBackend();
      try {
        await backend[action](values);
        setIsDone(true);
      } catch (error) {
        if (error.field === 'pairingCode') setNeedsPairingCode(true);
        setProblem(error);
      }
    });

  return {
    isBusy,
    needsPairingCode,
    generalProblem: FIELDS.includes(problem?.field) ? null : problem?.message,
    signIn: submit('signIn'),
    signUp: submit('signUp'),

    field: (name) => ({
      value: values[name],
      error: problem?.field === name ? problem.message : null,
      onChangeText(text) {
        setValues((current) => ({ ...current, [name]: text }));
        if (problem?.field === name) setProblem(null);
      },
    }),
  };
}
