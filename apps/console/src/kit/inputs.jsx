import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Box, Button, FormHelperText, InputAdornment } from '@mui/material';
import { InputHelperText, RadioButtonGroupInput, TextInput, useInput } from 'react-admin';
import { nameOfCode, NETWORK_NAMES } from './wording.js';
import { t } from './language.js';

/** `{ value: 'Name' }` as react-admin's choices. */
export const toChoices = (names) => Object.entries(names).map(([id, name]) => ({ id, name }));

/** Codes as choices, each named by `nameOfCode`. */
export const labelledChoices = (codes) => codes.map((id) => ({ id, name: nameOfCode(id) }));

/** Kept as typed for the contract to read, since a browser's number field takes `4.000` for 4. */
export const WholeNumberInput = ({ signed, ...props }) => (
  <TextInput
    autoComplete="off"
    slotProps={{ htmlInput: { inputMode: signed ? 'text' : 'numeric' } }}
    {...props}
  />
);

/** Rupiah as typed; the contract reads `50.000`, `50,000` and `50000` alike. */
export const RupiahInput = (props) => (
  <TextInput
    autoComplete="off"
    slotProps={{
      htmlInput: { inputMode: 'numeric' },
      input: { startAdornment: <InputAdornment position="start">Rp</InputAdornment> },
    }}
    {...props}
  />
);

export const ChoiceInput = ({ choices, ...props }) => (
  <RadioButtonGroupInput choices={toChoices(choices)} translateChoice={false} helperText={false} {...props} />
);

export const NetworkInput = () => (
  <ChoiceInput source="networkCode" label={t('common.network')} choices={NETWORK_NAMES} />
);

export const ReasonInput = (props) => (
  <TextInput
    source="reason"
    label={t('common.reason')}
    multiline
    minRows={2}
    helperText={t('kit.reasonHelp')}
    {...props}
  />
);

/** A place to choose or drop one file. Choosing the same name again counts, since it may have been edited. */
export function FilePicker({ label, accept, onFile, children = label }) {
  function choose({ target }) {
    if (target.files[0]) onFile(target.files[0]);
    target.value = '';
  }
  return (
    <Button
      component="label"
      role={undefined}
      tabIndex={-1}
      fullWidth
      startIcon={<UploadIcon />}
      sx={{
        position: 'relative',
        minHeight: 88,
        borderRadius: 4,
        borderStyle: 'dashed',
        overflowWrap: 'anywhere',
        '&:focus-within': { borderColor: 'primary.main' },
      }}
    >
      {children}
      <Box
        component="input"
        type="file"
        aria-label={label}
        accept={accept}
        onChange={choose}
        sx={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </Button>
  );
}

/** The `file` of an upload. */
export function UploadInput({ label, accept, helperText }) {
  const { field, fieldState } = useInput({ source: 'file' });
  return (
    <Box sx={{ my: 1 }}>
      <FilePicker label={label} accept={accept} onFile={field.onChange}>
        {field.value?.name}
      </FilePicker>
      <FormHelperText error={fieldState.invalid} sx={{ mx: 1.75 }}>
        <InputHelperText error={fieldState.error?.message} helperText={helperText} />
      </FormHelperText>
    </Box>
  );
}
