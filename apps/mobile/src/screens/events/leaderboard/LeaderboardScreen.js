import { MINUTE_MS } from '@bus-ticket-running/rules';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chips from '../../../components/forms/Chips';
import EmptyState from '../../../components/states/EmptyState';
import Loaded from '../../../components/states/Loaded';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import Tabs from '../../../components/layout/Tabs';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedRead, useRead, useWatch } from '../../../hooks/useRead';
import { nameOfCategory, wordRanked } from '../eventWords';
import RankRow from './RankRow';

const SCOPES = ['all', 'friends'];
const LIVE = { staleTime: 0, gcTime: MINUTE_MS };

export default function LeaderboardScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useRead('getEvent', { id: params.eventId });
  useWatch('leaderboard', params.eventId);

  if (query.data) return <Leaderboard event={query.data} askedCode={params.categoryCode} />;
  return (
    <Screen title={t('events.board.title')}>
      <Loaded query={query} />
    </Screen>
  );
}

function Leaderboard({ event, askedCode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [code, setCode] = useState(askedCode ?? event.myRegistration?.categoryCode);
  const [scope, setScope] = useState('all');
  const category = event.categories.find((each) => each.code === code) ?? event.categories[0];
  const list = usePagedRead('getLeaderboard', { id: event.id, categoryCode: category.code, scope }, LIVE);
  const { own, finishers } = list.data?.pages[0] ?? {};
  const ownId = own?.userId;
  const row = useCallback(
    (entry) => (
      <RankRow
        entry={entry}
        kind={event.kind}
        distanceM={category.distanceM}
        isOwn={entry.userId === ownId}
      />
    ),
    [event.kind, category.distanceM, ownId],
  );
  const hasNoFriends = scope === 'friends' && finishers > 0;

  return (
    <Screen
      title={t('events.board.title')}
      scroll={false}
      footer={own && finishers > 1 && <View testID="own-rank">{row(own)}</View>}
    >
      <Tabs
        value={scope}
        onChange={setScope}
        options={SCOPES.map((value) => ({ value, label: t(`events.board.scopes.${value}`) }))}
      />
      <PagedList
        key={scope}
        list={list}
        keyExtractor={(entry) => entry.userId}
        gap={8}
        renderItem={row}
        header={
          <>
            <View style={styles.words}>
              <Text variant="strong">{event.name}</Text>
              <Text variant="caption" tone="soft">
                {[
                  format.distance(category.distanceM),
                  finishers > 0 && wordRanked(event, finishers, t, format),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
            {event.categories.length > 1 && (
              <Chips
                label={t('events.details.categoryCode')}
                layout="scroll"
                value={category.code}
                onChange={setCode}
                options={event.categories.map((each) => ({ value: each.code, label: nameOfCategory(each) }))}
              />
            )}
          </>
        }
        empty={
          hasNoFriends ? (
            <EmptyState
              icon="people-outline"
              title={t('events.board.noFriends')}
              message={t('events.board.noFriendsHelp')}
              action={{
                label: t('events.board.seeEveryone'),
                kind: 'secondary',
                onPress: () => setScope('all'),
              }}
            />
          ) : (
            <EmptyState
              icon="podium-outline"
              title={t('events.board.empty')}
              message={t('events.board.emptyHelp')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: 4, paddingTop: 4 },
});
