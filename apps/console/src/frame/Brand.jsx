import { Box, Stack, Typography } from '@mui/material';
import { useRead } from '../api/reads.js';
import { Pill, t } from '../kit/index.js';

export const Emblem = ({ size }) => (
  <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={size} height={size} />
);

export function DemoMark() {
  const { data: health } = useRead('getHealth', {}, { staleTime: Infinity });
  return health?.mode === 'demo' && <Pill tone="info">{t('frame.demo')}</Pill>;
}

export function Brand() {
  return (
    <Stack direction="row" spacing={1.25} alignItems="center">
      <Emblem size={36} />
      <Box>
        <Typography variant="body2" fontWeight={700} noWrap>
          Bus Ticket Running
        </Typography>
        <Typography variant="caption" color="textSecondary" sx={{ mr: 1 }}>
          {t('frame.console')}
        </Typography>
        <DemoMark />
      </Box>
    </Stack>
  );
}
