import KeepReadyToBoard from '../../screens/boarding/offline/KeepReadyToBoard';
import KeepBibsOffline from '../../screens/events/entry/KeepBibsOffline';
import KeepBookingsOffline from '../../screens/explore/KeepBookingsOffline';
import PushToasts from '../../screens/inbox/PushToasts';
import KeepRoutesOffline from '../../screens/pass/routes/KeepRoutesOffline';
import KeepRunsGoing from '../../screens/runs/KeepRunsGoing';

/** What draws nothing, and is mounted for as long as someone is signed in. */
export default function Background() {
  return (
    <>
      <PushToasts />
      <KeepRoutesOffline />
      <KeepReadyToBoard />
      <KeepBibsOffline />
      <KeepBookingsOffline />
      <KeepRunsGoing />
    </>
  );
}
