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
  t,
} from '../../kit/index.js';
import { AttractionInputs, detailsOf } from './AttractionInputs.jsx';
import { describeKind, SCENE_NAMES, WEEKDAY_NAMES } from './attractionWording.js';
import { Closures } from './Closures.jsx';
import { Offers } from './Offers.jsx';
import { Photos } from './Photos.jsx';

function Actions({ attraction: { id, name, published, fromIdr, fromPoints } }) {
  const navigate = useNavigate();
  const onceShown =
    fromIdr || fromPoints ? t('attractions.publishConfirm') : t('attractions.publishWithoutOffer');
  return (
    <>
      <Button component={Link} to={`/bookings?attractionId=${id}`}>
        {t('common.bookings')}
      </Button>
      {!published && (
        <Command
          endpoint="deleteAttraction"
          input={{ id }}
          label={t('common.delete')}
          title={t('common.deleteName', { name })}
          danger
          button={SIDE_BUTTON}
          confirm={() => t('attractions.deleteConfirm')}
          done={t('attractions.attractionDeleted')}
          onDone={() => navigate('/attractions')}
        />
      )}
      <Command
        endpoint="updateAttraction"
        input={{ id, published: !published }}
        label={published ? t('attractions.withdraw') : t('common.publish')}
        title={`${published ? t('attractions.withdraw') : t('common.publish')} ${name}?`}
        danger={published}
        button={published ? SIDE_BUTTON : MAIN_BUTTON}
        confirm={() => (published ? t('attractions.withdrawConfirm') : onceShown)}
        done={published ? t('attractions.attractionWithdrawn') : t('attractions.attractionPublished')}
      />
    </>
  );
}

function Details({ attraction }) {
  const { id, description, hours, lastEntry, closedWeekdays, lat, lng, scene, timeZone } = attraction;
  return (
    <Section
      title={t('common.details')}
      actions={
        <Command
          endpoint="updateAttraction"
          input={{ id }}
          label={t('attractions.editDetails')}
          action={t('common.save')}
          defaults={detailsOf(attraction)}
          asksToDiscard
          done={t('attractions.detailsSaved')}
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
            [t('common.timeZone')]: timeZone,
            [t('attractions.openingHours')]: hours,
            [t('attractions.lastEntry')]: lastEntry && `${lastEntry} ${timeZone}`,
            [t('attractions.closed')]: closedWeekdays.map((weekday) => WEEKDAY_NAMES[weekday]).join(', '),
            [t('attractions.position')]: `${lat}, ${lng}`,
            [t('attractions.coverArt')]: SCENE_NAMES[scene],
            [t('common.prices')]: attraction.hasSamplePrices && t('attractions.markedAsSamples'),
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
      title={attraction?.name ?? t('common.attraction')}
      back={{ to: '/attractions', label: t('common.attractions') }}
      intro={
        attraction && (
          <>
            {describeKind(attraction)}{' '}
            <PublishedPill published={attraction.published} otherwise={t('common.draft')} />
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
