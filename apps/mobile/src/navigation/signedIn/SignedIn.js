import { useEffect } from 'react';
import { useRead } from '../../hooks/useRead';
import OpeningScreen from '../../screens/account/OpeningScreen';
import { startRealtime } from '../../services/realtime';
import { areas } from '../areas';
import Frame from '../Frame';
import { useRest } from '../screens/useRest';
import GestureRoot from './GestureRoot';
import TabBar, { tabs } from './TabBar';

const NEWCOMER = { FirstProfile: { path: '' } };

const TAB_LINKS = { screens: Object.fromEntries(tabs.map((tab) => [tab.name, tab.path])) };
const SCREENS = Object.assign(
  { Tabs: { component: TabBar, links: TAB_LINKS } },
  ...areas.map((area) => area.screens),
);

export default function SignedIn({ startPath }) {
  const me = useRead('getMe');
  useEffect(startRealtime, []);

  const isNewcomer = me.data?.displayName === null;
  // A stored copy with no name may be from just before the profile was saved: ask the server first.
  if (!me.data || (isNewcomer && !me.isFetchedAfterMount)) return <OpeningScreen query={me} />;
  if (isNewcomer) return <Frame key="newcomer" screens={NEWCOMER} />;
  return (
    <GestureRoot>
      <Frame screens={SCREENS} startPath={startPath}>
        <Behind />
      </Frame>
    </GestureRoot>
  );
}

/** The work behind the screens. A browser fetches it once the balance is drawn, so as not to hold that up. */
function Behind() {
  const pass = useRead('getPass', {}, { enabled: false });
  const rest = useRest({ isDue: !pass.isPending }).data;
  return rest && <rest.Background />;
}
