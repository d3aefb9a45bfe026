import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import Loaded from '../../../components/states/Loaded';
import NetworkChips from '../../../components/forms/NetworkChips';
import RouteBadge from '../../../components/facts/RouteBadge';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import SearchBox from '../../../components/forms/SearchBox';
import { useFormat } from '../../../hooks/useFormat';
import { useChosenNetwork } from '../../../hooks/useNetworks';
import { searchRoutes } from '../../../utils/routeSearch';
import { useOwnFare } from './useOwnFare';
import { useRouteGuide } from './useRouteGuide';

export default function RouteSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [networkCode, chooseNetwork] = useChosenNetwork();
  const [typed, setTyped] = useState('');
  const guide = useRouteGuide(networkCode);
  const ownFareOf = useOwnFare(networkCode);
  const found = useMemo(() => searchRoutes(guide.data ?? [], typed), [guide.data, typed]);

  function describe(route, stop) {
    if (stop) return t('pass.routes.callsAt', { stop: stop.name });
    const count = route.directions[0]?.stops.length;
    const fare = route.fareIdr !== null && format.idr(ownFareOf(route.fareIdr));
    return [count && t('pass.routes.stops', { count }), fare].filter(Boolean).join(' · ');
  }

  return (
    <Screen title={t('pass.routes.title')}>
      <NetworkChips value={networkCode} onChange={chooseNetwork} />
      <SearchBox label={t('pass.routes.search')} onSearch={setTyped} />
      <Loaded query={guide} skeleton={[360]}>
        {() =>
          found.length === 0 ? (
            <EmptyState
              icon="search-outline"
              title={t('pass.routes.empty')}
              message={t('pass.routes.emptyHelp', { network: format.network(networkCode) })}
            />
          ) : (
            <RowGroup>
              {found.map(({ route, stop }) => (
                <Row
                  key={route.id}
                  leading={<RouteBadge code={route.code} color={route.color} />}
                  title={route.name}
                  subtitle={describe(route, stop)}
                  onPress={() =>
                    navigation.navigate('Route', { networkCode, routeId: route.id, stopId: stop?.id })
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
