import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import PagedList from '../../../components/layout/PagedList';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import SearchBox from '../../../components/forms/SearchBox';
import { PASSING, usePagedRead } from '../../../hooks/useRead';
import { useEntries } from '../entry/useEntries';
import EventCard from './EventCard';
import FilterBar from './FilterBar';
import { countFilters, NO_FILTERS, queryOf } from './filters';

export default function EventsScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const hasFilters = countFilters(filters) > 0;
  const isNarrowed = hasFilters || search !== '';
  const list = usePagedRead('listEvents', queryOf(search, filters), isNarrowed && PASSING);
  const { upcoming } = useEntries();

  return (
    <Screen title={t('events.title')} scroll={false}>
      <PagedList
        list={list}
        gap={14}
        renderItem={(event) => <EventCard event={event} />}
        header={
          <>
            <RowGroup>
              <Row
                icon="ribbon-outline"
                title={t('events.mine.title')}
                subtitle={
                  upcoming.length > 0
                    ? t('events.mine.coming', { count: upcoming.length })
                    : t('events.mine.holds')
                }
                onPress={() => navigation.navigate('MyEvents')}
              />
            </RowGroup>
            <SearchBox label={t('events.list.search')} onSearch={setSearch} />
            <FilterBar filters={filters} onChange={setFilters} />
          </>
        }
        empty={
          <EmptyState
            icon={isNarrowed ? 'search-outline' : 'flag-outline'}
            title={t(isNarrowed ? 'events.list.noMatch' : 'events.list.empty')}
            message={t(isNarrowed ? 'events.list.noMatchHelp' : 'events.list.emptyHelp')}
            action={
              hasFilters
                ? {
                    label: t('events.filters.clear'),
                    kind: 'secondary',
                    onPress: () => setFilters(NO_FILTERS),
                  }
                : {
                    label: t('events.list.seePast'),
                    kind: 'secondary',
                    onPress: () => setFilters({ ...NO_FILTERS, when: 'past' }),
                  }
            }
          />
        }
      />
    </Screen>
  );
}
