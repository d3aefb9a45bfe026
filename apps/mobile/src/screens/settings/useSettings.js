import { useMutation } from '@tanstack/react-query';
import { toast } from '../../context/overlays';
import { useMe } from '../../hooks/useMe';
import { api } from '../../services/server/api';
import { describeError } from '../../services/wording/language';
import { queryClient } from '../../services/server/queryCache';
import { markOwnDataStale, readOptions } from '../../services/server/reads';

/** `[settings, change]`. A change shows at once, is sent in its turn, and goes back with a message if it fails. */
export function useSettings() {
  const me = useMe();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (changes) => api.updateMe(changes),
    scope: { id: 'settings' },
    networkMode: 'always',
    onSuccess(user) {
      queryClient.setQueryData(readOptions('getMe').queryKey, user);
      // Runs are read with their ends cut, and their splits in these units.
      markOwnDataStale();
    },
    onError: (error) => toast(describeError(error)),
  });
  return [{ ...me, ...(isPending && variables) }, mutate];
}
