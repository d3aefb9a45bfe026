import { useEffect } from 'react';
import { useAccount } from '../context/account';
import { useUnseenClaim } from '../context/deletion';
import CodeScreen from '../screens/account/CodeScreen';
import SignInScreen from '../screens/account/SignInScreen';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import ClaimsScreen from '../screens/settings/ClaimsScreen';
import DeletedScreen from '../screens/settings/DeletedScreen';
import SuspendedScreen from '../screens/settings/SuspendedScreen';
import Frame from './Frame';
import SignedIn, { prepareSignedIn } from './signedIn';

const SIGNED_OUT = {
  Welcome: { path: '', component: WelcomeScreen },
  SignIn: { path: 'sign-in', component: SignInScreen },
  Code: { path: 'sign-in/code', component: CodeScreen },
  Suspended: { path: 'sign-in/suspended', component: SuspendedScreen },
  Claims: { path: 'refund', component: ClaimsScreen },
};
const JUST_DELETED = { Deleted: { path: '', component: DeletedScreen } };

/** Which screens exist depends on who is signed in, so no way back leads across a sign-in or a sign-out. */
export default function Root() {
  const userId = useAccount((account) => account.userId);
  const unseenClaim = useUnseenClaim();
  useEffect(prepareSignedIn, []);
  if (unseenClaim) return <Frame key="deleted" screens={JUST_DELETED} />;
  return userId ? <SignedIn key={userId} /> : <Frame screens={SIGNED_OUT} />;
}
