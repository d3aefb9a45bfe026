import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import AgeNote from '../../../components/states/AgeNote';
import EmptyState from '../../../components/states/EmptyState';
import Loaded from '../../../components/states/Loaded';
import RouteBadge from '../../../components/facts/RouteBadge';
import RouteMap from '../../../components/map/RouteMap';
import Row from '../../../components/layout/Row';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useChosenNetwork, useNetwork } from '../../../hooks/useNetworks';
import { gutters } from '../../../styles/metrics';
import DirectionChips from './DirectionChips';
import StopRow from './StopRow';
import { useOwnFare } from './useOwnFare';
import { useRouteGuide } from './useRouteGuide';

const MAP_SHARE_OF_HEIGHT = 0.3;
const ROOM_ABOVE_STOP = 60;

export default function RouteDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  const [networkCode] = useChosenNetwork(params.networkCode);
  const guide = useRouteGuide(networkCode);
  const route = guide.data?.find(({ id }) => id === params.routeId);

  if (route) return <RouteDetail guide={guide} route={route} soughtStopId={params.stopId} />;
  return (
    <Screen title={t('pass.routes.title')}>
      <Loaded query={guide} skeleton={[220, 300]}>
        {() => <EmptyState icon="map-outline" title={t('pass.routes.gone')} />}
      </Loaded>
    </Screen>
  );
}

function RouteDetail({ guide, route, soughtStopId }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { height } = useWindowDimensions();
  const network = useNetwork(route.networkCode);
  const ownFareOf = useOwnFare(route.networkCode);
  const list = useRef(null);
  const [stopId, setStopId] = useState(soughtStopId);
  const soughtWay = route.directions.findIndex(({ stopIds }) => stopIds.includes(soughtStopId));
  const [way, setWay] = useState(Math.max(0, soughtWay));

  const { stops = [], shape } = route.directions[way] ?? {};
  const isEnd = (index) => index === 0 || index === stops.length - 1;
  const soughtIndex = way === soughtWay ? stops.findIndex(({ id }) => id === soughtStopId) : -1;
  const showSoughtStop = ({ nativeEvent }) =>
    list.current.scrollTo({ y: nativeEvent.layout.y - ROOM_ABOVE_STOP, animated: false });

  function describeFare(fullIdr) {
    const [fare, full] = [format.idr(ownFareOf(fullIdr)), format.idr(fullIdr)];
    return t(fare === full ? 'pass.routes.fare' : 'pass.routes.ownFare', { fare, full });
  }
  const terms = [
    route.fareIdr !== null && describeFare(route.fareIdr),
    network?.transferMinutes && t('pass.routes.transfer', { minutes: network.transferMinutes }),
    network?.dailyCapIdr && t('pass.routes.cap', { cap: format.idr(network.dailyCapIdr) }),
  ];

  return (
    <Screen title={t('pass.routes.one', { code: route.code })} scroll={false}>
      <View style={styles.map}>
        <RouteMap
          label={t('pass.routes.map', { code: route.code })}
          height={Math.round(height * MAP_SHARE_OF_HEIGHT)}
          path={shape?.map(([lat, lng]) => ({ lat, lng })) ?? stops}
          pins={stops.map((stop, index) => ({ ...stop, major: isEnd(index) }))}
          chosenPin={stops.find(({ id }) => id === stopId)}
        />
      </View>
      <ScrollView ref={list} contentContainerStyle={styles.list}>
        <View style={styles.about}>
          <AgeNote query={guide} />
          <Row
            leading={<RouteBadge code={route.code} color={route.color} />}
            title={route.name}
            subtitle={terms.filter(Boolean).join(' · ')}
          />
          {route.directions.length > 1 && (
            <DirectionChips directions={route.directions} value={way} onChange={setWay} />
          )}
          <Text variant="label" tone="soft" style={styles.count}>
            {stops.length > 0 ? t('pass.routes.stops', { count: stops.length }) : t('pass.routes.noStops')}
          </Text>
        </View>
        {stops.map((stop, index) => (
          <StopRow
            key={`${way}-${index}`}
            stop={stop}
            otherRoutes={[...stop.routeCodes].filter((code) => code !== route.code)}
            first={index === 0}
            last={index === stops.length - 1}
            chosen={stop.id === stopId}
            onPress={() => setStopId(stop.id)}
            onLayout={index === soughtIndex ? showSoughtStop : undefined}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { paddingHorizontal: gutters.list, paddingBottom: 4 },
  list: { paddingHorizontal: gutters.form, paddingBottom: 24 },
  about: { gap: 4 },
  count: { marginTop: 12, marginBottom: 4 },
});
