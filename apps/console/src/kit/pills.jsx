import { alpha, Box } from '@mui/material';
import { toneColors } from './colors.js';
import { t } from './language.js';
import { nameOfCode } from './wording.js';

const STATUS_TONES = {
  active: 'good',
  answered: 'good',
  paid: 'good',
  open: 'warn',
  pending: 'warn',
  failed: 'bad',
  owed: 'bad',
  refunded: 'info',
  upcoming: 'info',
};

/** @param tone good, info, warn, bad or plain */
export function Pill({ tone = 'plain', children }) {
  return (
    <Box
      component="span"
      sx={{
        display: 'inline-block',
        px: 1.25,
        borderRadius: 999,
        bgcolor: alpha(toneColors[tone], 0.12),
        color: toneColors[tone],
        fontSize: '0.6875rem',
        fontWeight: 700,
        letterSpacing: 0.6,
        lineHeight: 2,
        textTransform: 'uppercase',
        whiteSpace: 'nowrap',
      }}
    >
      {children}
    </Box>
  );
}

export const StatusPill = ({ status, label = nameOfCode(status) }) => (
  <Pill tone={STATUS_TONES[status]}>{label}</Pill>
);

export const SalePill = ({ onSale }) =>
  onSale ? <Pill tone="good">{t('kit.onSale')}</Pill> : <Pill>{t('kit.offSale')}</Pill>;

export const PublishedPill = ({ published, otherwise = t('common.hidden') }) =>
  published ? <Pill tone="good">{t('common.published')}</Pill> : <Pill>{otherwise}</Pill>;
