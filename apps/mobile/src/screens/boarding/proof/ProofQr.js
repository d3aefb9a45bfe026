import { writePendingProofQr, writeProofQr } from '@bus-ticket-running/contract/client';
import { PROOF_STEP_MS, proofStep } from '@bus-ticket-running/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import QrTile from '../../../components/facts/QrTile';
import { useRides } from '../../../context/rides';
import { useNow } from '../../../hooks/useNow';
import { session } from '../../../services/server/session';
import QuickQr from './QuickQr';

/** The code that staff check. The phone makes a new one every 20 seconds, with or without a signal. */
export default function ProofQr({ ride, size }) {
  const { t } = useTranslation();
  const label = t('boarding.proof.qr');
  const queued = useRides((rides) => rides.queued);
  const step = proofStep(useNow(1000));
  const phone = session.read();
  const at = step * PROOF_STEP_MS;
  const isQueued = queued?.idempotencyKey === ride.id;
  const value =
    phone && (isQueued ? writePendingProofQr(phone, queued, at) : writeProofQr(phone, ride.id, at));

  // The clock ticks every second, and the code changes far less often.
  return useMemo(
    () => value && <QrTile value={value} label={label} size={size} Code={QuickQr} />,
    [value, label, size],
  );
}
