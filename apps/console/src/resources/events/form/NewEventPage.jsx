import { useSearchParams } from 'react-router-dom';
import { useRead } from '../../../api/reads.js';
import { Loaded, Page, t } from '../../../kit/index.js';
import { EventForm } from './EventForm.jsx';
import { BLANK_EVENT, copyOf } from './formValues.js';

function Copy({ id }) {
  return (
    <Loaded query={useRead('getOwnEvent', { id })}>
      {(event) => <EventForm name={`copy.${id}`} values={copyOf(event)} />}
    </Loaded>
  );
}

export default function NewEventPage() {
  const copiedId = useSearchParams()[0].get('copy');
  return (
    <Page
      title={t('common.newEvent')}
      back={{ to: '/events', label: t('common.events') }}
      intro={t('eventForm.newIntro')}
    >
      {copiedId ? <Copy key={copiedId} id={copiedId} /> : <EventForm name="new" values={BLANK_EVENT} />}
    </Page>
  );
}
