import { zoneOfCity } from '@bus-ticket-running/rules';
import { Box, Button, FormHelperText, InputAdornment, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { InputHelperText, TextInput, useInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { api } from '../../../api/client.js';
import { Columns, describeError, FilePicker, Panel, Section } from '../../../kit/index.js';
import { Cover } from '../Cover.jsx';
import { VenueTimeInput } from '../VenueTimeInput.jsx';

const Hint = ({ children }) => (
  <Typography variant="body2" color="textSecondary" sx={{ mb: 1.5 }}>
    {children}
  </Typography>
);

export const FormSection = ({ title, hint, children }) => (
  <Section title={title}>
    <Panel sx={{ pb: 1 }}>
      {hint && <Hint>{hint}</Hint>}
      {children}
    </Panel>
  </Section>
);

export const SideBySide = ({ minWidth = 300, ...props }) => (
  <Columns minWidth={minWidth} sx={{ rowGap: 0, alignItems: 'start' }} {...props} />
);

export const useZone = () => zoneOfCity(useWatch({ name: 'city' }));
export const TimeInput = (props) => <VenueTimeInput zone={useZone()} {...props} />;

/** A number kept as typed text; the form's schema reads it. */
export const AmountInput = ({ unit, inputMode = 'numeric', ...props }) => (
  <TextInput
    autoComplete="off"
    slotProps={{
      htmlInput: { inputMode },
      input: { endAdornment: unit && <InputAdornment position="end">{unit}</InputAdornment> },
    }}
    {...props}
  />
);

/** The picture is uploaded when it is chosen, and the form keeps its address. */
export function CoverInput({ stacked }) {
  const { field, fieldState } = useInput({ source: 'coverUrl' });
  const upload = useMutation({
    mutationFn: (file) => api.uploadMedia({ file }),
    onSuccess: ({ url }) => field.onChange(url),
  });
  const problem = upload.isError ? describeError(upload.error) : fieldState.error?.message;
  return (
    <Stack
      direction={{ xs: 'column', sm: stacked ? 'column' : 'row' }}
      gap={2}
      alignItems={{ sm: stacked ? 'stretch' : 'start' }}
      sx={{ mb: 1 }}
    >
      {field.value && <Cover url={field.value} alt="The cover picture" width={{ xs: '100%', sm: 280 }} />}
      <Box sx={{ flex: 1 }}>
        <FilePicker
          label="Choose a cover picture"
          accept="image/jpeg,image/png,image/webp"
          onFile={upload.mutate}
        >
          {upload.isPending ? 'Uploading…' : field.value ? 'Choose another picture' : undefined}
        </FilePicker>
        <FormHelperText error={Boolean(problem)} role="status" sx={{ mx: 1.75 }}>
          <InputHelperText error={problem} helperText="A wide JPEG, PNG or WebP, up to 10 MB." />
        </FormHelperText>
        {field.value && (
          <Button size="small" color="error" onClick={() => field.onChange(null)}>
            Remove picture
          </Button>
        )}
      </Box>
    </Stack>
  );
}
