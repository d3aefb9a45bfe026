import { useEffect, useState } from 'react';
import { locationAccess } from '../services/location/locationAccess';

const UNASKED = { obstacle: 'unasked', isWhileUsingOnly: true };

// Some browsers cannot tell without asking.
const read = () => locationAccess.read().catch(() => UNASKED);

/**
 * The location permission as `access` (null until it is known), and the ways to ask for it.
 * It is asked for on first use, and a change made in Settings is picked up.
 */
export function useLocationAccess() {
  const [access, setAccess] = useState(null);
  const ask = () => locationAccess.ask().then(setAccess);
  const askForAlways = locationAccess.askForAlways && (() => locationAccess.askForAlways().then(setAccess));

  useEffect(() => {
    read().then((found) => {
      setAccess(found);
      // On Android, "denied" is only how the last question ended: Settings may since say "Ask every time".
      if (['unasked', 'denied'].includes(found.obstacle)) ask();
    });
    return locationAccess.watch(() => read().then(setAccess));
  }, []);

  return { access, ask, askForAlways };
}
