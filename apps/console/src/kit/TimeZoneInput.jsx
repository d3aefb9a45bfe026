import { ZONES } from '@bus-ticket-running/rules';
import { useWatch } from 'react-hook-form';
import { ChoiceInput } from './inputs.jsx';

const CHOICES = Object.fromEntries(Object.keys(ZONES).map((name) => [name, name]));

/** Asked only where the form's city does not settle it. */
export const TimeZoneInput = () =>
  useWatch({ name: 'city' }) === 'other' && (
    <ChoiceInput
      source="timeZone"
      label="Time zone"
      choices={CHOICES}
      helperText="Such as WIB in Java and Sumatra, WITA in Lombok and Sulawesi, and WIT in Maluku and Papua."
    />
  );
