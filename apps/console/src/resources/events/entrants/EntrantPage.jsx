import { holdsBib, startOfDate, WIB } from '@bus-ticket-running/rules';
import { formatDate, formatDuration } from '@bus-ticket-running/text';
import { Button, Link } from '@mui/material';
import { useState } from 'react';
import { useParams } from 'react-router-dom';
import { useRead } from '../../../api/reads.js';
import { mayCall } from '../../../api/session.js';
import { asLabel, Columns, count, Figure, idr, Loaded, Page, TextLink } from '../../../kit/index.js';
import { atVenue, DETAIL_NAMES, EntryPill, km, RESULT_NAMES, runnerName } from '../eventWording.jsx';
import { FactPanels } from '../FactPanels.jsx';
import { CancelEntry, CorrectName, SetResult } from './entrantCommands.jsx';
import { EntrantVerdict } from './EntrantVerdict.jsx';

const CANCELLED_BY = {
  runner: 'Cancelled by the runner',
  unpaid: 'Lapsed unpaid',
  organiser: 'Cancelled by the organiser',
  event_cancelled: 'Cancelled with the event',
};

const phoneLink = (phone) => phone && <Link href={`tel:${phone}`}>{phone}</Link>;

const runnerFacts = (entrant) => ({
  Phone: phoneLink(entrant.runnerPhone),
  'E-mail': entrant.runnerEmail,
  [DETAIL_NAMES.bibName]: entrant.bibName,
  [DETAIL_NAMES.birthDate]: entrant.birthDate && formatDate(startOfDate(entrant.birthDate, WIB), WIB, 'en'),
  [DETAIL_NAMES.gender]: entrant.gender && asLabel(entrant.gender),
  [DETAIL_NAMES.bloodType]: entrant.bloodType === 'unknown' ? 'Not known' : entrant.bloodType,
  'Emergency contact': entrant.emergencyName,
  'Emergency phone': phoneLink(entrant.emergencyPhone),
});

const history = (entrant) => ({
  Entered: atVenue(entrant.createdAt, entrant),
  'Waiver accepted': atVenue(entrant.waiverAcceptedAt, entrant),
  Confirmed: atVenue(entrant.confirmedAt, entrant),
  'Pack collected': atVenue(entrant.packCollectedAt, entrant),
  'Collected by proxy': entrant.packCollectedBy,
  'Checked in at the start': atVenue(entrant.checkedInAt, entrant),
  [CANCELLED_BY[entrant.cancelReason]]: atVenue(entrant.cancelledAt, entrant),
  Payment: entrant.paymentId && mayCall('listAllPayments') && (
    <TextLink to={`/payments/${entrant.paymentId}`}>See the payment</TextLink>
  ),
});

function wordResult({ status, resultSec, resultSource, phoneResult }, event) {
  if (resultSource === 'official')
    return resultSec === null ? RESULT_NAMES[status] : formatDuration(resultSec);
  if (phoneResult === null || !event) return '–';
  return event.kind === 'race' ? formatDuration(phoneResult) : km(phoneResult);
}

function Details({ entrant, event }) {
  const { bib, categoryCode, feeIdr, refundedIdr, resultSource, rank } = entrant;
  return (
    <>
      <Columns minWidth={136}>
        <Figure
          gold={holdsBib(entrant)}
          label="BIB"
          value={bib ?? 'None'}
          note={bib && !holdsBib(entrant) && 'No longer good'}
        />
        <Figure label="Shirt" value={entrant.shirtSize} />
        <Figure
          label="Fee"
          value={feeIdr === 0 ? 'Free' : idr(feeIdr)}
          note={refundedIdr > 0 && `${idr(refundedIdr)} refunded`}
        />
        <Figure
          label="Result"
          value={wordResult(entrant, event)}
          note={
            rank && `Rank ${count(rank)} in ${categoryCode}${resultSource === 'official' ? '' : ', by phone'}`
          }
        />
      </Columns>
      <FactPanels of={{ Runner: runnerFacts(entrant), History: history(entrant) }} />
    </>
  );
}

export default function EntrantPage() {
  const { id, entrantId } = useParams();
  const query = useRead('getEntrant', { id: entrantId });
  const { data: event } = useRead('getOwnEvent', { id });
  const [isAtDesk, setAtDesk] = useState(false);
  const { data: entrant } = query;
  return (
    <Page
      title={entrant ? runnerName(entrant.runnerName) : 'Entrant'}
      back={{ to: `/events/${id}/entrants`, label: 'Entrants' }}
      intro={
        entrant && (
          <>
            {entrant.eventName} · {entrant.categoryCode} <EntryPill status={entrant.status} />
          </>
        )
      }
      actions={
        entrant && (
          <>
            {entrant.canCancel && <CancelEntry entrant={entrant} />}
            {holdsBib(entrant) && <CorrectName entrant={entrant} />}
            {holdsBib(entrant) && event?.kind === 'race' && (
              <SetResult
                entrant={entrant}
                label={entrant.resultSource === 'official' ? 'Correct result' : 'Add result'}
              />
            )}
            {holdsBib(entrant) && (
              <Button variant="contained" onClick={() => setAtDesk(true)}>
                Check in
              </Button>
            )}
          </>
        )
      }
    >
      <Loaded query={query}>{() => <Details entrant={entrant} event={event} />}</Loaded>
      {isAtDesk && <EntrantVerdict entrant={entrant} onNext={() => setAtDesk(false)} />}
    </Page>
  );
}
