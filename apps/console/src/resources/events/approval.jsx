import { fullApprovalOf, POINTS_PER_FINISH } from '@bus-ticket-running/rules';
import { Alert, Box, Button } from '@mui/material';
import { KEEP_CURRENT, useRead } from '../../api/reads.js';
import { mayCall } from '../../api/session.js';
import { Command, count, counted, day, t } from '../../kit/index.js';

const listDays = (dates) => dates.map((date) => day(date)).join('; ');

function describeCost(event) {
  const { approvedPlaces: places } = fullApprovalOf(event);
  const { isApproved, unapprovedRideDates: dates } = event;
  const runners = counted(places, 'runner');
  return [
    !isApproved && t('eventApproval.pointsCost', { runners, points: count(places * POINTS_PER_FINISH) }),
    dates.length > 0 &&
      t('eventApproval.ridesCost', { tickets: count(places * dates.length), days: listDays(dates) }),
    t('eventApproval.final'),
  ]
    .filter(Boolean)
    .join(' ');
}

const Approve = ({ event }) => (
  <Command
    endpoint="approveEvent"
    input={{ id: event.id }}
    basedOn={{
      categories: event.categories.map(({ quota, feeIdr }) => ({ quota, feeIdr })),
      unapprovedRideDates: event.unapprovedRideDates,
    }}
    label={t('eventApproval.approve')}
    title={t('eventApproval.approveName', { name: event.name })}
    button={{ sx: { mt: 1 } }}
    confirm={() => describeCost(event)}
    done={t('eventApproval.approved')}
  />
);

export function ApprovalNotice({ event }) {
  const { awaitsApproval, isApproved, unapprovedRideDates: dates } = event;
  if (!awaitsApproval) return null;
  const waiting = dates.length > 0 ? t('eventApproval.bothWait') : t('eventApproval.pointsWait');
  return (
    <Alert severity="warning" role="note">
      <Box>{isApproved ? t('eventApproval.daysWait', { days: listDays(dates) }) : waiting}</Box>
      <Approve event={event} />
    </Alert>
  );
}

/** Tells an admin that events wait for them, and narrows the list to those. */
export function AwaitingEventsNotice({ isNarrowed, onNarrow }) {
  const options = { ...KEEP_CURRENT, enabled: mayCall('approveEvent') };
  const { data } = useRead('listOwnEvents', { awaitsApproval: true, limit: 1 }, options);
  if (!isNarrowed && !data?.items.length) return null;
  return (
    <Alert
      severity="warning"
      role="note"
      action={
        <Button size="small" onClick={() => onNarrow(!isNarrowed)}>
          {isNarrowed ? t('eventApproval.showAll') : t('eventApproval.show')}
        </Button>
      }
    >
      {isNarrowed ? t('eventApproval.onlyAwaiting') : t('eventApproval.someAwait')}
    </Alert>
  );
}
