import { Button, Typography } from '@mui/material';
import { Row, useDownload } from '../../kit/index.js';

/** One sheet serves as the start list and, once there are times, as the results. `sheet` names it. */
export function ExportRunners({ event, categoryCode, sheet, children }) {
  const download = useDownload('exportStartList');
  const fileName = `${[event.name, categoryCode, sheet].filter(Boolean).join(' ')}.csv`;
  return (
    <Row sx={{ columnGap: 2 }}>
      <Button
        size="small"
        loading={download.isPending}
        onClick={() => download.mutate({ input: { id: event.id, categoryCode }, fileName })}
      >
        Export {sheet}
      </Button>
      <Typography variant="caption" color="textSecondary">
        {children}
      </Typography>
    </Row>
  );
}
