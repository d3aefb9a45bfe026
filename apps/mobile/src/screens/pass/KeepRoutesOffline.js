import { DAY_MS } from '@bus-ticket-running/rules';
import { useEffect } from 'react';
import { SHOWN_NETWORKS } from '../../hooks/useNetworks';
import { useOnline } from '../../hooks/useOnline';
import { queryClient } from '../../services/queryCache';
import { readOptions } from '../../services/reads';

/** Fetches both route guides once a day, so that Routes works offline even if it was never opened. */
export default function KeepRoutesOffline() {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    for (const code of SHOWN_NETWORKS) {
      const guide = readOptions('getRouteGuide', { code });
      const fetchedAt = queryClient.getQueryState(guide.queryKey)?.dataUpdatedAt ?? 0;
      if (Date.now() - fetchedAt > DAY_MS) queryClient.prefetchQuery(guide);
    }
  }, [online]);
  return null;
}
