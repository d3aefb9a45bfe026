import { Button, Typography } from '@mui/material';
import { useState } from 'react';
import { useRead } from '../../api/reads.js';
import { dateTime, Loaded, NETWORK_NAMES, t } from '../../kit/index.js';
import { ChangesDialog } from './ChangesDialog.jsx';
import { FeedChanges } from './FeedChanges.jsx';

function UndoDialog({ lastImport: { id, networkCode, importedAt }, onClose }) {
  // An answer kept from an earlier look would miss what has been edited since.
  const preview = useRead('previewGtfsUndo', { id }, { gcTime: 0 });
  return (
    <ChangesDialog
      title={t('networks.undoTitle', { network: NETWORK_NAMES[networkCode] })}
      endpoint="undoGtfsImport"
      input={{ id }}
      action={t('networks.undoImport')}
      danger
      disabled={!preview.isSuccess}
      done={t('networks.importUndone')}
      onClose={onClose}
    >
      <Typography variant="body2" color="textSecondary">
        {t('networks.undoConfirm', { importedAt: dateTime(importedAt, networkCode) })}
      </Typography>
      <Loaded query={preview}>{(report) => <FeedChanges report={report} />}</Loaded>
    </ChangesDialog>
  );
}

/** A button, for as long as the network has an import to undo. */
export function UndoImport({ networkCode, button }) {
  const [asked, setAsked] = useState(null);
  const lastImport = useRead('listGtfsImports').data?.items.find((item) => item.networkCode === networkCode);
  return (
    <>
      {lastImport && (
        <Button size="small" onClick={() => setAsked(lastImport)} {...button}>
          {t('networks.undoImport')}
        </Button>
      )}
      {asked && <UndoDialog lastImport={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
