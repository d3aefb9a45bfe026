import { Alert, Checkbox, FormControlLabel, LinearProgress, Stack } from '@mui/material';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../api/client.js';
import {
  Command,
  count,
  counted,
  FilterBar,
  Loaded,
  MAIN_BUTTON,
  Row,
  SelectFilter,
  t,
} from '../../../kit/index.js';
import { categoryChoices } from '../eventWording.jsx';
import { PreviewRows, Problems } from './previewTables.jsx';

const COLUMN_LABELS = {
  bibColumn: t('results.bibColumn'),
  timeColumn: t('results.timeColumn'),
  statusColumn: t('results.statusColumn'),
};

/** Not one of the page's reads, which reload after every command: each load sends the whole file. */
const usePreview = (input, upload) =>
  useQuery({
    queryKey: ['results preview', upload.id, input],
    queryFn: ({ signal }) => api.importResults({ ...input, file: upload.file, preview: true }, { signal }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });

function Choices({ event, preview, choices, onChange }) {
  const headings = [...new Set(preview.columns)].filter(Boolean).map((name) => ({ id: name, name }));
  const hasUnmatched = choices.skipUnmatched || preview.rows.some((row) => row.change === 'unmatched');
  const hasDoubtful = choices.allowSlow || preview.problems.some(({ code }) => code === 'time_doubtful');
  const tick = (name, label) => (
    <FormControlLabel
      label={label}
      control={<Checkbox checked={choices[name]} onChange={(_event, isOn) => onChange({ [name]: isOn })} />}
    />
  );
  return (
    <Stack gap={1}>
      <FilterBar sx={{ gap: 2 }}>
        <SelectFilter
          label={t('common.category')}
          all={t('results.asInFile')}
          choices={categoryChoices(event)}
          value={choices.categoryCode}
          onChange={(code) => onChange({ categoryCode: code || undefined })}
        />
        {Object.entries(COLUMN_LABELS).map(([name, label]) => (
          <SelectFilter
            key={name}
            label={label}
            all={!choices[name] && preview.chosen[name] ? null : t('results.notChosen')}
            choices={headings}
            value={choices[name] ?? preview.chosen[name]}
            onChange={(heading) => onChange({ [name]: heading || undefined })}
          />
        ))}
      </FilterBar>
      {hasUnmatched && tick('skipUnmatched', t('results.skipUnmatched'))}
      {hasDoubtful && tick('allowSlow', t('common.allowSlowTimes'))}
    </Stack>
  );
}

function Outcome({ preview: { rows, problemCount }, input, isCurrent, onSaved, onFailed }) {
  const [added, changed, unmatched] = ['new', 'changed', 'unmatched'].map(
    (change) => rows.filter((row) => row.change === change).length,
  );
  const isReady = problemCount === 0 && added + changed > 0;
  const summary = t('results.summary', {
    added: count(added),
    changed: count(changed),
    unmatched: unmatched > 0 ? t('results.unmatchedLeftOut', { unmatched: count(unmatched) }) : '',
  });
  return (
    <Row sx={{ gap: 2 }}>
      <Alert severity={problemCount > 0 ? 'error' : isReady ? 'success' : 'info'} sx={{ flex: '1 1 320px' }}>
        {problemCount > 0 && t('results.blocked', { problems: counted(problemCount, 'problem') })}
        {problemCount === 0 &&
          (isReady ? t('results.readyToSaveSummary', { summary }) : t('results.noChange'))}
      </Alert>
      <Command
        endpoint="importResults"
        input={input}
        label={t('results.saveResults')}
        title={t('results.saveTitle', { results: counted(added + changed, 'result') })}
        action={t('common.save')}
        button={{ ...MAIN_BUTTON, disabled: !isReady || !isCurrent, sx: { flexGrow: { xs: 1, sm: 0 } } }}
        confirm={() => t('results.saveConfirm', { summary })}
        onDone={() => onSaved(added + changed)}
        onFailed={onFailed}
      />
    </Row>
  );
}

export function Preview({ event, upload, onSaved }) {
  const [choices, setChoices] = useState({ skipUnmatched: false, allowSlow: false });
  const input = { id: event.id, ...choices };
  const query = usePreview(input, upload);
  return (
    <Loaded query={query}>
      {(preview) => (
        <>
          <Choices
            event={event}
            preview={preview}
            choices={choices}
            onChange={(changes) => setChoices({ ...choices, ...changes })}
          />
          {query.isFetching && <LinearProgress aria-label={t('results.readingTheFile')} />}
          <Outcome
            preview={preview}
            input={{ ...input, file: upload.file }}
            isCurrent={!query.isFetching}
            onFailed={query.refetch}
            onSaved={onSaved}
          />
          {preview.problemCount > 0 && (
            <Problems problems={preview.problems} problemCount={preview.problemCount} />
          )}
          {preview.rows.length > 0 && <PreviewRows rows={preview.rows} />}
        </>
      )}
    </Loaded>
  );
}
