import { findShortfall, MAX_COMPANIONS, priceCompanions } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import Sheet from '../../../components/overlays/Sheet';
import Text from '../../../components/basics/Text';
import { rememberAnswer } from '../../../context/rides';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';
import { buzzYes } from '../../../services/device/haptics';
import { networkOf } from '../../../utils/rides';
import RiderCount from '../RiderCount';
import Shortfall from '../outcome/Shortfall';

/** How many more could join this ride on the transfer that was paid for them. */
export function countFreeSeats(snapshot, trip) {
  const room = MAX_COMPANIONS - trip.companions;
  return room - priceCompanions(snapshot, networkOf(snapshot, trip), trip, room).paidCompanions;
}

/** Adds companions to a ride under way, at the price on its button. */
export default function CompanionsSheet({ trip, snapshot, count, onCount, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const add = useCommand('addCompanions');
  const [isMoved, setMoved] = useState(false);
  const { fareIdr } = priceCompanions(snapshot, networkOf(snapshot, trip), trip, count);
  const freeSeats = countFreeSeats(snapshot, trip);
  const shortfall = !isMoved && findShortfall(snapshot.accounts, trip.networkCode, fareIdr);
  const label = t(fareIdr > 0 ? 'boarding.companions.addFor' : 'boarding.companions.addFree', {
    count,
    fare: format.idr(fareIdr),
  });

  async function submit() {
    const summary = t('boarding.companions.summary', { count, route: trip.routeCode });
    const { reply } = await add.run({ id: trip.id, count, expectedFareIdr: fareIdr }, { summary });
    setMoved(false);
    if (!reply) return;
    rememberAnswer(reply);
    if (reply.status !== 'ok') return;
    buzzYes();
    onClose();
  }

  function submitAfterMove() {
    setMoved(true);
    submit();
  }

  return (
    <Sheet title={t('boarding.companions.add')} onClose={onClose}>
      <Text tone="soft">
        {t(freeSeats > 0 ? 'boarding.companions.someFree' : 'boarding.companions.payInFull', {
          count: freeSeats,
        })}
      </Text>
      <RiderCount
        label={t('boarding.companions.add')}
        labelOf={(each) => t('boarding.companions.count', { count: each })}
        most={MAX_COMPANIONS - trip.companions}
        value={count}
        onChange={onCount}
      />
      <Notice tone="bad" message={add.problem} />
      {shortfall ? (
        <Shortfall shortfall={shortfall} moveWords="boarding.short.moveAndAdd" onMoved={submitAfterMove} />
      ) : (
        <Button label={label} busy={add.busy} onPress={submit} />
      )}
    </Sheet>
  );
}
