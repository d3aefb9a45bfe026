import { useState } from 'react';
import { Navigate } from 'react-router-dom';
import {
  Chips,
  CITY_NAMES,
  Command,
  count,
  FilterBar,
  MAIN_BUTTON,
  Noted,
  Page,
  PagedTable,
  PublishedPill,
  SearchFilter,
  t,
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { AttractionInputs, NEW_ATTRACTION } from './AttractionInputs.jsx';
import { describeKind, describePrices } from './attractionWording.js';

const columns = [
  {
    label: t('common.attraction'),
    render: (place) => (
      <Noted note={describeKind(place)}>
        <TextLink to={`/attractions/${place.id}`}>{place.name}</TextLink>
      </Noted>
    ),
  },
  {
    label: t('common.from'),
    render: (place) => (
      <Noted note={place.hasSamplePrices && t('attractions.samplePrices')}>
        {describePrices(place.fromIdr, place.fromPoints) || t('attractions.nothingOnSale')}
      </Noted>
    ),
  },
  { label: t('attractions.offers'), numeric: true, render: (place) => count(place.offers.length) },
  { label: t('attractions.photos'), numeric: true, render: (place) => count(place.photos.length) },
  {
    label: t('common.status'),
    render: (place) => <PublishedPill published={place.published} otherwise={t('common.draft')} />,
  },
];

export default function AttractionsPage() {
  const [created, setCreated] = useState(null);
  const [filters, setFilters] = useFilters({ search: undefined, city: undefined });
  // Only once the dialog has gone, or its guard would take this for leaving unsaved text.
  if (created) return <Navigate to={`/attractions/${created.id}`} />;
  return (
    <Page
      title={t('common.attractions')}
      intro={t('attractions.intro')}
      actions={
        <Command
          endpoint="createAttraction"
          label={t('attractions.newAttraction')}
          action={t('attractions.saveAsDraft')}
          defaults={NEW_ATTRACTION}
          button={MAIN_BUTTON}
          asksToDiscard
          done={t('common.draftSaved')}
          onDone={setCreated}
        >
          <AttractionInputs />
        </Command>
      }
    >
      <FilterBar>
        <Chips
          label={t('common.city')}
          all={t('common.all')}
          choices={CITY_NAMES}
          value={filters.city}
          onChange={(city) => setFilters({ city })}
        />
        <SearchFilter
          label={t('common.search')}
          placeholder={t('attractions.nameOrDescription')}
          value={filters.search}
          onChange={(search) => setFilters({ search })}
        />
      </FilterBar>
      <PagedTable
        label={t('common.attractions')}
        endpoint="listAllAttractions"
        input={filters}
        columns={columns}
        empty={filters.search || filters.city ? t('attractions.noMatch') : t('attractions.empty')}
      />
    </Page>
  );
}
