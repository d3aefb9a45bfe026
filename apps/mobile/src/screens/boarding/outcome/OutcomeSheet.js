import { readValidatorQr } from '@bus-ticket-running/contract/client';
import { findShortfall, zoneOfNetwork } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import Fact from '../../../components/facts/Fact';
import Notice from '../../../components/states/Notice';
import Sheet from '../../../components/overlays/Sheet';
import Text from '../../../components/basics/Text';
import { useRides } from '../../../context/rides';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { serverClock } from '../../../services/server/serverClock';
import { session } from '../../../services/server/session';
import { whyNoProof } from '../../../utils/rides';
import { rideValues } from '../rideWords';
import Shortfall from './Shortfall';

const SHEETS = {
  duplicate: Duplicate,
  top_up_needed: TopUpNeeded,
  price_changed: FareChanged,
  ticket_on_other_phone: TicketElsewhere,
  unanswered: Unanswered,
  one_pending: OnePending,
};

/** A scan that did not board, and what the rider can do about it. */
export default function OutcomeSheet(props) {
  const Chosen = SHEETS[props.outcome.code ?? props.outcome.status];
  return <Chosen {...props} />;
}

function Duplicate({ outcome: { trip }, dismiss, onShowProof }) {
  const { t } = useTranslation();
  const format = useFormat();
  const whyNot = whyNoProof(trip, session.read()?.deviceId, serverClock.now());
  return (
    <Sheet title={t('boarding.duplicate.title')} onClose={dismiss}>
      <Text>{t('boarding.duplicate.message', rideValues(trip, format))}</Text>
      {whyNot && <Notice message={t(`boarding.noProof.${whyNot}.message`)} />}
      {!whyNot && trip.status === 'paid' && <Text tone="soft">{t('boarding.duplicate.withOthers')}</Text>}
      {!whyNot && <Button label={t('boarding.proof.show')} onPress={() => onShowProof(trip)} />}
    </Sheet>
  );
}

/** Follows the balance, so that coming back from Top up offers the bus that was refused. */
function TopUpNeeded({ outcome, scan, dismiss }) {
  const { t } = useTranslation();
  const snapshot = useRides((rides) => rides.snapshot);
  const { networkCode, fareIdr } = outcome.shortfall;
  const request = { ...outcome.request, expectedFareIdr: fareIdr };
  const hasFresherBalance = snapshot && snapshot.takenAt !== outcome.knownAt;
  const shortfall = hasFresherBalance
    ? findShortfall(snapshot.accounts, networkCode, fareIdr)
    : outcome.shortfall;

  if (shortfall) {
    return (
      <Sheet title={t('boarding.short.title')} onClose={dismiss}>
        <Text tone="soft">{t('boarding.short.message')}</Text>
        <Shortfall
          shortfall={shortfall}
          moveWords="boarding.short.moveAndBoard"
          onMoved={() => scan(request)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('boarding.ready.title')} onClose={dismiss}>
      <Text tone="soft">{t('boarding.ready.message')}</Text>
      <RideOnOffer request={request} networkCode={networkCode} />
      <Button label={t('boarding.ready.board')} onPress={() => scan(request)} />
      <Button kind="secondary" label={t('boarding.ready.another')} onPress={dismiss} />
    </Sheet>
  );
}

function FareChanged({ outcome, scan, dismiss }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { networkCode, priceIdr } = outcome.details;
  const request = { ...outcome.request, expectedFareIdr: priceIdr };
  const fares = { fare: format.idr(priceIdr), before: format.idr(outcome.request.expectedFareIdr) };
  return (
    <Sheet title={t('boarding.changed.title')} onClose={dismiss}>
      <Text tone="soft">
        {t(
          outcome.request.expectedFareIdr > 0 ? 'boarding.changed.higher' : 'boarding.changed.notFree',
          fares,
        )}
      </Text>
      <RideOnOffer request={request} networkCode={networkCode} />
      <Button label={t('boarding.changed.board', fares)} onPress={() => scan(request)} />
      <Button kind="secondary" label={t('boarding.changed.back')} onPress={dismiss} />
    </Sheet>
  );
}

/** Shows the fare that the request itself carries, so no more than that can be taken. */
function RideOnOffer({ request, networkCode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const validator = readValidatorQr(request.qr);
  return (
    <Card>
      <Fact
        label={t(validator ? 'boarding.route' : 'boarding.code.label')}
        value={`${validator?.routeCode ?? request.qr} · ${format.network(networkCode)}`}
      />
      <Fact label={t('boarding.trip.riders')} value={1 + request.companions} />
      <Fact total label={t('boarding.fare.label')} value={format.idr(request.expectedFareIdr)} />
    </Card>
  );
}

function TicketElsewhere({ outcome: { details, request }, scan, dismiss }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ticket = useRead('getTicket', { id: details.ticketId }).data;
  const move = useCommand('moveTicket');
  const mustWait = ticket && !ticket.canMove && ticket.onOtherPhone && ticket.nextMoveAt;

  async function moveAndBoard() {
    const { reply } = await move.run({ id: details.ticketId }, { summary: t('pass.moveTicket.action') });
    if (reply) scan(request);
  }

  return (
    <Sheet title={t('boarding.elsewhere.title')} onClose={dismiss}>
      <Text tone="soft">
        {mustWait
          ? t('pass.moveTicket.wait', {
              time: format.dateTime(ticket.nextMoveAt, zoneOfNetwork(ticket.networkCode)),
            })
          : t('boarding.elsewhere.message')}
      </Text>
      <Notice tone="bad" message={move.problem} />
      {!mustWait && <Button label={t('boarding.elsewhere.move')} busy={move.busy} onPress={moveAndBoard} />}
      <Button
        kind={mustWait ? 'primary' : 'secondary'}
        label={t('boarding.elsewhere.pay')}
        disabled={move.busy}
        onPress={() => scan({ ...request, payFare: true })}
      />
    </Sheet>
  );
}

function Unanswered({ outcome, scan, dismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('boarding.unanswered.title')} onClose={dismiss}>
      <Notice tone="bad" icon="cloud-offline-outline" message={t(`boarding.unanswered.${outcome.whyNot}`)} />
      <Text tone="soft">{t('boarding.unanswered.promise')}</Text>
      <Button label={t('common.retry')} onPress={() => scan(outcome.request, outcome.scan)} />
    </Sheet>
  );
}

function OnePending({ outcome, scan, dismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('boarding.unanswered.title')} onClose={dismiss}>
      <Notice tone="bad" icon="cloud-offline-outline" message={t('boarding.unanswered.one_pending')} />
      <Button label={t('common.retry')} onPress={() => scan(outcome.request)} />
    </Sheet>
  );
}
