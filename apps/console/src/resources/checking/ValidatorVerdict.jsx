import { Button } from '@mui/material';
import { mayCall } from '../../api/session.js';
import { inBoth, sideBySide, t } from '../../kit/index.js';
import { RIDE_REASONS, RIDE_VERDICTS } from './rideWording.js';
import { useThisBus } from './served.js';
import { Verdict, VERDICT_BUTTON } from './Verdict.jsx';

const IN_USE = { tone: 'info', headline: inBoth('checking.busCode') };

/** A bus's own sign. It proves nothing about a rider, but tells this phone which bus it is on. */
export function ValidatorVerdict({ result: { reason, sign }, onNext }) {
  const [, setBus] = useThisBus();
  const isInUse = reason === 'sign_only';
  function choose() {
    setBus({ code: sign.qr, name: `${sign.routeCode} · ${sign.label}`, routeCode: sign.routeCode });
    onNext();
  }
  return (
    <Verdict
      {...(isInUse ? IN_USE : RIDE_VERDICTS.not_valid)}
      reason={RIDE_REASONS[reason]}
      facts={sign && { [sideBySide('common.route')]: sign.routeCode, [t('checking.bus')]: sign.label }}
      onNext={onNext}
    >
      {isInUse && mayCall('takeRideFromTicket') && (
        <Button {...VERDICT_BUTTON} onClick={choose}>
          {sideBySide('checking.myBus')}
        </Button>
      )}
    </Verdict>
  );
}
