import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/buttons/IconButton';
import PagedList from '../../components/layout/PagedList';
import Screen from '../../components/frame/Screen';
import SearchBox from '../../components/forms/SearchBox';
import { PASSING, usePagedRead } from '../../hooks/useRead';
import AttractionCard from './AttractionCard';
import NoPlaces from './NoPlaces';
import PlaceFilters from './PlaceFilters';
import { useCurrentBookings } from './useBookings';

export default function ExploreScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const query = { ...filters, ...(search && { search }) };
  const list = usePagedRead('listAttractions', query, Object.keys(query).length > 0 && PASSING);
  const [nextVisit] = useCurrentBookings().items;

  return (
    <Screen
      title={t('explore.title')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="ticket-outline"
            label={t('pass.tickets.title')}
            onPress={() => navigation.navigate('MyTickets', { bookingId: nextVisit?.id })}
          />
          <IconButton
            icon="map-outline"
            label={t('explore.map.title')}
            onPress={() => navigation.navigate('ExploreMap', filters)}
          />
        </>
      }
    >
      <PagedList
        list={list}
        gap={14}
        renderItem={(place) => <AttractionCard place={place} />}
        header={
          <>
            <SearchBox label={t('explore.list.search')} onSearch={setSearch} />
            <PlaceFilters filters={filters} onChange={setFilters} />
          </>
        }
        empty={<NoPlaces filters={filters} search={search} onClear={() => setFilters({})} />}
      />
    </Screen>
  );
}
