import RunIcon from '@mui/icons-material/DirectionsRun';
import { Box } from '@mui/material';
import { colors } from '../../kit/index.js';

const frame = { aspectRatio: '16 / 9', flexShrink: 0, borderRadius: 3, bgcolor: colors.control };

export function Cover({ url, width = '100%', alt = '' }) {
  if (url) return <Box component="img" src={url} alt={alt} sx={{ ...frame, width, objectFit: 'cover' }} />;
  return (
    <Box sx={{ ...frame, width, display: 'grid', placeItems: 'center', color: colors.accent }}>
      <RunIcon />
    </Box>
  );
}
