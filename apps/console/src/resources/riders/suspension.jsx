import { Alert } from '@mui/material';
import { Command, dateTime, ReasonInput, t } from '../../kit/index.js';
import { riderName } from './RiderLink.jsx';

/** @param user needs `id` and `displayName` */
export const SuspendRider = ({ user, button }) => (
  <Command
    endpoint="suspendRider"
    input={{ userId: user.id }}
    basedOn={{ suspendedAt: null }}
    label={t('common.suspend')}
    title={t('riders.suspendName', { name: riderName(user.displayName) })}
    danger
    button={button}
    confirm={({ reason }) => t('riders.suspendConfirm', { reason })}
    done={t('riders.riderSuspended')}
  >
    <ReasonInput helperText={t('riders.suspendReasonHelp')} />
  </Command>
);

export const LiftSuspension = ({ user, button }) => (
  <Command
    endpoint="liftSuspension"
    input={{ userId: user.id }}
    label={t('riders.liftSuspension')}
    title={t('riders.liftThisSuspension')}
    button={button}
    confirm={() => t('riders.liftConfirm', { name: riderName(user.displayName) })}
    done={t('riders.suspensionLifted')}
  />
);

export function AccountState({ user: { deletedAt, suspendedAt, suspensionReason } }) {
  if (deletedAt) {
    return <Alert severity="info">{t('riders.deletedNotice', { deletedAt: dateTime(deletedAt) })}</Alert>;
  }
  if (!suspendedAt) return null;
  return (
    <Alert severity="error" sx={{ overflowWrap: 'anywhere' }}>
      {t('riders.suspendedSince')} {dateTime(suspendedAt)}: {suspensionReason}
    </Alert>
  );
}
