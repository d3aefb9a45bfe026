import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chips from '../../../components/forms/Chips';
import EmptyState from '../../../components/states/EmptyState';
import PagedList from '../../../components/layout/PagedList';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { useRides } from '../../../context/rides';
import { useFormat } from '../../../hooks/useFormat';
import { SHOWN_NETWORKS } from '../../../hooks/useNetworks';
import { usePagedRead } from '../../../hooks/useRead';
import TripRow from './TripRow';

const BOTH = 'both';

const byLatestDay = (a, b) => Date.parse(b.date) - Date.parse(a.date);

export default function TripsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [filter, setFilter] = useState(BOTH);
  const list = usePagedRead('listTrips', filter === BOTH ? {} : { networkCode: filter });
  const queuedRide = useRides((rides) => rides.queued?.ride);
  const pending = [BOTH, queuedRide?.networkCode].includes(filter) && queuedRide;

  // With no signal and no stored list, the phone's copy of the pass still has the last day's rides.
  const recent = useRides((rides) => rides.snapshot?.trips);
  const kept = (list.isError && !list.data && recent) || [];

  const days = list.data?.pages.flatMap((page) => page.days) ?? [];
  // Bali's day begins an hour before Jogja's, so the order of time is not quite that of days.
  const items = useMemo(() => [...list.items].sort(byLatestDay), [list.items]);
  const opensDay = new Set(items.filter((trip, index, all) => trip.date !== all[index - 1]?.date));
  const options = [
    { value: BOTH, label: t('boarding.trips.all') },
    ...SHOWN_NETWORKS.map((code) => ({ value: code, label: format.network(code) })),
  ];

  return (
    <Screen title={t('pass.trips')} scroll={false}>
      <PagedList
        list={{ ...list, items }}
        gap={8}
        header={
          <>
            <Chips
              layout="fill"
              label={t('common.network')}
              options={options}
              value={filter}
              onChange={setFilter}
            />
            {pending && (
              <TripRow trip={pending} onPress={() => navigation.navigate('Proof', { rideId: pending.id })} />
            )}
            {kept
              .filter((trip) => [BOTH, trip.networkCode].includes(filter))
              .map((trip) => (
                <TripRow key={trip.id} trip={trip} />
              ))}
          </>
        }
        renderItem={(trip) => (
          <ListedTrip
            trip={trip}
            day={opensDay.has(trip) && days.find((day) => day.date === trip.date)}
            navigation={navigation}
          />
        )}
        empty={
          pending ? null : (
            <EmptyState
              icon="bus-outline"
              title={
                filter === BOTH
                  ? t('boarding.trips.empty')
                  : t('boarding.trips.emptyIn', { network: format.network(filter) })
              }
              message={t('boarding.trips.emptyHelp')}
              action={{ label: t('common.scanToBoard'), onPress: () => navigation.navigate('Scan') }}
            />
          )
        }
      />
    </Screen>
  );
}

const ListedTrip = memo(function ListedTrip({ trip, day, navigation }) {
  return (
    <>
      {day && <DayHeading {...day} />}
      <TripRow trip={trip} onPress={() => navigation.navigate('Trip', { tripId: trip.id })} />
    </>
  );
});

function DayHeading({ date, rides, fareIdr, points }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.day}>
      <Text role="heading" aria-level={2} variant="label" tone="soft">
        {format.day(date)}
      </Text>
      <Text variant="bodyStrong">
        {t('boarding.trips.dayTotal', { count: rides, fare: format.idr(fareIdr), points })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: 2, marginTop: 12, marginBottom: 10, marginHorizontal: 4 },
});
