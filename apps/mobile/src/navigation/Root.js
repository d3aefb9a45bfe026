import { useAccount } from '../context/account';
import { useUnseenClaim } from '../context/deletion';
import Frame from './Frame';
import { useRest } from './screens/useRest';
import SignedIn from './signedIn/SignedIn';
import { useAskedPath } from './useAskedPath';

const SIGNED_OUT = {
  Welcome: { path: '' },
  SignIn: { path: 'sign-in' },
  Code: { path: 'sign-in/code' },
  Suspended: { path: 'sign-in/suspended' },
  Claims: { path: 'refund' },
};
const JUST_DELETED = { Deleted: { path: '' } };

/** Which screens exist depends on who is signed in, so no way back leads across a sign-in or a sign-out. */
export default function Root() {
  const userId = useAccount((account) => account.userId);
  const unseenClaim = useUnseenClaim();
  const askedPath = useAskedPath(userId);
  // A browser fetches the rest of the app while a newcomer reads Welcome.
  useRest({ isDue: !userId });
  if (unseenClaim) return <Frame key="deleted" screens={JUST_DELETED} />;
  return userId ? <SignedIn key={userId} startPath={askedPath} /> : <Frame screens={SIGNED_OUT} />;
}
