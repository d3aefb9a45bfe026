import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/buttons/Button';
import Loaded from '../../components/states/Loaded';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import { usePagedRead } from '../../hooks/useRead';
import RunCard from './RunCard';

const RUNS_AT_A_TIME = 10;

/** For a profile: someone's runs that the viewer may see. */
export default function UserRuns({ userId }) {
  const { t } = useTranslation();
  const list = usePagedRead('listUserRuns', { id: userId, limit: RUNS_AT_A_TIME });
  const none = (
    <RowGroup>
      <Row icon="walk-outline" tone="soft" title={t('runs.noneShared')} />
    </RowGroup>
  );

  return (
    <View style={{ gap: 10 }}>
      <Loaded query={list} skeleton={[98]} showAge={false}>
        {() => (list.items.length === 0 ? none : list.items.map((run) => <RunCard key={run.id} run={run} />))}
      </Loaded>
      {list.hasNextPage && (
        <Button
          kind="quiet"
          size="small"
          label={t('runs.more')}
          busy={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
        />
      )}
    </View>
  );
}
