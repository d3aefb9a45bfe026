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

  const isNewcomer = me.data?.displayName === null;
  // A stored copy with no name may be from just before the profile was saved: ask the server first.
  if (!me.data || (isNewcomer && !me.isFetchedAfterMount)) return <OpeningScreen query={me} />;
  if (isNewcomer) return <Frame screens={NEWCOMER} />;
  return (
    <GestureHandlerRootView>
      <Frame screens={SCREENS}>
        {areas.map(({ Background }, index) => Background && <Background key={index} />)}
      </Frame>
    </GestureHandlerRootView>
  );
}
