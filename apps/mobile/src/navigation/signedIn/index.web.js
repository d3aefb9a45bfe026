import { lazy, Suspense } from 'react';

// A browser gets the sign-in screens first, and the rest of the app while the visitor types.
const fetchRest = () => import('./SignedIn');
const SignedIn = lazy(fetchRest);
// If this early try fails, signing in asks again.
fetchRest().catch(() => {});

export default function SignedInOnceFetched() {
  return (
    <Suspense>
      <SignedIn />
    </Suspense>
  );
}
