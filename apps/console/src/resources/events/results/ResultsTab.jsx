import { endpoints } from '@bus-ticket-running/contract';
import { Alert, Button, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router-dom';
import { v4 as randomId } from 'uuid';
import { counted, FilePicker, Loaded, Section, t } from '../../../kit/index.js';
import { atVenue } from '../eventWording.jsx';
import { RaceDayCounts } from '../overview/LiveFigures.jsx';
import { useFigures } from '../useFigures.js';
import { Preview } from './Preview.jsx';

/** A copy in memory, so that what is saved is what was previewed even if the file is edited meanwhile. */
async function takeCopy(file) {
  if (file.size > endpoints.importResults.upload) throw new Error(t('results.fileTooLarge'));
  return { id: randomId(), file: new File([await file.arrayBuffer()], file.name) };
}

export function ResultsTab({ event }) {
  const figures = useFigures(event);
  const [savedCount, setSavedCount] = useState(null);
  const picked = useMutation({ mutationFn: takeCopy, onSuccess: () => setSavedCount(null) });
  function finish(count) {
    picked.reset();
    setSavedCount(count);
  }
  return (
    <Stack gap={2.5} sx={{ maxWidth: 800 }}>
      {savedCount !== null && (
        <Alert
          severity="success"
          action={
            <Button size="small" component={Link} to={`/events/${event.id}/leaderboard`}>
              {t('results.seeRanks')}
            </Button>
          }
        >
          {t('results.resultsSaved', { results: counted(savedCount, 'result') })}
        </Alert>
      )}
      {event.status === 'upcoming' && (
        <Alert severity="warning">
          {t('results.notStarted', { startsAt: atVenue(event.startsAt, event) })}
        </Alert>
      )}
      <Section title={t('results.importResults')}>
        <FilePicker label={t('results.chooseAResultsFile')} accept=".csv,.tsv,.txt" onFile={picked.mutate}>
          {picked.data && t('results.nameChooseAnother', { name: picked.data.file.name })}
        </FilePicker>
        {picked.isError && <Alert severity="error">{picked.error.message}</Alert>}
        {!picked.data && (
          <Typography variant="body2" color="textSecondary">
            {t('results.fileHelp')}
          </Typography>
        )}
      </Section>
      {picked.data ? (
        <Preview key={picked.data.id} event={event} upload={picked.data} onSaved={finish} />
      ) : (
        <Loaded query={figures}>{(data) => <RaceDayCounts figures={data} />}</Loaded>
      )}
    </Stack>
  );
}
