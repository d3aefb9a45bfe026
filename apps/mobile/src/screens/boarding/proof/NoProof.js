import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Confirmation from '../../../components/overlays/Confirmation';
import Screen from '../../../components/frame/Screen';
import { useRides } from '../../../context/rides';
import { describeError } from '../../../services/wording/language';
import { markOwnDataStale } from '../../../services/server/reads';

const MARKS = {
  over: { icon: 'flag-outline', tone: 'soft' },
  other_phone: { icon: 'phone-portrait-outline', tone: 'info' },
  refunded: { icon: 'arrow-undo', tone: 'soft' },
  owed: { icon: 'wallet-outline', tone: 'bad' },
  not_loaded: { icon: 'cloud-offline-outline', tone: 'info' },
  refused: { icon: 'close', tone: 'bad' },
};

/** Why a ride has no proof to show, and what to do about it. */
export default function NoProof({ ride, rideId, whyNot, navigation }) {
  const { t } = useTranslation();
  const refusal = useRides(({ latest }) => latest?.idempotencyKey === rideId && latest.refusal);
  // Saying that the ride is over, without knowing, would have the rider pay again.
  const isUnknown = useRides(({ snapshot }) => !ride && !snapshot);
  const reason = refusal ? 'refused' : isUnknown ? 'not_loaded' : whyNot;
  const toTopUp = () =>
    navigation.navigate('TopUp', { networkCode: ride.networkCode, amountIdr: ride.fareIdr });
  return (
    <Screen
      form
      bell={false}
      footer={
        <>
          {reason === 'owed' ? (
            <Button label={t('pass.topUp.title')} onPress={toTopUp} />
          ) : reason === 'not_loaded' ? (
            <Button label={t('common.retry')} onPress={() => markOwnDataStale()} />
          ) : (
            <Button
              icon="scan-outline"
              label={t('common.scanToBoard')}
              onPress={() => navigation.replace('Scan')}
            />
          )}
          <Button kind="secondary" label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <Confirmation
        {...MARKS[reason]}
        title={t(`boarding.noProof.${reason}.title`)}
        message={t(`boarding.noProof.${reason}.message`, {
          reason: refusal && describeError({ code: refusal }),
        })}
      />
    </Screen>
  );
}
