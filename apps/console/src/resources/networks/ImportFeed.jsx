import { Alert, Button, Dialog, DialogTitle, Stack } from '@mui/material';
import { useState } from 'react';
import { Command, count, Facts, NETWORK_NAMES, UploadInput } from '../../kit/index.js';

export function ImportFeed({ networkCode, button }) {
  const [imported, setImported] = useState(null);
  const close = () => setImported(null);
  return (
    <>
      <Command
        endpoint="importGtfs"
        input={{ code: networkCode }}
        label="Import GTFS"
        title={`Import a GTFS feed into ${NETWORK_NAMES[networkCode]}`}
        action="Import"
        button={button}
        onDone={setImported}
      >
        <UploadInput
          label="Choose a GTFS .zip"
          accept=".zip,application/zip"
          helperText="Routes, stops and rupiah fares are merged in, and fares apply at once. A feed with a fault changes nothing."
        />
      </Command>
      {imported && (
        <Dialog open fullWidth maxWidth="xs" scroll="body" onClose={close}>
          <DialogTitle variant="h3" component="h2" sx={{ pt: 3, pb: 1 }}>
            Feed imported
          </DialogTitle>
          <Stack gap={1.5} sx={{ px: 3, pb: 3 }}>
            <Facts
              of={{
                Routes: count(imported.routes),
                Stops: count(imported.stops),
                'New validators to print': count(imported.newValidators),
              }}
            />
            {imported.notes.map((note) => (
              <Alert key={note} severity="info">
                {note}
              </Alert>
            ))}
            <Button variant="contained" onClick={close}>
              Done
            </Button>
          </Stack>
        </Dialog>
      )}
    </>
  );
}
