import { FormControlLabel, Switch, Typography } from '@mui/material';
import { useState } from 'react';
import { Command, counted, NETWORK_NAMES, UploadInput } from '../../kit/index.js';
import { ChangesDialog } from './ChangesDialog.jsx';
import { FeedChanges } from './FeedChanges.jsx';

function Preview({ networkCode, report, choices, onClose }) {
  const { routes, stops, newValidators, warnings, digest } = report;
  const toPrint = newValidators > 0 ? `, with ${counted(newValidators, 'new validator')} to print` : '';
  return (
    <ChangesDialog
      title={`Import this feed into ${NETWORK_NAMES[networkCode]}?`}
      endpoint="importGtfs"
      input={{ ...choices, code: networkCode, preview: false, digest }}
      action={warnings.length > 0 ? 'Import anyway' : 'Import'}
      danger={warnings.length > 0}
      done={`Feed imported${toPrint}`}
      onClose={onClose}
    >
      <Typography variant="body2" color="textSecondary">
        It has {counted(routes, 'route')} and {counted(stops, 'stop')}. Its changes reach riders at once, and
        you can undo them until the next import.
      </Typography>
      <FeedChanges report={report} />
    </ChangesDialog>
  );
}

export function ImportFeed({ networkCode, button }) {
  const [previewed, setPreviewed] = useState(null);
  const [suspendOthers, setSuspendOthers] = useState(false);
  function showPreview(report, { file }) {
    setPreviewed({ report, choices: { file, suspendOthers } });
    setSuspendOthers(false);
  }
  return (
    <>
      <Command
        endpoint="importGtfs"
        input={{ code: networkCode, preview: true, suspendOthers }}
        label="Import GTFS"
        title={`Import a GTFS feed into ${NETWORK_NAMES[networkCode]}`}
        action="Preview"
        button={button}
        onDone={showPreview}
      >
        <UploadInput
          label="Choose a GTFS .zip"
          accept=".zip,application/zip"
          helperText="You see every change to routes, stops and fares before anything is saved."
        />
        <FormControlLabel
          label="Suspend routes that are not in the feed"
          control={<Switch checked={suspendOthers} onChange={(_event, isOn) => setSuspendOthers(isOn)} />}
        />
      </Command>
      {previewed && <Preview networkCode={networkCode} {...previewed} onClose={() => setPreviewed(null)} />}
    </>
  );
}
