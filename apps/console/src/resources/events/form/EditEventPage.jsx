import { useParams } from 'react-router-dom';
import { useRead } from '../../../api/reads.js';
import { Loaded, Page, Placeholder, t } from '../../../kit/index.js';
import { EventForm } from './EventForm.jsx';
import { valuesOf } from './formValues.js';

export default function EditEventPage() {
  const { id } = useParams();
  const query = useRead('getOwnEvent', { id });
  const { data: event } = query;
  return (
    <Page
      title={t('eventForm.editEvent')}
      back={{ to: `/events/${id}`, label: event?.name ?? t('common.event') }}
      intro={event?.published && t('eventForm.publishedIntro')}
    >
      <Loaded query={query}>
        {/* The form starts from the event as it is now, not as an earlier page read it. */}
        {() =>
          query.isFetchedAfterMount ? (
            <EventForm key={id} name={id} event={event} values={valuesOf(event)} />
          ) : (
            <Placeholder />
          )
        }
      </Loaded>
    </Page>
  );
}
