import { colors, inks } from '../../styles/colors';
import { radii } from '../../styles/metrics';

const STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 54,
  padding: '0 16px',
  border: `1px solid ${colors.fieldEdge}`,
  borderRadius: radii.field,
  background: 'none',
  color: inks.plain,
  font: '600 16px -apple-system, "Segoe UI", Roboto, sans-serif',
};

export default function DateTimeInput({ label, value, min, max, dateOnly, onChange }) {
  return (
    <input
      type={dateOnly ? 'date' : 'datetime-local'}
      aria-label={label}
      {...{ value, min, max }}
      onChange={(event) => onChange(event.target.value)}
      style={STYLE}
    />
  );
}
