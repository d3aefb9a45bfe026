import { localDate } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/layout/Card';
import EmptyState from '../../components/states/EmptyState';
import LedgerRow from '../../components/money/LedgerRow';
import PagedList from '../../components/layout/PagedList';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import Tabs from '../../components/layout/Tabs';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { useHomeZone, useMe } from '../../hooks/useMe';
import { usePagedRead } from '../../hooks/useRead';
import BadgeCard from './BadgeCard';
import LevelBar from './LevelBar';
import { REASON_ICONS } from './rewardWords';

const share = ({ progress, threshold }) => progress / threshold;
/** The latest earned, then the nearest to being earned. */
const byStanding = (a, b) => (b.earnedAt ?? '').localeCompare(a.earnedAt ?? '') || share(b) - share(a);

export default function AchievementsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const me = useMe();
  const [tab, setTab] = useState('badges');
  const badges = usePagedRead('listBadges', {}, { staleTime: 0 });
  const history = usePagedRead('listXp', {}, { enabled: tab === 'history' });

  const lists = {
    badges: {
      list: { ...badges, items: [...badges.items].sort(byStanding) },
      groupOf: ({ earnedAt }) => t(earnedAt ? 'rewards.achievements.earned' : 'rewards.achievements.locked'),
      renderItem: (badge) => <BadgeCard badge={badge} />,
      empty: (
        <EmptyState
          icon="trophy-outline"
          title={t('rewards.achievements.noBadges')}
          message={t('rewards.achievements.noBadgesHelp')}
        />
      ),
    },
    history: {
      list: history,
      groupOf: ({ createdAt }) => format.day(localDate(Date.parse(createdAt), zone)),
      renderItem: (line) => <XpRow line={line} />,
      empty: (
        <EmptyState
          icon="trending-up-outline"
          title={t('rewards.achievements.noXp')}
          action={{ label: t('common.scanToBoard'), onPress: () => navigation.navigate('Scan') }}
        />
      ),
    },
  };

  return (
    <Screen title={t('rewards.achievements.title')} scroll={false}>
      <PagedList
        {...lists[tab]}
        gap={8}
        header={
          <>
            <Card>
              <Text variant="hero" tone="accent">
                {t('account.home.level', me)}
              </Text>
              <LevelBar progress={me} />
              <Text tone="soft">{t('rewards.achievements.xpHelp')}</Text>
            </Card>
            <Tabs
              value={tab}
              onChange={setTab}
              options={Object.keys(lists).map((value) => ({
                value,
                label: t(`rewards.achievements.${value}`),
              }))}
            />
          </>
        }
      />
    </Screen>
  );
}

function XpRow({ line: { reason, xpDelta, xpAfter, createdAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const isGain = xpDelta > 0;
  return (
    <RowGroup>
      <LedgerRow
        testID="xp-entry"
        icon={REASON_ICONS[reason]}
        tone={isGain ? 'good' : 'soft'}
        title={t(isGain ? `boarding.points.reasons.${reason}` : 'rewards.achievements.takenBack')}
        subtitle={format.time(createdAt, zone)}
        amount={`${isGain ? '+' : '−'}${format.count(Math.abs(xpDelta))}`}
        amountTone={isGain ? 'good' : 'plain'}
        note={`${format.count(xpAfter)} XP`}
      />
    </RowGroup>
  );
}
