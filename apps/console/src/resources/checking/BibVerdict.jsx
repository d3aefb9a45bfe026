import { Button } from '@mui/material';
import { useState } from 'react';
import { api } from '../../api/client.js';
import { sideBySide, t } from '../../kit/index.js';
import { reasonFor, REFUSED } from './bibWording.js';
import { DeskVerdict } from './DeskVerdict.jsx';
import { useThisDesk } from './ThisDesk.jsx';
import { Verdict, VERDICT_BUTTON } from './Verdict.jsx';

/** A scanned BIB. A desk that serves one event turns away another's, such as last year's. */
export function BibVerdict({ qr, result, onResult, onNext }) {
  const { point, event, serve } = useThisDesk();
  const { entry } = result;
  // A start gate has nothing to hand over, so there the scan itself admits the runner.
  const [admitsOnScan] = useState(point === 'start' && event?.id === entry?.eventId);
  if (!entry)
    return <Verdict tone="bad" headline={REFUSED} reason={reasonFor(result.reason)} onNext={onNext} />;

  const serveItsEvent = () => serve({ id: entry.eventId, name: entry.eventName });
  if (event && event.id !== entry.eventId) {
    return (
      <Verdict
        tone="bad"
        headline={REFUSED}
        reason={reasonFor('other_event')}
        facts={{
          [t('common.bib')]: entry.bib,
          [t('common.event')]: entry.eventName,
          [sideBySide('checking.thisDesk')]: event.name,
        }}
        onNext={onNext}
      >
        <Button {...VERDICT_BUTTON} onClick={serveItsEvent}>
          {sideBySide('checking.switchEvent')}
        </Button>
      </Verdict>
    );
  }
  return (
    <DeskVerdict
      key={entry.id}
      entry={entry}
      passesAtOnce={admitsOnScan}
      onEntry={(changed) => onResult({ ...result, entry: changed })}
      onPassed={serveItsEvent}
      readAgain={async () => (await api.checkCode({ qr })).entry}
      onNext={onNext}
    />
  );
}
