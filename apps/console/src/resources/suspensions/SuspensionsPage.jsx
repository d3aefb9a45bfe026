import { dateTime, Page, PagedTable } from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { LiftSuspension } from '../riders/suspension.jsx';

const columns = [
  { label: 'Rider', render: (user) => <RiderLink userId={user.id} name={user.displayName} /> },
  { label: 'Since', render: (user) => dateTime(user.suspendedAt) },
  { label: 'Reason', render: (user) => user.suspensionReason },
];

export default function SuspensionsPage() {
  return (
    <Page
      title="Suspensions"
      intro="These riders cannot sign in. When they try, they read the reason and get a claim code for their balance."
    >
      <PagedTable
        label="Suspended riders"
        endpoint="listSuspended"
        columns={columns}
        actions={(user) => <LiftSuspension user={user} />}
        empty="Nobody is suspended. To suspend a rider, open their page under Riders."
      />
    </Page>
  );
}
