import { Button, Checkbox, FormControlLabel, Typography } from '@mui/material';
import { useState } from 'react';
import { Row, t, useDownload } from '../../kit/index.js';

/** One sheet serves as the start list and, once there are times, as the results. `sheet` names it. */
export function ExportRunners({ event, categoryCode, sheet, children }) {
  const download = useDownload('exportStartList');
  const [withContacts, setWithContacts] = useState(false);
  const fileName = `${[event.name, categoryCode, sheet, withContacts && t('events.withContactsFile')].filter(Boolean).join(' ')}.csv`;
  return (
    <Row sx={{ columnGap: 2 }}>
      <Button
        size="small"
        loading={download.isPending}
        onClick={() => download.mutate({ input: { id: event.id, categoryCode, withContacts }, fileName })}
      >
        {t('events.exportSheet', { sheet })}
      </Button>
      <FormControlLabel
        label={t('events.withContacts')}
        slotProps={{ typography: { variant: 'body2' } }}
        control={
          <Checkbox
            size="small"
            checked={withContacts}
            onChange={({ target }) => setWithContacts(target.checked)}
          />
        }
      />
      <Typography variant="caption" color="textSecondary">
        {children}
      </Typography>
    </Row>
  );
}
