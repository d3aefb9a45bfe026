import { useMutation } from '@tanstack/react-query';
import { toast } from '../../../context/overlays';
import { api } from '../../../services/server/api';
import { describeError } from '../../../services/wording/language';
import { changePost } from './shownPosts';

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
