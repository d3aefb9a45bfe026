import CancelIcon from '@mui/icons-material/Cancel';
import CheckIcon from '@mui/icons-material/CheckCircle';
import ErrorIcon from '@mui/icons-material/Error';
import InfoIcon from '@mui/icons-material/Info';
import { Box, Button, Dialog, Stack } from '@mui/material';
import { useEffect } from 'react';
import { colors, Facts, Panel, sideBySide, toneColors } from '../../kit/index.js';

// Each tone has its own shape and buzz too, for sunlight and for those who do not tell red from green.
const TONES = {
  good: { Icon: CheckIcon, buzzMs: [60] },
  warn: { Icon: ErrorIcon, buzzMs: [120, 80, 120] },
  bad: { Icon: CancelIcon, buzzMs: [400] },
  info: { Icon: InfoIcon, buzzMs: [] },
};

/** Indonesian over English. */
export const Both = ({ id, en, enSize = '0.85em' }) => (
  <>
    <Box component="span" lang="id" sx={{ display: 'block', fontWeight: 800 }}>
      {id}
    </Box>{' '}
    <Box component="span" sx={{ display: 'block', fontSize: enSize, fontWeight: 500 }}>
      {en}
    </Box>
  </>
);

/** The look of a verdict's own buttons, on any of its colours. */
export const VERDICT_BUTTON = {
  size: 'large',
  fullWidth: true,
  sx: {
    minHeight: 56,
    bgcolor: 'white',
    color: colors.onBright,
    border: `2px solid ${colors.onBright}`,
    '&:hover': { bgcolor: colors.text },
  },
};

/**
 * One answer, filling the screen until it is dismissed, so that it is never taken for the next person's.
 *
 * @param tone good, warn, bad or info
 * @param headline `{ id, en }`, as are `figure` (such as the number of people) and `reason`
 * @param facts labelled values, as for `Facts`
 * @param isDense shrinks the symbol, to leave room for more facts and buttons
 * @param children buttons, styled with `VERDICT_BUTTON`
 */
export function Verdict({ tone, headline, figure, reason, facts, isDense, onNext, children }) {
  const { Icon, buzzMs } = TONES[tone];
  useEffect(() => void navigator.vibrate?.(buzzMs), [buzzMs]);
  return (
    <Dialog
      open
      fullScreen
      transitionDuration={0}
      onClose={onNext}
      aria-labelledby="verdict"
      slotProps={{
        paper: {
          sx: { bgcolor: toneColors[tone], color: colors.onBright, borderRadius: 0, border: 0, m: 0 },
        },
      }}
    >
      <Stack gap={1.5} sx={{ flex: 1, width: '100%', maxWidth: 520, mx: 'auto', p: 2, pb: 0 }}>
        <Stack
          alignItems="center"
          justifyContent="center"
          gap={1.5}
          sx={{ flex: 1, textAlign: 'center', overflowWrap: 'anywhere' }}
        >
          <Icon
            sx={{ fontSize: isDense ? 'clamp(32px, 36dvh - 190px, 112px)' : 'clamp(56px, 14dvh, 128px)' }}
          />
          <Box
            component="h2"
            id="verdict"
            sx={{ m: 0, fontSize: 'clamp(34px, 11.5vw, 56px)', lineHeight: 1.1, letterSpacing: -1 }}
          >
            <Both {...headline} enSize="0.55em" />
          </Box>
          {figure && (
            <Box sx={{ px: 3, py: 1, border: 3, borderRadius: 5, fontSize: 34, lineHeight: 1.15 }}>
              <Both {...figure} enSize="0.55em" />
            </Box>
          )}
          {reason && (
            <Box sx={{ fontSize: 18, lineHeight: 1.3 }}>
              <Both {...reason} />
            </Box>
          )}
        </Stack>
        {facts && (
          <Panel sx={{ py: 0.5, flexShrink: 0 }}>
            <Facts of={facts} />
          </Panel>
        )}
        <Stack gap={1} sx={{ position: 'sticky', bottom: 0, pb: 2, bgcolor: toneColors[tone] }}>
          {children}
          <Button
            autoFocus
            disableFocusRipple
            size="large"
            onClick={onNext}
            sx={{ minHeight: 56, bgcolor: colors.page, border: 0, '&:hover': { bgcolor: colors.control } }}
          >
            {sideBySide('common.next')}
          </Button>
        </Stack>
      </Stack>
    </Dialog>
  );
}
