import { DAY_MS } from '@bus-ticket-running/rules';
import { useEffect } from 'react';
import { SHOWN_NETWORKS } from '../../../hooks/useNetworks';
import { useOnline } from '../../../hooks/useOnline';
import { queryClient } from '../../../services/server/queryCache';
import { readOptions } from '../../../services/server/reads';

/** Fetches the fares and both route guides once a day, so that they show offline even if never opened. */
export default function KeepRoutesOffline() {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const guides = SHOWN_NETWORKS.map((code) => readOptions('getRouteGuide', { code }));
    for (const read of [readOptions('listNetworks'), ...guides]) {
      const fetchedAt = queryClient.getQueryState(read.queryKey)?.dataUpdatedAt ?? 0;
      if (Date.now() - fetchedAt > DAY_MS) queryClient.prefetchQuery(read);
    }
  }, [online]);
  return null;
}
