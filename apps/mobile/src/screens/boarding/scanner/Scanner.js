import { MAX_COMPANIONS, zoneOfNetwork } from '@bus-ticket-running/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/buttons/Button';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { useRides } from '../../../context/rides';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { needsChoice, useScanner } from '../../../hooks/useScanner';
import { colors } from '../../../styles/colors';
import { gutters, radii } from '../../../styles/metrics';
import { mayComeFrom } from '../../../utils/rides';
import CameraStage from './CameraStage';
import OutcomeSheet from '../outcome/OutcomeSheet';
import RiderCount from '../RiderCount';
import { rideValues } from '../rideWords';
import ShortCodeSheet from './ShortCodeSheet';
import { useRiders } from './useRiders';

/** The camera over the choice of riders. `showProof(ride)` is called on boarding. */
export default function Scanner({ showProof }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { companions, setCompanions, party, expectedFareIdr } = useRiders();
  const [isTyping, setTyping] = useState(false);
  const [typedCode, setTypedCode] = useState('');

  const scanner = useScanner({ companions, expectedFareIdr, paused: isTyping, onBoarded: showProof });
  const { outcome } = scanner;
  useFoundTrip(outcome, showProof);

  function boardByCode(qr) {
    setTypedCode(qr);
    setTyping(false);
    scanner.scan({ qr, companions, expectedFareIdr });
  }

  return (
    <Screen title={t('common.scanToBoard')} bell={false} scroll={false}>
      <View style={styles.stage}>
        <CameraStage scanner={scanner} isActive={isFocused} />
      </View>
      <View style={styles.panel}>
        <Text variant="label" tone="soft">
          {t('boarding.scan.howMany')}
        </Text>
        <RiderCount
          label={t('boarding.scan.howMany')}
          labelOf={(count) => t('boarding.riders', { count })}
          most={1 + MAX_COMPANIONS}
          value={1 + companions}
          onChange={(riders) => setCompanions(riders - 1)}
        />
        {party ? <PartyHint {...party} /> : <RidersHint companions={companions} />}
        <Button
          kind="secondary"
          size="small"
          icon="keypad-outline"
          label={t('boarding.code.open')}
          disabled={scanner.busy}
          onPress={() => setTyping(true)}
        />
      </View>
      {isFocused && isTyping && (
        <ShortCodeSheet code={typedCode} onSubmit={boardByCode} onClose={() => setTyping(false)} />
      )}
      {isFocused && needsChoice(outcome) && <OutcomeSheet {...scanner} onShowProof={showProof} />}
    </Screen>
  );
}

/** A scan that got no answer may turn out to have gone through while the rider is still looking. */
function useFoundTrip(outcome, showProof) {
  const news = useRides((rides) => rides.news);
  const isFound =
    outcome?.status === 'unanswered' && news?.ending === 'found' && mayComeFrom(news.ride, outcome.scan);
  useEffect(() => {
    if (isFound) showProof(news.ride);
  });
}

function PartyHint({ companions, networkCode, until }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Text variant="bodyStrong" tone="good">
      {t('boarding.scan.party', {
        count: companions,
        riders: 1 + companions,
        network: format.network(networkCode),
        until: format.time(until, zoneOfNetwork(networkCode)),
      })}
    </Text>
  );
}

function RidersHint({ companions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const transfer = useRides(({ snapshot }) =>
    snapshot?.trips.find((trip) => trip.status === 'paid' && now < Date.parse(trip.transferUntil)),
  );
  const hint = transfer
    ? t(
        companions > 0 ? 'boarding.scan.groupTransfer' : 'boarding.scan.transfer',
        rideValues(transfer, format),
      )
    : t(companions > 0 ? 'boarding.companions.payInFull' : 'boarding.scan.alone');
  return (
    <Text variant="caption" tone={transfer ? 'good' : 'soft'}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginBottom: -radii.sheet },
  panel: {
    gap: 10,
    padding: gutters.form,
    paddingBottom: gutters.list,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.panel,
  },
});
