import { useMutation } from '@tanstack/react-query';
import { toast } from '../../../context/overlays';
import { api } from '../../../services/api';
import { describeError } from '../../../services/language';
import { queryClient } from '../../../services/queryCache';
import { readOptions } from '../../../services/reads';

/** Changes one post wherever it is shown. A like is not worth fetching a whole feed again. */
function changePost(id, changes) {
  const change = (post) => (post?.id === id ? { ...post, ...changes } : post);
  const changePage = (page) => ({ ...page, items: page.items.map(change) });
  queryClient.setQueryData(readOptions('getPost', { id }).queryKey, change);
  queryClient.setQueriesData(
    { queryKey: ['posts'] },
    (list) => list && { ...list, pages: list.pages.map(changePage) },
  );
}

/** A like shows at once, and is taken back if the server does not confirm it. Quick taps go in order. */
export function useLike({ id, isLiked, likeCount }) {
  const liking = useMutation({
    scope: { id },
    networkMode: 'always',
    mutationFn: (likes) => api[likes ? 'like' : 'unlike']({ id }),
    onSuccess: (reply) => changePost(id, reply),
    onError: (error) => toast(describeError(error)),
  });
  const shown = liking.isPending ? liking.variables : isLiked;
  return {
    isLiked: shown,
    likeCount: likeCount + Number(shown) - Number(isLiked),
    toggle: () => liking.mutate(!shown),
  };
}
