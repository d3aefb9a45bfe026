import {
  balanceOn,
  DAY_MS,
  findOverlappingDayTicket,
  findShortfall,
  fromWallClock,
  HOUR_MS,
  isStartTooFar,
  MAX_START_AHEAD_DAYS,
  startOfDay,
  ticketValidity,
  toIso,
  toWallClock,
  zoneOfNetwork,
} from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Chips from '../../../components/forms/Chips';
import DateTimeInput from '../../../components/forms/DateTimeInput';
import Divider from '../../../components/layout/Divider';
import Fact from '../../../components/facts/Fact';
import FieldFrame from '../../../components/forms/FieldFrame';
import Notice from '../../../components/states/Notice';
import Sheet from '../../../components/overlays/Sheet';
import Text from '../../../components/basics/Text';
import { useCheckout } from '../../../hooks/useCheckout';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import MoveShortfall from '../../../components/money/MoveShortfall';
import { wordProduct } from './ticketWords';

const FIRST_BUS_HOUR = 6;

function faultOfStart(startMs, now) {
  if (Number.isNaN(startMs)) return 'date';
  if (startMs < now) return 'date_in_past';
  return isStartTooFar(toIso(startMs), now) ? 'start_too_far' : null;
}

/** Asks when the ticket starts and how it is paid, and buys it at the price that the rider has accepted. */
export default function PurchaseSheet({ product, ownFareIdr, onBought, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const zone = zoneOfNetwork(product.networkCode);
  const pass = useRead('getPass').data;
  const buy = useCommand('buyTicket');
  const [acceptedIdr, accept] = useState(product.priceIdr);
  const hasNewPrice = product.priceIdr !== acceptedIdr;

  const balanceIdr = pass ? balanceOn(pass.accounts, product.networkCode) : 0;
  const covered = balanceIdr >= product.priceIdr;
  const checkout = useCheckout();
  const [chosen, setPaidWith] = useState(covered ? 'balance' : 'checkout');
  const paidWith = !checkout.isOffered ? 'balance' : covered ? chosen : 'checkout';
  const cannotPay = !checkout.isOffered && !covered;
  const [later, setLater] = useState(false);
  const [start, setStart] = useState(
    toWallClock(startOfDay(now, zone) + DAY_MS + FIRST_BUS_HOUR * HOUR_MS, zone),
  );

  const startFault = later ? faultOfStart(fromWallClock(start, zone), now) : null;
  const startsAt = later && !startFault ? toIso(fromWallClock(start, zone)) : undefined;
  const validity = ticketValidity({ validHours: product.validHours, startsAt }, now);
  const overlapping =
    product.type === 'day' && pass && findOverlappingDayTicket(pass.tickets, product.networkCode, validity);
  const shortfall = pass && findShortfall(pass.accounts, product.networkCode, product.priceIdr);
  const price = format.idr(product.priceIdr);
  const network = format.network(product.networkCode);

  async function pay() {
    const { reply } = await buy.run(
      { fareProductId: product.id, expectedPriceIdr: acceptedIdr, paidWith, startsAt },
      { summary: `${product.name} · ${price}` },
    );
    if (reply) onBought(reply);
  }

  function acceptNewPrice() {
    accept(product.priceIdr);
    buy.clearProblem();
  }

  return (
    <Sheet title={product.name} onClose={onClose}>
      <Text tone="soft" style={{ marginTop: -8 }}>
        {network} · {wordProduct(product, t, format)}
      </Text>
      <FieldFrame label={t('pass.buy.starts')} error={startFault && { message: startFault }}>
        <Chips
          layout="fill"
          label={t('pass.buy.starts')}
          value={later}
          onChange={setLater}
          options={[
            { value: false, label: t('pass.buy.now') },
            { value: true, label: t('pass.buy.later') },
          ]}
        />
        {later && (
          <DateTimeInput
            label={t('pass.buy.startsAt', { zone: zone.name })}
            zone={zone}
            value={start}
            min={toWallClock(now, zone)}
            max={toWallClock(now + MAX_START_AHEAD_DAYS * DAY_MS, zone)}
            onChange={setStart}
          />
        )}
      </FieldFrame>
      <FieldFrame
        label={t('pass.buy.payWith')}
        hint={t(covered ? 'pass.buy.balanceIs' : 'pass.buy.balanceShort', {
          network,
          balance: format.idr(balanceIdr),
        })}
      >
        <Chips
          layout="fill"
          label={t('pass.buy.payWith')}
          value={paidWith}
          onChange={setPaidWith}
          options={[
            { value: 'balance', label: t('pass.paidWith.balance'), disabled: !covered },
            { value: 'checkout', label: t('pass.paidWith.checkout'), disabled: !checkout.isOffered },
          ]}
        />
      </FieldFrame>
      {shortfall?.moveFromNetworkCode && (
        <MoveShortfall
          kind="secondary"
          size="small"
          shortfall={shortfall}
          words="pass.buy.move"
          onMoved={() => setPaidWith('balance')}
        />
      )}
      <Divider />
      {startsAt && <Fact label={t('pass.tickets.validFrom')} value={format.dateTime(startsAt, zone)} />}
      {!startFault && (
        <Fact label={t('pass.tickets.validUntil')} value={format.dateTime(validity.validUntil, zone)} />
      )}
      <Notice
        tone="accent"
        icon="person-outline"
        message={
          overlapping &&
          !buy.busy &&
          t('pass.buy.overlaps', { until: format.dateTime(overlapping.validUntil, zone) })
        }
      />
      <Notice message={cannotPay && t('operations.counterOnly.ticket')} />
      {!product.paysOffFromRides && ownFareIdr !== null && (
        <Notice message={t('pass.buy.dearerThanFare', { fare: format.idr(ownFareIdr) })} />
      )}
      {hasNewPrice ? (
        <Notice tone="bad" message={t('pass.buy.newPrice', { was: format.idr(acceptedIdr), price })}>
          <Button
            kind="secondary"
            size="small"
            label={t('pass.buy.acceptPrice', { price })}
            onPress={acceptNewPrice}
          />
        </Notice>
      ) : (
        <Notice tone="bad" message={buy.problem} />
      )}
      <Button
        label={t(paidWith === 'balance' ? 'pass.buy.payFromBalance' : 'pass.buy.payByCheckout', { price })}
        disabled={Boolean(startFault) || cannotPay || hasNewPrice}
        busy={buy.busy}
        onPress={pay}
      />
      <Text variant="caption" tone="faint" centered>
        {t('pass.buy.refundable')}
      </Text>
    </Sheet>
  );
}
