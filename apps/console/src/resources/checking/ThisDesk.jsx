import { Button, Stack, Typography } from '@mui/material';
import { useStore } from 'react-admin';
import { Chips, Panel, Row, sideBySide, t } from '../../kit/index.js';
import { DESKS } from './bibWording.js';

/** Where this phone checks BIBs: its `point`, pack or start, and the `event` that it serves, once known. */
export function useThisDesk() {
  const [point, setPoint] = useStore('checking.point', 'pack');
  const [event, setEvent] = useStore('checking.event', null);
  return {
    point,
    setPoint,
    event,
    serve: (served) => setEvent(served && { id: served.id, name: served.name }),
  };
}

export function DeskChips() {
  const { point, setPoint } = useThisDesk();
  return (
    <Chips
      label={t('checking.desk')}
      choices={{ pack: DESKS.pack.name, start: DESKS.start.name }}
      value={point}
      onChange={setPoint}
    />
  );
}

export function ThisDesk() {
  const { event, serve } = useThisDesk();
  return (
    event && (
      <Panel sx={{ py: 1.5 }}>
        <Stack gap={1}>
          <Typography variant="body2" sx={{ overflowWrap: 'anywhere' }}>
            {t('common.event')}: <b>{event.name}</b>
          </Typography>
          <Row sx={{ justifyContent: 'space-between' }}>
            <DeskChips />
            <Button size="small" onClick={() => serve(null)}>
              {sideBySide('checking.leave')}
            </Button>
          </Row>
        </Stack>
      </Panel>
    )
  );
}
