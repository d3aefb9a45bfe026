import { useTranslation } from 'react-i18next';
import Button from '../../../components/buttons/Button';
import Notice from '../../../components/states/Notice';
import { dismissNews, useRides } from '../../../context/rides';
import { useFormat } from '../../../hooks/useFormat';
import { describeError } from '../../../services/wording/language';
import { rideValues } from '../rideWords';

// A ride that settled as owed has the pass's own notice, which stays until it is paid.
const TONES = { ok: 'good', found: 'info', duplicate: 'info', refused: 'bad' };

/** Tells how a scan ended after the rider had stopped waiting for it. `about` limits it to one trip. */
export default function RideNews({ about }) {
  const { t } = useTranslation();
  const format = useFormat();
  const news = useRides((rides) => rides.news);
  if (!TONES[news?.ending] || (about && about !== news.ride.id)) return null;

  const { ending, ride, refusal } = news;
  const values = {
    ...rideValues(ride, format),
    reason: refusal && describeError({ code: refusal }),
    cost: t(ride.fareIdr > 0 ? 'boarding.news.paid' : 'boarding.news.free', {
      fare: format.idr(ride.fareIdr),
    }),
    points: ride.pointsEarned > 0 ? t('boarding.news.points', { points: ride.pointsEarned }) : '',
  };
  return (
    <Notice
      tone={TONES[ending]}
      title={t(`boarding.news.${ending}.title`)}
      message={t(`boarding.news.${ending}.message`, values).trim()}
    >
      {!about && (
        <Button kind="secondary" size="small" label={t('boarding.news.gotIt')} onPress={dismissNews} />
      )}
    </Notice>
  );
}
