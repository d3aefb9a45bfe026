import { useEffect, useRef, useState } from 'react';
import { usePagedRead } from '../../../hooks/useRead';
import { api } from '../../../services/server/api';
import { queryClient } from '../../../services/server/queryCache';
import { pagedReadOptions } from '../../../services/server/reads';

const READING_BELOW_Y = 160;
const { queryKey } = pagedReadOptions('getFeed');

const topPosition = () => queryClient.getQueryData(queryKey)?.pages[0].items[0]?.position;

const dropLaterPages = () =>
  queryClient.setQueryData(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );

/**
 * The feed as a paged read. At its top, new posts come in by themselves. Further down, a refetch starts from
 * the same first post, so that nothing moves under the reader, and `hasNewer` says that more is waiting.
 */
export function useFeed() {
  const [isReading, setReading] = useState(false);
  // A fetch that the socket starts must see where the list is now.
  const isHeld = useRef(false);

  const list = usePagedRead('getFeed', undefined, {
    queryFn({ pageParam, signal }) {
      const start = pageParam ? { cursor: pageParam } : { from: isHeld.current ? topPosition() : undefined };
      return api.getFeed(start, { signal });
    },
  });
  const { refetch } = list;
  const hasNewer = Boolean(list.data?.pages[0].hasNewer);

  useEffect(() => {
    if (!hasNewer || isReading) return;
    dropLaterPages();
    refetch();
  }, [hasNewer, isReading, refetch]);

  function onScroll({ nativeEvent }) {
    isHeld.current = nativeEvent.contentOffset.y > READING_BELOW_Y;
    setReading(isHeld.current);
  }

  return { list, onScroll, hasNewer: hasNewer && isReading };
}
