import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { nameOf } from '../words';

/** Gives a function that asks first, then calls `endpoint` on the person, and resolves to whether it did. */
function useAskedTie(endpoint, words, person) {
  const { t } = useTranslation();
  const action = useAction(endpoint);
  const say = (key) => t(`${words}.${key}`, { name: nameOf(person, t) });
  return () =>
    action.run(
      { id: person.id },
      {
        confirm: { title: say('title'), message: say('message'), confirmLabel: say('action') },
        done: say('done'),
      },
    );
}

export const useBlock = (person) => useAskedTie('block', 'community.block', person);

export const useUnblock = (person) => useAskedTie('unblock', 'community.unblock', person);

export const useRemoveFollower = (person) =>
  useAskedTie('removeFollower', 'community.removeFollower', person);
