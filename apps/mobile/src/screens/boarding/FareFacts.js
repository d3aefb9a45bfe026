import { useTranslation } from 'react-i18next';
import Fact from '../../components/facts/Fact';
import { useFormat } from '../../hooks/useFormat';
import { explainFare } from './rideWords';

/** How a ride's fare adds up: the holder's part and why, then the companions'. */
export default function FareFacts({ ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { paidCompanions, fullFareIdr } = ride;
  const freeCompanions = ride.companions - paidCompanions;
  return (
    <>
      <Fact label={explainFare(ride, t, format)} value={format.idr(ride.holderFareIdr)} />
      {freeCompanions > 0 && (
        <Fact label={t('boarding.fare.freeCompanions', { count: freeCompanions })} value={format.idr(0)} />
      )}
      {paidCompanions > 0 && (
        <Fact
          label={t('boarding.fare.paidCompanions', { count: paidCompanions, fare: format.idr(fullFareIdr) })}
          value={format.idr(paidCompanions * fullFareIdr)}
        />
      )}
    </>
  );
}
