import { dateTime, Page, PagedTable, t } from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { LiftSuspension } from '../riders/suspension.jsx';

const columns = [
  { label: t('common.rider'), render: (user) => <RiderLink userId={user.id} name={user.displayName} /> },
  { label: t('common.since'), render: (user) => dateTime(user.suspendedAt) },
  { label: t('common.reason'), render: (user) => user.suspensionReason },
];

export default function SuspensionsPage() {
  return (
    <Page title={t('suspensions.suspensions')} intro={t('suspensions.intro')}>
      <PagedTable
        label={t('suspensions.suspendedRiders')}
        endpoint="listSuspended"
        columns={columns}
        actions={(user) => <LiftSuspension user={user} />}
        empty={t('suspensions.empty')}
      />
    </Page>
  );
}
