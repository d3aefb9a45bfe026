import { ZONES } from '@bus-ticket-running/rules';
import { useWatch } from 'react-hook-form';
import { ChoiceInput } from './inputs.jsx';
import { t } from './language.js';

const CHOICES = Object.fromEntries(Object.keys(ZONES).map((name) => [name, name]));

/** Asked only where the form's city does not settle it. */
export const TimeZoneInput = () =>
  useWatch({ name: 'city' }) === 'other' && (
    <ChoiceInput
      source="timeZone"
      label={t('common.timeZone')}
      choices={CHOICES}
      helperText={t('kit.timeZoneHelp')}
    />
  );
