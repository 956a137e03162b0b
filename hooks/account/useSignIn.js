import { useState } from 'react';
import { useRecords } from '../../context/records';
import { deletionNeedingSignIn } from '../../utils/account/deletions';
import { useAccountForm } from './useAccountForm';
import { useService } from './useService';

const awaitedEmail = (records) =>
  (records.accounts.find(({ session }) => session === 'expired') ?? deletionNeedingSignIn(records))
    ?.email;

export function useSignIn() {
  const email = useRecords(awaitedEmail) ?? '';
  const { submit, ...form } = useAccountForm({ email, password: '', pairingCode: '' });
  const service = useService();
  const [wasCodeAskedFor, setWasCodeAskedFor] = useState(false);
  if (form.field('pairingCode').error && !wasCodeAskedFor) setWasCodeAskedFor(true);

  return {
    ...form,
    needsPairingCode: Boolean(service.needsPairingCode) || wasCodeAskedFor,
    signIn: () => submit((backend, values) => backend.signIn(values)),
    signUp: () => submit((backend, values) => backend.signUp(values)),
  };
}
