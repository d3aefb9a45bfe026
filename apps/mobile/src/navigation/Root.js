import { useAccount } from '../context/account';
import CodeScreen from '../screens/account/CodeScreen';
import SignInScreen from '../screens/account/SignInScreen';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import Frame from './Frame';
import SignedIn from './signedIn';

const SIGNED_OUT = {
  Welcome: { path: '', component: WelcomeScreen },
  SignIn: { path: 'sign-in', component: SignInScreen },
  Code: { path: 'sign-in/code', component: CodeScreen },
};

/** Which screens exist depends on who is signed in, so no way back leads across a sign-in or a sign-out. */
export default function Root() {
  const userId = useAccount((account) => account.userId);
  return userId ? <SignedIn key={userId} /> : <Frame screens={SIGNED_OUT} />;
}
