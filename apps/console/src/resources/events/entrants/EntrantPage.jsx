import { holdsBib, startOfDate, WIB } from '@bus-ticket-running/rules';
import { formatDate, formatDuration } from '@bus-ticket-running/text';
import { Button, Link } from '@mui/material';
import { useState } from 'react';
import { useParams } from 'react-router-dom';
import { useRead } from '../../../api/reads.js';
import { mayCall } from '../../../api/session.js';
import {
  Columns,
  count,
  Figure,
  idr,
  language,
  Loaded,
  nameOfCode,
  Page,
  t,
  TextLink,
} from '../../../kit/index.js';
import { atVenue, DETAIL_NAMES, EntryPill, km, RESULT_NAMES, runnerName } from '../eventWording.jsx';
import { FactPanels } from '../FactPanels.jsx';
import { CancelEntry, CorrectName, SetResult } from './entrantCommands.jsx';
import { EntrantVerdict } from './EntrantVerdict.jsx';

const CANCELLED_BY = {
  runner: t('entrants.cancelledByTheRunner'),
  unpaid: t('entrants.lapsedUnpaid'),
  organiser: t('entrants.cancelledByTheOrganiser'),
  event_cancelled: t('entrants.cancelledWithTheEvent'),
};

const phoneLink = (phone) => phone && <Link href={`tel:${phone}`}>{phone}</Link>;

const runnerFacts = (entrant) => ({
  [t('common.phone')]: phoneLink(entrant.runnerPhone),
  'E-mail': entrant.runnerEmail,
  [DETAIL_NAMES.bibName]: entrant.bibName,
  [DETAIL_NAMES.birthDate]:
    entrant.birthDate && formatDate(startOfDate(entrant.birthDate, WIB), WIB, language),
  [DETAIL_NAMES.gender]: entrant.gender && nameOfCode(entrant.gender),
  [DETAIL_NAMES.bloodType]: entrant.bloodType === 'unknown' ? t('entrants.notKnown') : entrant.bloodType,
  [t('entrants.emergencyContact')]: entrant.emergencyName,
  [t('entrants.emergencyPhone')]: phoneLink(entrant.emergencyPhone),
});

const history = (entrant) => ({
  [t('entrants.entered')]: atVenue(entrant.createdAt, entrant),
  [t('entrants.waiverAccepted')]: atVenue(entrant.waiverAcceptedAt, entrant),
  [t('common.confirmed')]: atVenue(entrant.confirmedAt, entrant),
  [t('entrants.packCollected')]: atVenue(entrant.packCollectedAt, entrant),
  [t('entrants.collectedByProxy')]: entrant.packCollectedBy,
  [t('entrants.checkedInAtStart')]: atVenue(entrant.checkedInAt, entrant),
  [CANCELLED_BY[entrant.cancelReason]]: atVenue(entrant.cancelledAt, entrant),
  [t('common.payment')]: entrant.paymentId && mayCall('listAllPayments') && (
    <TextLink to={`/payments/${entrant.paymentId}`}>{t('entrants.seeThePayment')}</TextLink>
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
          label={t('common.bib')}
          value={bib ?? t('common.none')}
          note={bib && !holdsBib(entrant) && t('entrants.void')}
        />
        <Figure label={t('common.shirt')} value={entrant.shirtSize} />
        <Figure
          label={t('common.fee')}
          value={feeIdr === 0 ? t('common.free') : idr(feeIdr)}
          note={refundedIdr > 0 && t('common.amountRefunded', { refunded: idr(refundedIdr) })}
        />
        <Figure
          label={t('common.result')}
          value={wordResult(entrant, event)}
          note={
            rank &&
            t(resultSource === 'official' ? 'entrants.officialRank' : 'entrants.phoneRank', {
              rank: count(rank),
              categoryCode,
            })
          }
        />
      </Columns>
      <FactPanels
        of={{ [t('common.runner')]: runnerFacts(entrant), [t('entrants.history')]: history(entrant) }}
      />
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
      title={entrant ? runnerName(entrant.runnerName) : t('entrants.entrant')}
      back={{ to: `/events/${id}/entrants`, label: t('common.entrants') }}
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
                label={
                  entrant.resultSource === 'official' ? t('entrants.correctResult') : t('entrants.addResult')
                }
              />
            )}
            {holdsBib(entrant) && (
              <Button variant="contained" onClick={() => setAtDesk(true)}>
                {t('common.checkIn')}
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
