import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useRead } from '../../hooks/useRead';
import FirstProfileScreen from '../../screens/account/FirstProfileScreen';
import OpeningScreen from '../../screens/account/OpeningScreen';
import { startRealtime } from '../../services/realtime';
import { areas } from '../areas';
import Frame from '../Frame';
import TabBar, { tabs } from './TabBar';

const NEWCOMER = { FirstProfile: { path: '', component: FirstProfileScreen } };

const TAB_LINKS = { screens: Object.fromEntries(tabs.map((tab) => [tab.name, tab.path])) };
const SCREENS = Object.assign(
  { Tabs: { component: TabBar, links: TAB_LINKS } },
  ...areas.map((area) => area.screens),
);

export default function SignedIn() {
  const me = useRead('getMe');
  useEffect(startRealtime, []);

  if (!me.data) return <OpeningScreen query={me} />;
  if (me.data.displayName === null) return <Frame screens={NEWCOMER} />;
  return (
    <GestureHandlerRootView>
      <Frame screens={SCREENS}>
        {areas.map(({ Background }, index) => Background && <Background key={index} />)}
      </Frame>
    </GestureHandlerRootView>
  );
}
