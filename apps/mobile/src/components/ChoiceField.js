import { useController } from 'react-hook-form';
import Chips from './Chips';
import FieldFrame from './FieldFrame';

export default function ChoiceField({ control, name, label, hint, ...chips }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Chips label={label} value={field.value} onChange={field.onChange} {...chips} />
    </FieldFrame>
  );
}
