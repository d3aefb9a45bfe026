import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconDisc from '../../components/IconDisc';
import Line from '../../components/Line';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import StatusPill from '../../components/StatusPill';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useHomeZone } from '../../hooks/useMe';
import { usePagedRead } from '../../hooks/useRead';
import { api } from '../../services/api';
import { markStale } from '../../services/reads';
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

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useHomeZone();
  const list = usePagedRead('listNotifications');
  const newIds = useReadOnSight(list.items);

  function renderNotification(notification) {
    const { icon, tone, title, body, target } = presentNotification(notification, t, format);
    return (
      <Card onPress={target && (() => navigation.navigate(...target))} style={styles.card}>
        <IconDisc name={icon} tone={tone} />
        <View style={styles.words}>
          <Line spread wrap gap={8}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            {newIds.includes(notification.id) && <StatusPill tone="accent" label={t('account.inbox.new')} />}
          </Line>
          <Text tone="soft">{body}</Text>
          <Text variant="caption" tone="faint">
            {format.dateTime(notification.createdAt, zone)}
          </Text>
        </View>
      </Card>
    );
  }

  return (
    <Screen title={t('common.inbox')} bell={false} scroll={false}>
      <PagedList
        list={list}
        renderItem={renderNotification}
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
  card: { flexDirection: 'row' },
  words: { flex: 1, gap: 4 },
  title: { flexShrink: 1 },
});
