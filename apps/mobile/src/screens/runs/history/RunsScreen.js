import { localMonth, RUN_POINTS_PER_DAY } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import Loaded from '../../../components/states/Loaded';
import PagedList from '../../../components/layout/PagedList';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import { useRuns } from '../../../context/runs';
import { useFormat } from '../../../hooks/useFormat';
import { useHomeZone } from '../../../hooks/useMe';
import { usePagedRead, useRead } from '../../../hooks/useRead';
import RunCard from '../RunCard';
import StartRunButton from '../StartRunButton';
import PersonalBests from './PersonalBests';
import Totals from './Totals';

export default function RunsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const list = usePagedRead('listRuns');
  const stats = useRead('getRunStats');
  const unsent = useRuns((runs) => runs.unsent);

  const header = (
    <>
      {unsent.map((run) => (
        <RunCard key={run.id} run={run} />
      ))}
      {list.items.length > 0 && (
        <Loaded query={stats} skeleton={[280]} showAge={false}>
          {(data) => (
            <>
              <Totals stats={data} />
              <PersonalBests bests={data.bests} />
            </>
          )}
        </Loaded>
      )}
      <RowGroup>
        <Row
          icon="sync-outline"
          title={t('runs.connections.title')}
          subtitle={t('runs.connections.summary')}
          onPress={() => navigation.navigate('Connections')}
        />
      </RowGroup>
    </>
  );

  return (
    <Screen title={t('runs.history.title')} scroll={false} footer={<StartRunButton />}>
      <PagedList
        list={list}
        header={header}
        groupOf={(run) => format.month(localMonth(Date.parse(run.startedAt), zone))}
        renderItem={(run) => <RunCard run={run} />}
        empty={
          unsent.length > 0 ? null : (
            <EmptyState
              icon="walk-outline"
              title={t('runs.none')}
              message={t('runs.noneHelp', { most: RUN_POINTS_PER_DAY })}
            />
          )
        }
      />
    </Screen>
  );
}
