import { lazy } from 'react';
import { afterPaint } from '../../utils/afterPaint';

const fetchRest = () => import('./SignedIn');

/** A browser draws the sign-in screens first, and fetches the rest of the app while the visitor types. */
export function prepareSignedIn() {
  // If this early try fails, signing in asks again.
  return afterPaint(() => fetchRest().catch(() => {}));
}

// With no `Suspense` around it: React would show the fallback for at least 300 ms.
export default lazy(fetchRest);
