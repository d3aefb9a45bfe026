import { REWARD_TYPES } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/layout/Card';
import Chips from '../../components/forms/Chips';
import EmptyState from '../../components/states/EmptyState';
import PagedList from '../../components/layout/PagedList';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import Text from '../../components/basics/Text';
import UnansweredNotices from '../../components/money/UnansweredNotices';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { usePagedRead } from '../../hooks/useRead';
import RewardCard from './RewardCard';

export default function RewardsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const [type, setType] = useState('all');
  const list = usePagedRead('listRewards', type === 'all' ? {} : { type });

  return (
    <Screen title={t('rewards.title')} scroll={false}>
      <PagedList
        list={list}
        header={
          <>
            <UnansweredNotices />
            <Card solid label={t('boarding.points.balance')} style={styles.balance}>
              <Text testID="rewards-balance" variant="hero" tone="onAccent">
                {format.count(me.points)}
              </Text>
            </Card>
            <RowGroup>
              <Row
                icon="gift-outline"
                title={t('rewards.mine.title')}
                onPress={() => navigation.navigate('Redemptions')}
              />
              <Row
                icon="time-outline"
                title={t('rewards.catalog.history')}
                onPress={() => navigation.navigate('Points')}
              />
            </RowGroup>
            <Chips
              layout="scroll"
              label={t('rewards.catalog.filter')}
              value={type}
              onChange={setType}
              options={['all', ...REWARD_TYPES].map((value) => ({
                value,
                label: t(`rewards.types.${value}`),
              }))}
            />
          </>
        }
        renderItem={(reward) => <RewardCard reward={reward} />}
        empty={
          <EmptyState
            icon="gift-outline"
            title={t('rewards.catalog.empty')}
            message={t('rewards.catalog.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  balance: { padding: 20, gap: 4 },
});
