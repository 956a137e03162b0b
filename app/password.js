import { SignIn } from '../components/account/SignIn';
import { lazyScreen } from '../components/shell/lazyScreen';
import { useAccount } from '../context/account';

const ChangePassword = lazyScreen(
  () => import('../components/account/ChangePassword'),
  'ChangePassword',
);

export default function PasswordRoute() {
  const { account } = useAccount();
  return account ? <ChangePassword account={account} /> : <SignIn />;
}
