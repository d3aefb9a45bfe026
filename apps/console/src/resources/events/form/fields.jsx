import { zoneOfPlace } from '@bus-ticket-running/rules';
import { InputAdornment, Typography } from '@mui/material';
import { TextInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { Columns, Panel, Section } from '../../../kit/index.js';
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

export function useZone() {
  const [city, timeZone] = useWatch({ name: ['city', 'timeZone'] });
  return zoneOfPlace({ city, timeZone });
}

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
