import { readValidatorQr } from '@bus-ticket-running/contract';
import { Button } from '@mui/material';
import { mayCall } from '../../api/session.js';
import { useThisBus } from './served.js';
import { Verdict, VERDICT_BUTTON } from './Verdict.jsx';

/** A bus's own sign. It proves nothing about a rider, but tells this phone which bus it is on. */
export function ValidatorVerdict({ qr, onNext }) {
  const [, setBus] = useThisBus();
  const sign = readValidatorQr(qr);
  function choose() {
    setBus({ code: qr, name: `${sign.routeCode} · ${sign.label}`, routeCode: sign.routeCode });
    onNext();
  }
  return (
    <Verdict
      tone="info"
      headline={{ id: 'Kode bus', en: 'Bus code' }}
      reason={{ id: 'Ini bukan bukti naik.', en: 'This is not proof of boarding.' }}
      facts={sign && { 'Rute · Route': sign.routeCode, Bus: sign.label }}
      onNext={onNext}
    >
      {sign && mayCall('takeRideFromTicket') && (
        <Button {...VERDICT_BUTTON} onClick={choose}>
          Ini bus saya · My bus
        </Button>
      )}
    </Verdict>
  );
}
