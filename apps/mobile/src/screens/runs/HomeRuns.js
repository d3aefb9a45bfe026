import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Section from '../../components/layout/Section';
import Skeleton from '../../components/states/Skeleton';
import { useRuns } from '../../context/runs';
import { useRead } from '../../hooks/useRead';
import RunCard from './RunCard';
import StartRunButton from './StartRunButton';

export default function HomeRuns() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRead('listRuns', { limit: 1 });
  const latest = useRuns((runs) => runs.unsent[0]) ?? saved.data?.items[0];
  const openHistory = () => navigation.navigate('Runs');

  return (
    <Section title={t('runs.title')} action={{ label: t('runs.history.open'), onPress: openHistory }}>
      {latest && <RunCard run={latest} onPress={openHistory} />}
      {!latest && saved.isPending && <Skeleton heights={[66]} />}
      {!latest && saved.data && (
        <RowGroup>
          <Row icon="walk-outline" tone="soft" title={t('runs.none')} />
        </RowGroup>
      )}
      <StartRunButton kind="secondary" />
    </Section>
  );
}
