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
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { AttractionInputs, NEW_ATTRACTION } from './AttractionInputs.jsx';
import { describeKind, describePrices } from './attractionWording.js';

const columns = [
  {
    label: 'Attraction',
    render: (place) => (
      <Noted note={describeKind(place)}>
        <TextLink to={`/attractions/${place.id}`}>{place.name}</TextLink>
      </Noted>
    ),
  },
  {
    label: 'From',
    render: (place) => (
      <Noted note={place.hasSamplePrices && 'Sample prices'}>
        {describePrices(place.fromIdr, place.fromPoints) || 'Nothing on sale'}
      </Noted>
    ),
  },
  { label: 'Offers', numeric: true, render: (place) => count(place.offers.length) },
  { label: 'Photos', numeric: true, render: (place) => count(place.photos.length) },
  { label: 'Status', render: (place) => <PublishedPill published={place.published} otherwise="Draft" /> },
];

export default function AttractionsPage() {
  const [created, setCreated] = useState(null);
  const [filters, setFilters] = useFilters({ search: undefined, city: undefined });
  // Only once the dialog has gone, or its guard would take this for leaving unsaved text.
  if (created) return <Navigate to={`/attractions/${created.id}`} />;
  return (
    <Page
      title="Attractions"
      intro="The places in the app's Explore tab. Riders see only those that are published."
      actions={
        <Command
          endpoint="createAttraction"
          label="New attraction"
          action="Save as draft"
          defaults={NEW_ATTRACTION}
          button={MAIN_BUTTON}
          asksToDiscard
          done="Draft saved"
          onDone={setCreated}
        >
          <AttractionInputs />
        </Command>
      }
    >
      <FilterBar>
        <Chips
          label="City"
          all="All"
          choices={CITY_NAMES}
          value={filters.city}
          onChange={(city) => setFilters({ city })}
        />
        <SearchFilter
          label="Search"
          placeholder="Name or description"
          value={filters.search}
          onChange={(search) => setFilters({ search })}
        />
      </FilterBar>
      <PagedTable
        label="Attractions"
        endpoint="listAllAttractions"
        input={filters}
        columns={columns}
        empty={
          filters.search || filters.city
            ? 'No attraction matches these filters.'
            : 'No attractions yet. Choose New attraction to draft your first.'
        }
      />
    </Page>
  );
}
