import { VenueTime } from '@bus-ticket-running/contract';
import { TextField } from '@mui/material';
import { InputHelperText, useInput } from 'react-admin';
import { day, t } from '../../kit/index.js';

// A browser reports a half-typed time as empty, which for an optional field would pass as "none".
const HALF_TYPED = 'half typed';

/** `2027-03-01T10:00` in words, so that a day and month typed the wrong way round are noticed. */
export const describeVenueTime = (time, zone) => `${day(time.slice(0, 10))}, ${time.slice(11)} ${zone.name}`;

/** A time on the venue's clock. It stays the text that was typed: the browser's zone never touches it. */
export function VenueTimeInput({ source, label, zone, helperText }) {
  const { id, field, fieldState } = useInput({ source });
  const report = ({ target }) => field.onChange(target.validity.badInput ? HALF_TYPED : target.value);
  const isWhole = VenueTime.safeParse(field.value).success;
  const isHalfTyped = field.value === HALF_TYPED;
  const problem =
    fieldState.invalid && (isHalfTyped || !field.value ? t('events.halfTyped') : fieldState.error.message);
  return (
    <TextField
      id={id}
      name={field.name}
      inputRef={field.ref}
      type="datetime-local"
      label={`${label} (${zone.name})`}
      value={isHalfTyped ? '' : field.value}
      onChange={report}
      onKeyUp={(event) => event.target.value === '' && report(event)}
      onBlur={field.onBlur}
      error={fieldState.invalid}
      helperText={
        problem ? (
          <InputHelperText error={problem} />
        ) : isWhole ? (
          describeVenueTime(field.value, zone)
        ) : (
          (helperText ?? ' ')
        )
      }
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '2199-12-31T23:59' } }}
    />
  );
}
