import { FormControlLabel, Switch, Typography } from '@mui/material';
import { useState } from 'react';
import { Command, counted, NETWORK_NAMES, t, UploadInput } from '../../kit/index.js';
import { ChangesDialog } from './ChangesDialog.jsx';
import { FeedChanges } from './FeedChanges.jsx';

function Preview({ networkCode, report, choices, onClose }) {
  const { routes, stops, newValidators, warnings, digest } = report;
  const toPrint =
    newValidators > 0 ? t('networks.toPrint', { validators: counted(newValidators, 'newValidator') }) : '';
  return (
    <ChangesDialog
      title={t('networks.importTitle', { network: NETWORK_NAMES[networkCode] })}
      endpoint="importGtfs"
      input={{ ...choices, code: networkCode, preview: false, digest }}
      action={warnings.length > 0 ? t('networks.importAnyway') : t('networks.import')}
      danger={warnings.length > 0}
      done={t('networks.imported', { toPrint })}
      onClose={onClose}
    >
      <Typography variant="body2" color="textSecondary">
        {t('networks.importConfirm', { routes: counted(routes, 'route'), stops: counted(stops, 'stop') })}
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
        label={t('networks.importGtfs')}
        title={t('networks.chooseTitle', { network: NETWORK_NAMES[networkCode] })}
        action={t('common.preview')}
        button={button}
        onDone={showPreview}
      >
        <UploadInput
          label={t('networks.chooseAGtfsZip')}
          accept=".zip,application/zip"
          helperText={t('networks.chooseHelp')}
        />
        <FormControlLabel
          label={t('networks.suspendOthers')}
          control={<Switch checked={suspendOthers} onChange={(_event, isOn) => setSuspendOthers(isOn)} />}
        />
      </Command>
      {previewed && <Preview networkCode={networkCode} {...previewed} onClose={() => setPreviewed(null)} />}
    </>
  );
}
