import { hasResult, zoneOfPlace } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/buttons/Button';
import Loaded from '../../../components/states/Loaded';
import Notice from '../../../components/states/Notice';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import StatusPill from '../../../components/facts/StatusPill';
import { useCountdown } from '../../../hooks/useCountdown';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import CalendarButton from '../CalendarButton';
import ChangeNotice from '../ChangeNotice';
import LatestAnnouncement from '../event/LatestAnnouncement';
import { ENTRY_TONES, wordPlace } from '../eventWords';
import PackCard from '../PackCard';
import { RefundsOfPayment } from '../../../components/money/RefundRows';
import BibCard from './BibCard';
import CancelEntry from './CancelEntry';
import EntryDetails from './EntryDetails';
import { startOfEntry, wordRefund } from './entryWords';
import FreeRides from './FreeRides';
import ResultCard from './ResultCard';
import RunsCard from './RunsCard';
import Timeline from './Timeline';
import { useEntry } from './useEntries';

export default function EntryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useEntry(params.registrationId);
  const status = query.data?.status;
  const isLarge = useLargeText();
  const pill = status && (
    <StatusPill tone={ENTRY_TONES[status]} label={t(`events.statuses.${status}`)} style={styles.pill} />
  );

  return (
    <Screen title={t('events.entry.title')} bell={false} actions={!isLarge && pill}>
      {isLarge && pill}
      <Loaded query={query} skeleton={[170, 260, 240]}>
        {(entry) => <Entry key={entry.id} entry={entry} />}
      </Loaded>
    </Screen>
  );
}

function Entry({ entry }) {
  const { event, status } = entry;
  const isRunning = status === 'confirmed' && Boolean(entry.qrToken);

  return (
    <>
      <ChangeNotice event={event} />
      {status === 'pending_payment' && <HoldNotice entry={entry} />}
      {status === 'cancelled' && <CancelledNotice entry={entry} />}
      {entry.refundedIdr > 0 && <RefundsOfPayment paymentId={entry.paymentId} />}
      {hasResult(entry) && <ResultCard entry={entry} />}
      {isRunning && <RunsCard entry={entry} />}
      {entry.qrToken && <BibCard entry={entry} />}
      <Links entry={entry} />
      <Timeline entry={entry} />
      {entry.qrToken && <FreeRides entry={entry} />}
      {isRunning && !entry.packCollectedAt && <PackCard event={event} />}
      {isRunning && (
        <CalendarButton event={event} startsAt={startOfEntry(entry)} notes={`BIB ${entry.bib}`} />
      )}
      {isRunning && <LatestAnnouncement event={event} />}
      <EntryDetails entry={entry} />
      <CancelEntry entry={entry} />
    </>
  );
}

function HoldNotice({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const left = useCountdown(entry.holdUntil, 'registrations');

  return (
    <Notice
      tone="accent"
      title={t('events.entry.heldFor', { left })}
      message={t('events.entry.payToKeep', { fee: format.idr(entry.feeIdr) })}
    >
      <Button
        label={t('pass.checkout.resume')}
        onPress={() => navigation.replace('Checkout', { paymentId: entry.paymentId })}
      />
    </Notice>
  );
}

function CancelledNotice({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = [
    entry.cancelReason !== 'event_cancelled' && t(`events.entry.cancelledBy.${entry.cancelReason}`),
    wordRefund(entry, t, format),
  ];
  return <Notice message={lines.filter(Boolean).join(' ')} />;
}

function Links({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { event, eventId, categoryCode, paymentId } = entry;

  return (
    <RowGroup>
      {entry.category.finishers > 0 && (
        <Row
          icon="podium-outline"
          title={t('events.board.title')}
          onPress={() => navigation.navigate('Leaderboard', { eventId, categoryCode })}
        />
      )}
      <Row
        icon="flag-outline"
        title={event.name}
        subtitle={`${format.dateTime(startOfEntry(entry), zoneOfPlace(event))}\n${wordPlace(event, t)}`}
        onPress={() => navigation.navigate('Event', { eventId }, { pop: true })}
      />
      {paymentId && entry.confirmedAt && (
        <Row
          icon="receipt-outline"
          title={t('pass.tickets.seePayment')}
          onPress={() => navigation.navigate('Payment', { paymentId })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', marginHorizontal: 8 },
});
