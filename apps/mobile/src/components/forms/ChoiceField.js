import { useController } from 'react-hook-form';
import Chips from './Chips';
import FieldFrame from './FieldFrame';

export default function ChoiceField({ control, name, label, hint, ...chips }) {
  const { field, fieldState } = useController({ control, name });
  // There is nothing to fill in here, only to choose.
  const error = fieldState.error?.message === 'required' ? { message: 'choose' } : fieldState.error;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Chips label={label} value={field.value} onChange={field.onChange} {...chips} />
    </FieldFrame>
  );
}
