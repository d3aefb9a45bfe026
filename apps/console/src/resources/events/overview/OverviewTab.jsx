import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import { Link } from 'react-router-dom';
import { Loaded, Panel, Row, Section } from '../../../kit/index.js';
import { HeldRunsNotice } from '../../heldRuns/HeldRunsNotice.jsx';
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
    <Section title="Manage">
      <Panel sx={{ py: 0.75 }}>
        <Choice what="Start another edition from these details.">
          <Button size="small" component={Link} to={`/events/new?copy=${event.id}`}>
            Copy
          </Button>
        </Choice>
        {canCallOff && (
          <Choice what="Move it to a later date. Entries and BIBs stay good.">
            <Postpone event={event} total={total} />
          </Choice>
        )}
        {isOn && !event.hasEntries && (
          <Choice what="Take it out of the app, while nobody has entered.">
            <Unpublish event={event} />
          </Choice>
        )}
        {canCallOff && (
          <Choice what="Call it off and refund every entrant in full.">
            <CancelEvent event={event} total={total} />
          </Choice>
        )}
        {!event.hasEntries && (
          <Choice what="Delete it for good, while nobody has entered.">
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
          {event.status === 'draft' && (
            <Alert severity="info">This is a draft. Runners see nothing until you publish it.</Alert>
          )}
          {event.status === 'cancelled' && (
            <Alert severity="error" sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
              Cancelled: {event.cancelMessage}
            </Alert>
          )}
          {figures.isWorking && (
            <Alert severity="info">
              Messages, refunds, tickets or points are still going out. You can leave this page.
            </Alert>
          )}
          <HeldRunsNotice />
          {event.published && <LiveFigures figures={figures} />}
          <EventFacts event={event} />
          <Manage event={event} total={figures.total} />
        </Stack>
      )}
    </Loaded>
  );
}
