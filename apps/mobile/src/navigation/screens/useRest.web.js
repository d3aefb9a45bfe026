import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '../../hooks/useOnline';
import { afterPaint } from '../../utils/afterPaint';

const useScript = create(() => ({ isError: false, error: { code: 'no_connection' }, refetch }));

function refetch() {
  useScript.setState({ isError: false });
  import('./rest').then(
    (data) => useScript.setState({ data }),
    () => useScript.setState({ isError: true }),
  );
}

/** The module `rest.js`, in the shape of a read. Once it `isDue`, it is fetched after the next frame. */
export function useRest({ isDue = true } = {}) {
  const script = useScript();
  const online = useOnline();
  const isWanted = isDue && !script.data;
  useEffect(() => (isWanted ? afterPaint(refetch) : undefined), [isWanted, online]);
  return script;
}
