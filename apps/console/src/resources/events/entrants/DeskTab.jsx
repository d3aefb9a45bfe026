import ScanIcon from '@mui/icons-material/QrCodeScanner';
import { Box, Button, ButtonBase, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { Link } from 'react-router-dom';
import { useRead } from '../../../api/reads.js';
import { count, Empty, Loaded, Noted, Panel, Pill, SearchFilter, t } from '../../../kit/index.js';
import { DESKS } from '../../checking/bibWording.js';
import { DeskChips, useThisDesk } from '../../checking/ThisDesk.jsx';
import { EntryPill, runnerName } from '../eventWording.jsx';
import { Meter } from '../Meter.jsx';
import { useFigures } from '../useFigures.js';
import { EntrantVerdict } from './EntrantVerdict.jsx';

const MATCHES_SHOWN = 10;
const TALLIES = {
  pack: { counted: 'packsCollected', words: t('entrants.packsCollected'), done: t('entrants.collected') },
  start: { counted: 'checkedIn', words: t('entrants.runnersAtTheStart'), done: t('entrants.checkedIn') },
};

function Tally({ event, point }) {
  const { counted, words } = TALLIES[point];
  return (
    <Loaded query={useFigures(event)}>
      {({ total }) => (
        <Box>
          <Typography variant="body2">
            <b>{count(total[counted])}</b>{' '}
            {t('entrants.outOf', { total: count(total.confirmed), what: words })}
          </Typography>
          <Meter part={total[counted]} whole={total.confirmed} />
        </Box>
      )}
    </Loaded>
  );
}

function Match({ entrant, point, onChoose }) {
  return (
    <Panel
      component={ButtonBase}
      onClick={() => onChoose(entrant)}
      sx={{ py: 1.25, gap: 1.5, textAlign: 'left', typography: 'body1' }}
    >
      <Box sx={{ flex: 1, minWidth: 0, overflowWrap: 'anywhere' }}>
        <Noted
          note={[
            t('entrants.shirtOfSize', { shirtSize: entrant.shirtSize }),
            entrant.runnerPhone ?? entrant.runnerEmail,
          ]
            .filter(Boolean)
            .join(' · ')}
        >
          <b>{entrant.bib}</b> {runnerName(entrant.runnerName)}
        </Noted>
      </Box>
      {entrant[DESKS[point].passedAt] ? (
        <Pill>{TALLIES[point].done}</Pill>
      ) : (
        <EntryPill status={entrant.status} />
      )}
    </Panel>
  );
}

function Matches({ event, search, ...match }) {
  // Never from the cache: another desk may have served this runner since.
  const query = useRead('listEntrants', { id: event.id, search, limit: MATCHES_SHOWN }, { gcTime: 0 });
  return (
    <Loaded query={query}>
      {({ items, nextCursor }) => (
        <Stack role="group" aria-label={t('entrants.matches')} gap={1}>
          {items.map((entrant) => (
            <Match key={entrant.id} entrant={entrant} {...match} />
          ))}
          {items.length === 0 && <Empty>{t('entrants.noRunnerMatches')}</Empty>}
          {nextCursor && <Empty>{t('entrants.moreMatch')}</Empty>}
        </Stack>
      )}
    </Loaded>
  );
}

export function DeskTab({ event }) {
  const { point, serve } = useThisDesk();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState(null);
  const [served, setServed] = useState(0);
  function next() {
    setChosen(null);
    setSearch('');
    setServed(served + 1);
  }
  return (
    <Stack gap={2.5} sx={{ maxWidth: 560 }}>
      <DeskChips />
      <Tally event={event} point={point} />
      <Button
        variant="contained"
        size="large"
        startIcon={<ScanIcon />}
        component={Link}
        to="/checking"
        onClick={() => serve(event)}
      >
        {t('entrants.scanBibs')}
      </Button>
      <SearchFilter
        key={served}
        autoFocus={served > 0}
        label={t('entrants.orFindARunner')}
        placeholder={t('entrants.searchHint')}
        value={search}
        onChange={setSearch}
        sx={null}
      />
      {search && <Matches event={event} search={search} point={point} onChoose={setChosen} />}
      {chosen && <EntrantVerdict entrant={chosen} onNext={next} />}
    </Stack>
  );
}
