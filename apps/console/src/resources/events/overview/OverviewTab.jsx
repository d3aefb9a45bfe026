import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import { Link } from 'react-router-dom';
import { Loaded, Panel, Row, Section, t } from '../../../kit/index.js';
import { HeldRunsNotice } from '../../heldRuns/HeldRunsNotice.jsx';
import { ApprovalNotice } from '../approval.jsx';
import { CancelEvent, DeleteEvent, Postpone, Unpublish } from '../eventCommands.jsx';
import { useFigures } from '../useFigures.js';
import { EventFacts } from './EventFacts.jsx';
import { LiveFigures } from './LiveFigures.jsx';

const Choice = ({ what, children }) => (
  <Row sx={{ py: 1.25, flexWrap: 'nowrap', gap: 2, '& + &': { borderTop: 1, borderColor: 'divider' } }}>
    <Typography variant="body2" sx={{ flex: 1 }}>
      {what}
    </Typography>
    <Box sx={{ flexShrink: 0 }}>{children}</Box>
  </Row>
);

function Manage({ event, total }) {
  const isOn = event.published && event.status !== 'cancelled';
  const canCallOff = isOn && !event.hasResults;
  return (
    <Section title={t('eventOverview.manage')}>
      <Panel sx={{ py: 0.75 }}>
        <Choice what={t('eventOverview.copyHelp')}>
          <Button size="small" component={Link} to={`/events/new?copy=${event.id}`}>
            {t('eventOverview.copy')}
          </Button>
        </Choice>
        {canCallOff && (
          <Choice what={t('eventOverview.postponeHelp')}>
            <Postpone event={event} total={total} />
          </Choice>
        )}
        {isOn && !event.hasEntries && (
          <Choice what={t('eventOverview.unpublishHelp')}>
            <Unpublish event={event} />
          </Choice>
        )}
        {canCallOff && (
          <Choice what={t('eventOverview.cancelHelp')}>
            <CancelEvent event={event} total={total} />
          </Choice>
        )}
        {!event.hasEntries && (
          <Choice what={t('eventOverview.deleteHelp')}>
            <DeleteEvent event={event} />
          </Choice>
        )}
      </Panel>
    </Section>
  );
}

export function OverviewTab({ event }) {
  return (
    <Loaded query={useFigures(event)}>
      {(figures) => (
        <Stack gap={3}>
          {event.status === 'draft' && <Alert severity="info">{t('eventOverview.draftNotice')}</Alert>}
          {event.status === 'cancelled' && (
            <Alert severity="error" sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
              {t('eventOverview.cancelledNotice', { cancelMessage: event.cancelMessage })}
            </Alert>
          )}
          {figures.isWorking && <Alert severity="info">{t('eventOverview.workingNotice')}</Alert>}
          <ApprovalNotice event={event} />
          <HeldRunsNotice />
          {event.published && <LiveFigures figures={figures} />}
          <EventFacts event={event} />
          <Manage event={event} total={figures.total} />
        </Stack>
      )}
    </Loaded>
  );
}
