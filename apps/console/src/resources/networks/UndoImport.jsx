import { Button, Typography } from '@mui/material';
import { useState } from 'react';
import { useRead } from '../../api/reads.js';
import { dateTime, Loaded, NETWORK_NAMES } from '../../kit/index.js';
import { ChangesDialog } from './ChangesDialog.jsx';
import { FeedChanges } from './FeedChanges.jsx';

function UndoDialog({ lastImport: { id, networkCode, importedAt }, onClose }) {
  // An answer kept from an earlier look would miss what has been edited since.
  const preview = useRead('previewGtfsUndo', { id }, { gcTime: 0 });
  return (
    <ChangesDialog
      title={`Undo the last import into ${NETWORK_NAMES[networkCode]}?`}
      endpoint="undoGtfsImport"
      input={{ id }}
      action="Undo import"
      danger
      disabled={!preview.isSuccess}
      done="Import undone"
      onClose={onClose}
    >
      <Typography variant="body2" color="textSecondary">
        The feed was imported on {dateTime(importedAt, networkCode)}. Undoing it makes these changes at once.
        Past trips keep what they cost.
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
          Undo import
        </Button>
      )}
      {asked && <UndoDialog lastImport={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
