import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/states/EmptyState';
import PagedList from '../../components/layout/PagedList';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import StatusPill from '../../components/facts/StatusPill';
import { useFormat } from '../../hooks/useFormat';
import { useHomeZone } from '../../hooks/useMe';
import { usePagedRead } from '../../hooks/useRead';
import RewardPicture from './RewardPicture';
import { STATUS_LOOKS } from './rewardWords';

export default function RedemptionsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const list = usePagedRead('listRedemptions');

  return (
    <Screen title={t('rewards.mine.title')} scroll={false}>
      <PagedList
        list={list}
        gap={8}
        renderItem={({ id, reward, status, createdAt }) => (
          <RowGroup>
            <Row
              leading={<RewardPicture reward={reward} size={44} />}
              title={reward.name}
              subtitle={format.date(createdAt, zone)}
              trailing={
                <StatusPill label={t(`rewards.statuses.${status}`)} tone={STATUS_LOOKS[status].tone} />
              }
              onPress={() => navigation.navigate('Redemption', { redemptionId: id })}
            />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon="gift-outline"
            title={t('rewards.mine.empty')}
            message={t('rewards.mine.emptyHelp')}
            action={{ label: t('rewards.mine.browse'), onPress: () => navigation.popTo('Rewards') }}
          />
        }
      />
    </Screen>
  );
}
