import { useController } from 'react-hook-form';
import FieldFrame from './FieldFrame';
import Input from './Input';

export default function TextField({ control, name, label, hint, ...input }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        aria-label={label}
        invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </FieldFrame>
  );
}
