import { Button, Typography } from '@mui/material';
import { Link, useNavigate, useParams } from 'react-router-dom';
import { useRead } from '../../api/reads.js';
import {
  Columns,
  Command,
  Facts,
  Loaded,
  MAIN_BUTTON,
  Page,
  Panel,
  PublishedPill,
  Section,
  SIDE_BUTTON,
} from '../../kit/index.js';
import { AttractionInputs, detailsOf } from './AttractionInputs.jsx';
import { describeKind, SCENE_NAMES, WEEKDAY_NAMES } from './attractionWording.js';
import { Closures } from './Closures.jsx';
import { Offers } from './Offers.jsx';
import { Photos } from './Photos.jsx';

function Actions({ attraction: { id, name, published, fromIdr, fromPoints } }) {
  const navigate = useNavigate();
  const onceShown =
    fromIdr || fromPoints
      ? 'Riders can find and book it at once.'
      : 'Riders will see it, but it has no offer on sale.';
  return (
    <>
      <Button component={Link} to={`/bookings?attractionId=${id}`}>
        Bookings
      </Button>
      {!published && (
        <Command
          endpoint="deleteAttraction"
          input={{ id }}
          label="Delete"
          title={`Delete ${name}?`}
          danger
          button={SIDE_BUTTON}
          confirm={() => 'It goes with its offers, and cannot be brought back.'}
          done="Attraction deleted"
          onDone={() => navigate('/attractions')}
        />
      )}
      <Command
        endpoint="updateAttraction"
        input={{ id, published: !published }}
        label={published ? 'Withdraw' : 'Publish'}
        title={`${published ? 'Withdraw' : 'Publish'} ${name}?`}
        danger={published}
        button={published ? SIDE_BUTTON : MAIN_BUTTON}
        confirm={() =>
          published ? 'It leaves the app and its sales stop. Bookings already made stand.' : onceShown
        }
        done={published ? 'Attraction withdrawn' : 'Attraction published'}
      />
    </>
  );
}

function Details({ attraction }) {
  const { id, description, hours, lastEntry, closedWeekdays, lat, lng, scene, timeZone } = attraction;
  return (
    <Section
      title="Details"
      actions={
        <Command
          endpoint="updateAttraction"
          input={{ id }}
          label="Edit details"
          action="Save"
          defaults={detailsOf(attraction)}
          asksToDiscard
          done="Details saved"
        >
          <AttractionInputs hasSamplePrices={attraction.hasSamplePrices} />
        </Command>
      }
    >
      <Panel sx={{ pb: 1 }}>
        <Typography variant="body2" sx={{ mb: 1, whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
          {description}
        </Typography>
        <Facts
          of={{
            'Time zone': timeZone,
            'Opening hours': hours,
            'Last entry': lastEntry && `${lastEntry} ${timeZone}`,
            Closed: closedWeekdays.map((weekday) => WEEKDAY_NAMES[weekday]).join(', '),
            Position: `${lat}, ${lng}`,
            'Cover art': SCENE_NAMES[scene],
            Prices: attraction.hasSamplePrices && 'Marked as samples',
          }}
        />
      </Panel>
    </Section>
  );
}

export default function AttractionPage() {
  const query = useRead('getAnyAttraction', { id: useParams().id });
  const { data: attraction } = query;
  return (
    <Page
      title={attraction?.name ?? 'Attraction'}
      back={{ to: '/attractions', label: 'Attractions' }}
      intro={
        attraction && (
          <>
            {describeKind(attraction)} <PublishedPill published={attraction.published} otherwise="Draft" />
          </>
        )
      }
      actions={attraction && <Actions attraction={attraction} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            <Offers attraction={attraction} />
            <Columns sx={{ alignItems: 'start' }}>
              <Details attraction={attraction} />
              <Closures attraction={attraction} />
            </Columns>
            <Photos attraction={attraction} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
