import { useEffect } from 'react';
import { useAccount } from '../context/account';
import { useRead } from '../hooks/useRead';
import CodeScreen from '../screens/account/CodeScreen';
import FirstProfileScreen from '../screens/account/FirstProfileScreen';
import OpeningScreen from '../screens/account/OpeningScreen';
import SignInScreen from '../screens/account/SignInScreen';
import WelcomeScreen from '../screens/account/WelcomeScreen';
import { startRealtime } from '../services/realtime';
import { areas } from './areas';
import Frame from './Frame';
import TabBar, { tabs } from './TabBar';

const SIGNED_OUT = {
  Welcome: { path: '', component: WelcomeScreen },
  SignIn: { path: 'sign-in', component: SignInScreen },
  Code: { path: 'sign-in/code', component: CodeScreen },
};

const NEWCOMER = { FirstProfile: { path: '', component: FirstProfileScreen } };

const SIGNED_IN = Object.assign(
  {
    Tabs: {
      component: TabBar,
      links: { screens: Object.fromEntries(tabs.map((tab) => [tab.name, tab.path])) },
    },
  },
  ...areas.map((area) => area.screens),
);

/** Which screens exist depends on who is signed in, so no way back leads across a sign-in or a sign-out. */
export default function Root() {
  const userId = useAccount((account) => account.userId);
  return userId ? <SignedIn key={userId} /> : <Frame screens={SIGNED_OUT} />;
}

function SignedIn() {
  const me = useRead('getMe');
  useEffect(startRealtime, []);

  if (!me.data) return <OpeningScreen query={me} />;
  if (me.data.displayName === null) return <Frame key="newcomer" screens={NEWCOMER} />;
  return (
    <Frame screens={SIGNED_IN}>
      {areas.map(({ Background }, index) => Background && <Background key={index} />)}
    </Frame>
  );
}
