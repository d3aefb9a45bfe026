import { useEffect, useState } from 'react';
import { cameraAccess } from '../services/device/cameraAccess';

const UNASKED = { granted: false, status: 'undetermined', canAskAgain: true };

/**
 * The camera permission (null until it is known) and the function that asks for it.
 * It is asked for on first use, and a change made in Settings is picked up.
 */
export function useCameraAccess() {
  const [access, setAccess] = useState(null);
  const ask = () => cameraAccess.ask().then(setAccess);

  useEffect(() => {
    async function read() {
      // Some browsers cannot tell without asking.
      const found = await cameraAccess.read().catch(() => UNASKED);
      setAccess(found);
      return found;
    }
    // On Android, "cannot ask again" is only how the last question ended: Settings may since say "Ask every time".
    read().then(({ granted, status, canAskAgain }) => {
      if (status === UNASKED.status || (!granted && !canAskAgain)) ask();
    });
    return cameraAccess.watch(read);
  }, []);

  return [access, ask];
}
