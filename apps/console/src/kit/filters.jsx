import { Button, TextField } from '@mui/material';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSearchParams } from 'react-router-dom';
import { t } from './language.js';
import { Row } from './layout.jsx';
import { NETWORK_NAMES } from './wording.js';

/**
 * A page's filters, kept in its address so that Back, reload and a shared link keep them.
 * `const [filters, setFilters] = useFilters({ status: undefined })`
 */
export function useFilters(defaults) {
  const [params, setParams] = useSearchParams();
  const filters = Object.fromEntries(
    Object.entries(defaults).map(([name, fallback]) => [name, params.get(name) ?? fallback]),
  );
  const setFilters = (changes) => {
    const chosen = Object.entries({ ...Object.fromEntries(params), ...changes }).filter(([, value]) => value);
    setParams(chosen, { replace: true });
  };
  return [filters, setFilters];
}

/** The filters of a page that shows one network at a time. */
export function useNetworkFilters(defaults = {}) {
  const [firstCode] = Object.keys(NETWORK_NAMES);
  const [filters, setFilters] = useFilters({ networkCode: firstCode, ...defaults });
  const networkCode = Object.hasOwn(NETWORK_NAMES, filters.networkCode) ? filters.networkCode : firstCode;
  return [{ ...filters, networkCode }, setFilters];
}

export const FilterBar = (props) => <Row sx={{ columnGap: 3, rowGap: 2, displayPrint: 'none' }} {...props} />;

/** One of a few, as pills. `choices` maps values to names; `all` names the choice of none. */
export function Chips({ label, choices, all, value, onChange }) {
  const options = [...(all ? [[undefined, all]] : []), ...Object.entries(choices)];
  return (
    <Row role="group" aria-label={label}>
      {options.map(([option, name]) => (
        <Button
          key={name}
          size="small"
          variant={option === value ? 'contained' : 'outlined'}
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {name}
        </Button>
      ))}
    </Row>
  );
}

export const NetworkChips = (props) => (
  <Chips label={t('common.network')} choices={NETWORK_NAMES} {...props} />
);

const compact = { size: 'small', margin: 'none', sx: { flex: { xs: '1 1 160px', sm: '0 0 176px' } } };

/** One of many. `choices` is a list of `{ id, name }`. */
export function SelectFilter({ label, choices, all, value, onChange }) {
  return (
    <TextField
      {...compact}
      sx={{ flex: { ...compact.sx.flex, xs: '1 1 136px' } }}
      select
      label={label}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value)}
      slotProps={{ select: { native: true }, inputLabel: { shrink: true } }}
    >
      {all && <option value="">{all}</option>}
      {choices.map(({ id, name }) => (
        <option key={id} value={id}>
          {name}
        </option>
      ))}
    </TextField>
  );
}

export function DateFilter({ label, value, onChange }) {
  return (
    <TextField
      {...compact}
      type="date"
      label={label}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value)}
      slotProps={{ inputLabel: { shrink: true } }}
    />
  );
}

const TYPING_PAUSE_MS = 250;
const pageInAddress = () => location.hash.split('?')[0];

/** Reports its text when typing pauses, or at once on Enter. Give it a new `key` to empty it. */
export function SearchFilter({ value = '', onChange, ...field }) {
  const [text, setText] = useState(value);
  const send = () => text.trim() !== value && onChange(text.trim());
  const sendAfterPause = useEffectEvent(send);
  useEffect(() => {
    // A page stays mounted while the next one loads, and its search must not lead back to it.
    const page = pageInAddress();
    const timer = setTimeout(() => page === pageInAddress() && sendAfterPause(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <TextField
      {...compact}
      type="search"
      autoComplete="off"
      value={text}
      onChange={(event) => setText(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && send()}
      slotProps={{ htmlInput: { maxLength: 100 }, inputLabel: { shrink: true } }}
      sx={{ flex: '1 1 260px' }}
      {...field}
    />
  );
}
