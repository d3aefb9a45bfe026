import { Alert } from '@mui/material';
import { Command, dateTime, ReasonInput, say } from '../../kit/index.js';
import { riderName } from './RiderLink.jsx';

/** @param user needs `id` and `displayName` */
export const SuspendRider = ({ user, button }) => (
  <Command
    endpoint="suspendRider"
    input={{ userId: user.id }}
    basedOn={{ suspendedAt: null }}
    label="Suspend"
    title={`Suspend ${riderName(user.displayName)}?`}
    danger
    button={button}
    confirm={({ reason }) =>
      `They are signed out everywhere and their posts are hidden. Their money stays theirs. They will read: “${reason}”`
    }
    done="Rider suspended"
  >
    <ReasonInput helperText="The rider reads this when they try to sign in." />
  </Command>
);

export const LiftSuspension = ({ user, button }) => (
  <Command
    endpoint="liftSuspension"
    input={{ userId: user.id }}
    label="Lift suspension"
    title="Lift this suspension?"
    button={button}
    confirm={() => `${riderName(user.displayName)} can sign in again, and their posts come back.`}
    done="Suspension lifted"
  />
);

export function AccountState({ user: { deletedAt, suspendedAt, suspensionReason } }) {
  if (deletedAt) {
    return (
      <Alert severity="info">
        Deleted by its owner on {dateTime(deletedAt)}. These records stay for the accounts, and no money can
        be added.
      </Alert>
    );
  }
  if (!suspendedAt) return null;
  return (
    <Alert severity="error" sx={{ overflowWrap: 'anywhere' }}>
      {say('Suspended since', 'Ditangguhkan sejak')} {dateTime(suspendedAt)}: {suspensionReason}
    </Alert>
  );
}
