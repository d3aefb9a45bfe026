import { Box } from '@mui/material';
import { accentFade, colors } from '../../kit/index.js';

/** A share as a bar. It stands beside its figures, so screen readers skip it. */
export const Meter = ({ part, whole }) => (
  <Box aria-hidden sx={{ height: 6, mt: 0.75, borderRadius: 3, bgcolor: colors.outline, overflow: 'hidden' }}>
    <Box
      sx={{ height: '100%', backgroundImage: accentFade }}
      style={{ width: `${(100 * part) / (whole || 1)}%` }}
    />
  </Box>
);
