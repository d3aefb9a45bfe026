import ExpandIcon from '@mui/icons-material/ExpandMore';
import { Accordion, AccordionDetails, AccordionSummary, Alert, Box, Button, Typography } from '@mui/material';
import { useId, useState } from 'react';
import { count, nameOfCode, Noted, Pill, t } from '../../kit/index.js';

const TONES = { added: 'good', changed: 'warn', dropped: 'bad' };
const PAGE_SIZE = 100;
const MOST_SHOWN_UNASKED = 3;

function tallyOf(changes) {
  const tallies = Object.keys(TONES).flatMap((kind) => {
    const { length } = changes.filter(({ change }) => change === kind);
    return length > 0 ? `${count(length)} ${nameOfCode(kind).toLowerCase()}` : [];
  });
  return tallies.join(', ');
}

function Heading({ title, children }) {
  return (
    <Box
      component="span"
      sx={{ display: 'flex', flex: 1, gap: 2, justifyContent: 'space-between', typography: 'body2' }}
    >
      <strong>{title}</strong> {children}
    </Box>
  );
}

function ChangeList({ title, changes }) {
  const id = useId();
  const [shown, setShown] = useState(PAGE_SIZE);
  if (changes.length === 0) {
    return (
      <Box sx={{ py: 1.75 }}>
        <Heading title={title}>{t('networks.noChange')}</Heading>
      </Box>
    );
  }
  return (
    <Accordion
      disableGutters
      square
      elevation={0}
      defaultExpanded={changes.length <= MOST_SHOWN_UNASKED}
      sx={{ background: 'none', '&::before': { display: 'none' } }}
    >
      <AccordionSummary id={id} expandIcon={<ExpandIcon />} sx={{ px: 0, gap: 0.5 }}>
        <Heading title={title}>{tallyOf(changes)}</Heading>
      </AccordionSummary>
      <AccordionDetails tabIndex={0} sx={{ p: 0, mb: 1, maxHeight: 300, overflowY: 'auto' }}>
        <Box component="ul" sx={{ m: 0, p: 0 }}>
          {changes.slice(0, shown).map(({ change, name, details }, index) => (
            <Box component="li" key={index} sx={{ display: 'flex', gap: 1.5, py: 0.75 }}>
              <Box sx={{ flex: '0 0 88px' }}>
                <Pill tone={TONES[change]}>{nameOfCode(change)}</Pill>
              </Box>
              <Typography component="div" variant="body2" sx={{ overflowWrap: 'anywhere' }}>
                <Noted
                  note={details.map((detail) => (
                    <div key={detail}>{detail}</div>
                  ))}
                >
                  {name}
                </Noted>
              </Typography>
            </Box>
          ))}
        </Box>
        {changes.length > shown && (
          <Button onClick={() => setShown(shown + PAGE_SIZE)}>{t('common.showMore')}</Button>
        )}
      </AccordionDetails>
    </Accordion>
  );
}

const Alerts = ({ severity, sentences }) =>
  sentences.map((sentence) => (
    <Alert key={sentence} severity={severity} sx={{ overflowWrap: 'anywhere' }}>
      {sentence}
    </Alert>
  ));

/** What an import, or its undo, would do to a network. */
export function FeedChanges({ report: { warnings = [], changes, notes } }) {
  return (
    <>
      <Alerts severity="warning" sentences={warnings} />
      <Box sx={{ '&& > * + *': { borderTop: 1, borderColor: 'divider' } }}>
        <ChangeList title={t('common.fares')} changes={changes.fares} />
        <ChangeList title={t('common.routes')} changes={changes.routes} />
        <ChangeList title={t('networks.stops')} changes={changes.stops} />
      </Box>
      <Alerts severity="info" sentences={notes} />
    </>
  );
}
