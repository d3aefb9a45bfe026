import { localDate } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import EmptyState from '../../components/states/EmptyState';
import IconDisc from '../../components/basics/IconDisc';
import Line from '../../components/layout/Line';
import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/frame/Screen';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';
import { useLargeText } from '../../hooks/useLargeText';
import { useHomeZone } from '../../hooks/useMe';
import { usePagedRead } from '../../hooks/useRead';
import { api } from '../../services/server/api';
import { markStale } from '../../services/server/reads';
import { tints } from '../../styles/colors';
import { presentNotification } from './kinds';

/** Marks what is shown as read, and gives the ids that were unread at any time during this visit. */
function useReadOnSight(items) {
  const [newIds, setNewIds] = useState([]);
  const justSeen = items.filter(({ id, readAt }) => !readAt && !newIds.includes(id));
  if (justSeen.length > 0) setNewIds([...newIds, ...justSeen.map(({ id }) => id)]);

  const throughId = items.find(({ readAt }) => !readAt)?.id;
  useEffect(() => {
    if (!throughId) return;
    // With no signal they stay unread until the next visit.
    api.markRead({ throughId }).then(
      () => markStale('inbox'),
      () => {},
    );
  }, [throughId]);
  return newIds;
}

function NotificationCard({ notification, isNew }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const { icon, tone, title, body, target } = presentNotification(notification, t, format);

  return (
    <Card
      onPress={target && (() => navigation.navigate(...target))}
      style={[styles.card, isNew && styles.unread]}
    >
      {!isLarge && <IconDisc name={icon} tone={tone} size={36} />}
      <View style={styles.words}>
        <Text variant="bodyStrong">{title}</Text>
        <Text tone="soft">{body}</Text>
        <Line spread wrap style={styles.foot}>
          <Text variant="caption" tone="faint">
            {format.time(notification.createdAt, zone)}
          </Text>
          {isNew && (
            <Text variant="tag" tone="accent">
              {t('account.inbox.new')}
            </Text>
          )}
        </Line>
      </View>
    </Card>
  );
}

export default function InboxScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const list = usePagedRead('listNotifications');
  const newIds = useReadOnSight(list.items);

  return (
    <Screen title={t('common.inbox')} bell={false} scroll={false}>
      <PagedList
        list={list}
        gap={8}
        groupOf={({ createdAt }) => format.day(localDate(Date.parse(createdAt), zone))}
        renderItem={(item) => <NotificationCard notification={item} isNew={newIds.includes(item.id)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('account.inbox.empty')}
            message={t('account.inbox.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 14 },
  unread: { borderColor: tints.accent },
  words: { flex: 1, gap: 2 },
  foot: { marginTop: 2 },
});
