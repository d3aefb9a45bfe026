import { networkOfCity } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Line from '../../../components/layout/Line';
import Notice from '../../../components/states/Notice';
import RouteBadge from '../../../components/facts/RouteBadge';
import RowGroup from '../../../components/layout/RowGroup';
import Section from '../../../components/layout/Section';
import Text from '../../../components/basics/Text';
import Touchable from '../../../components/basics/Touchable';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { TOUCH_TARGET } from '../../../styles/metrics';

const toNearestTen = (distanceM) => Math.max(10, Math.round(distanceM / 10) * 10);

/** The organiser's free rides, and the stops nearest the venue. */
export default function GettingThere({ event }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nearby = useRead('getNearbyStops', { id: event.id }).data;
  const hasStops = nearby?.stops.length > 0;
  if (!hasStops && !event.freeRides) return null;

  return (
    <Section title={t('events.bus.title')}>
      {event.freeRides && (
        <Notice
          tone="good"
          icon="bus-outline"
          title={t('events.bus.bibIsTicket')}
          message={[
            t('events.bus.freeOn', { network: format.network(networkOfCity(event.city)) }),
            ...event.freeRideDates.map(format.day),
          ].join('\n')}
        />
      )}
      {hasStops && (
        <RowGroup>
          {nearby.stops.map((stop) => (
            <NearbyStop key={stop.id} stop={stop} networkCode={nearby.networkCode} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

function NearbyStop({ stop, networkCode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <View style={styles.stop}>
      <Line spread wrap>
        <Text variant="bodyStrong" style={styles.name}>
          {stop.name}
        </Text>
        <Text variant="caption" tone="soft">
          {t('events.bus.away', { distance: format.distance(toNearestTen(stop.distanceM)) })}
        </Text>
      </Line>
      <Line wrap gap={8}>
        {stop.routes.map((route) => (
          <Touchable
            key={route.code}
            aria-label={`${route.code}: ${route.name}`}
            onPress={() =>
              navigation.navigate('Route', { networkCode, routeId: route.id, stopId: route.stopId })
            }
            style={styles.route}
          >
            <RouteBadge code={route.code} color={route.color} />
          </Touchable>
        ))}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { paddingTop: 12, paddingBottom: 8, gap: 4 },
  name: { flexShrink: 1 },
  route: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
