import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Box, Button, FormHelperText, InputAdornment } from '@mui/material';
import { InputHelperText, RadioButtonGroupInput, TextInput, useInput } from 'react-admin';
import { NETWORK_NAMES } from './wording.js';

/** `{ value: 'Name' }` as react-admin's choices. */
export const toChoices = (names) => Object.entries(names).map(([id, name]) => ({ id, name }));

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
  <ChoiceInput source="networkCode" label="Network" choices={NETWORK_NAMES} />
);

export const ReasonInput = (props) => (
  <TextInput
    source="reason"
    label="Reason"
    multiline
    minRows={2}
    helperText="Kept in the audit log."
    {...props}
  />
);

/** The `file` of an upload. */
export function UploadInput({ label, accept, helperText }) {
  const { field, fieldState } = useInput({ source: 'file' });
  return (
    <Box sx={{ my: 1 }}>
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
        {field.value?.name ?? label}
        <Box
          component="input"
          type="file"
          aria-label={label}
          accept={accept}
          onChange={(event) => field.onChange(event.target.files[0] ?? null)}
          sx={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
        />
      </Button>
      <FormHelperText error={fieldState.invalid} sx={{ mx: 1.75 }}>
        <InputHelperText error={fieldState.error?.message} helperText={helperText} />
      </FormHelperText>
    </Box>
  );
}
