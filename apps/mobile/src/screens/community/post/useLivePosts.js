import { createRefetcher } from '@bus-ticket-running/contract/client';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { api } from '../../../services/server/api';
import { watchTopic } from '../../../services/realtime';
import { changePost } from './shownPosts';

// Posts that only scroll past are not worth the socket's messages.
const SETTLED_MS = 1500;

function watchPost(id) {
  const refetcher = createRefetcher(() =>
    api.getPost({ id }).then(
      (post) => changePost(id, post),
      // The card keeps its figures until the list is next read.
      () => {},
    ),
  );
  const unwatch = watchTopic('post', id, refetcher.hear);
  return () => {
    unwatch();
    refetcher.stop();
  };
}

/** Gives a list's `onViewableItemsChanged`, which keeps the counts of the posts in sight live. */
export function useLivePosts() {
  const [inSight, setInSight] = useState([]);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    let watches = [];
    const timer = setTimeout(() => (watches = inSight.map(({ item }) => watchPost(item.id))), SETTLED_MS);
    return () => {
      clearTimeout(timer);
      watches.forEach((stop) => stop());
    };
  }, [inSight, isFocused]);

  return useCallback(({ viewableItems }) => setInSight(viewableItems), []);
}
