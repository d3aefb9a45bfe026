import { localDate, POINTS_PER_RIDE } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/layout/Card';
import EmptyState from '../../../components/states/EmptyState';
import LedgerRow from '../../../components/money/LedgerRow';
import PagedList from '../../../components/layout/PagedList';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useHomeZone, useMe } from '../../../hooks/useMe';
import { usePagedRead } from '../../../hooks/useRead';
import { REASON_ICONS } from '../../rewards/rewardWords';

export default function PointsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const zone = useHomeZone();
  const list = usePagedRead('listPoints');

  return (
    <Screen title={t('boarding.points.title')} scroll={false}>
      <PagedList
        list={list}
        gap={8}
        header={
          <Card solid label={t('boarding.points.balance')} style={{ padding: 20, gap: 4 }}>
            <Text testID="points-balance" variant="hero" tone="onAccent">
              {format.count(me.points)}
            </Text>
            <Text variant="bodyStrong" tone="onAccentSoft">
              {t('account.home.level', me)} · {format.count(me.xp)} XP
            </Text>
          </Card>
        }
        groupOf={(line) => format.day(localDate(Date.parse(line.createdAt), zone))}
        renderItem={({ reason, delta, balanceAfter, refId, createdAt }) => (
          <RowGroup>
            <LedgerRow
              testID="points-entry"
              icon={REASON_ICONS[reason]}
              tone={delta > 0 ? 'good' : 'soft'}
              title={t(`boarding.points.reasons.${reason === 'refund' && delta < 0 ? 'takenBack' : reason}`)}
              subtitle={format.time(createdAt, zone)}
              amount={`${delta < 0 ? '−' : '+'}${format.count(Math.abs(delta))}`}
              amountTone={delta > 0 ? 'good' : 'plain'}
              note={format.points(balanceAfter)}
              onPress={reason === 'trip' ? () => navigation.navigate('Trip', { tripId: refId }) : undefined}
            />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('boarding.points.empty')}
            message={t('boarding.points.emptyHelp', { points: POINTS_PER_RIDE })}
            action={{ label: t('common.scanToBoard'), onPress: () => navigation.navigate('Scan') }}
          />
        }
      />
    </Screen>
  );
}
