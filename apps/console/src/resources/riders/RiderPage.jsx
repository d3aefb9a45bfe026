import { balanceOn, WIB } from '@bus-ticket-running/rules';
import { formatDate } from '@bus-ticket-running/text';
import { Alert, Stack, Tab, Tabs, Typography } from '@mui/material';
import { useParams } from 'react-router-dom';
import { useRead } from '../../api/reads.js';
import { mayCall } from '../../api/session.js';
import {
  Columns,
  count,
  counted,
  Figure,
  idr,
  language,
  Loaded,
  NETWORK_NAMES,
  Page,
  Panel,
  Row,
  SIDE_BUTTON,
  t,
  useFilters,
} from '../../kit/index.js';
import { AdjustBalance, CashTopUp, ConcessionCommands, concessionNames } from './riderCommands.jsx';
import { riderName } from './RiderLink.jsx';
import { riderTabs } from './riderTabs.jsx';
import { AccountState, LiftSuspension, SuspendRider } from './suspension.jsx';

function describeConcession(concession) {
  if (!concession) return t('riders.noConcession');
  const name = concessionNames()[concession.kind];
  const lastDay = formatDate(Date.parse(concession.validUntil) - 1, WIB, language);
  return t('riders.concessionThrough', { name, lastDay });
}

function PassSummary({ rider }) {
  const { user, pass } = rider;
  return (
    <>
      {pass.owedIdr > 0 && <Alert severity="warning">{t('riders.owes', { owed: idr(pass.owedIdr) })}</Alert>}
      {pass.pendingPayments.length > 0 && (
        <Alert severity="info">
          {t('riders.pendingPayments', { payments: counted(pass.pendingPayments.length, 'payment') })}
        </Alert>
      )}
      <Columns minWidth={136}>
        <Figure gold label={t('common.total')} value={idr(pass.totalIdr)} />
        {Object.entries(NETWORK_NAMES).map(([code, name]) => (
          <Figure key={code} label={name} value={idr(balanceOn(pass.accounts, code))} />
        ))}
        <Figure
          label={t('common.points')}
          value={count(user.points)}
          note={t('riders.level', { level: user.level })}
        />
      </Columns>
      <Panel sx={{ py: 1.5 }}>
        <Row sx={{ justifyContent: 'space-between' }}>
          <Typography>{describeConcession(pass.concession)}</Typography>
          <Row>{!user.deletedAt && <ConcessionCommands rider={rider} />}</Row>
        </Row>
      </Panel>
    </>
  );
}

function History({ user }) {
  const tabs = riderTabs.filter((tab) => mayCall(tab.needs));
  const [filters, setFilters] = useFilters({ tab: undefined });
  const { label, Content } = tabs.find((tab) => tab.label === filters.tab) ?? tabs[0];
  return (
    <>
      <Tabs
        value={label}
        onChange={(_event, tab) => setFilters({ tab })}
        variant="scrollable"
        sx={{ borderBottom: 1, borderColor: 'divider' }}
      >
        {tabs.map((tab) => (
          <Tab key={tab.label} value={tab.label} label={tab.label} sx={{ px: { xs: 1, sm: 2 } }} />
        ))}
      </Tabs>
      <Stack role="tabpanel" aria-label={label} gap={2}>
        <Content userId={user.id} joinedAt={user.createdAt} />
      </Stack>
    </>
  );
}

function titleOf(user) {
  if (!user) return t('common.rider');
  return user.deletedAt ? t('common.deletedAccount') : riderName(user.displayName);
}

export default function RiderPage() {
  const { userId } = useParams();
  const query = useRead('getRider', { userId });
  const { data: rider } = query;
  const user = rider?.user;
  const Suspension = user?.suspendedAt ? LiftSuspension : SuspendRider;
  return (
    <Page
      title={titleOf(user)}
      back={{ to: '/riders', label: t('riders.findAnotherRider') }}
      intro={
        user &&
        [user.phone, user.email, `${t('riders.joined')} ${formatDate(user.createdAt, WIB, language)}`]
          .filter(Boolean)
          .join(' · ')
      }
      actions={
        rider &&
        !user.deletedAt && (
          <>
            {user.role === 'rider' && <Suspension user={user} button={SIDE_BUTTON} />}
            <AdjustBalance rider={rider} />
            <CashTopUp rider={rider} />
          </>
        )
      }
    >
      <Loaded query={query}>
        {() => (
          <>
            <AccountState user={user} />
            <PassSummary rider={rider} />
            <History user={user} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
