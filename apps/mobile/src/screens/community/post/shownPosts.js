import { queryClient } from '../../../services/server/queryCache';
import { readOptions } from '../../../services/server/reads';

/** Changes one post wherever it is shown. A like is not worth fetching a whole feed again. */
export function changePost(id, changes) {
  const change = (post) => (post?.id === id ? { ...post, ...changes } : post);
  const changePage = (page) => ({ ...page, items: page.items.map(change) });
  queryClient.setQueryData(readOptions('getPost', { id }).queryKey, change);
  queryClient.setQueriesData(
    { queryKey: ['posts'] },
    (list) => list && { ...list, pages: list.pages.map(changePage) },
  );
}
