import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/states/EmptyState';
import Loaded from '../../components/states/Loaded';
import Screen from '../../components/frame/Screen';

/** A copy on the phone must not outlive a deletion, a block or a hiding. */
export const isAtHand = (query) => query.data !== undefined && query.error?.code !== 'not_found';

/** The screen of a post or a person that is not at hand: loading, out of reach, or gone. */
export default function Missing({ title, query, words }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {query.error?.code === 'not_found' ? (
        <EmptyState
          icon="eye-off-outline"
          tone="soft"
          title={t(`${words}.title`)}
          message={t(`${words}.help`)}
        />
      ) : (
        <Loaded query={query} skeleton={[200, 76]} />
      )}
    </Screen>
  );
}
