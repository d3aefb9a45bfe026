import CameraIcon from '@mui/icons-material/PhotoCameraOutlined';
import { Box, Button, Card, CircularProgress, Stack, Typography } from '@mui/material';
import { useRef } from 'react';
import { useStore } from 'react-admin';
import { colors, inBoth, sideBySide, t } from '../../kit/index.js';
import { useQrCamera } from './useQrCamera.js';
import { Both } from './Verdict.jsx';

const WHY_NO_PICTURE = {
  off: inBoth('checking.cameraOff'),
  denied: inBoth('checking.cameraDenied'),
  missing: inBoth('checking.cameraMissing'),
  failed: inBoth('checking.cameraFailed'),
  insecure: inBoth('checking.cameraInsecure'),
};

const cover = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

export function Viewfinder({ isPaused, onCode }) {
  const videoRef = useRef(null);
  const [isWanted, setWanted] = useStore('checking.camera', false);
  const { state, retry } = useQrCamera({ videoRef, isWanted, isPaused, onCode });
  const explanation = WHY_NO_PICTURE[state];
  return (
    <Card sx={{ position: 'relative', display: 'grid', minHeight: 'min(56dvh, 440px)' }}>
      <Box
        component="video"
        ref={videoRef}
        muted
        playsInline
        aria-hidden
        sx={{ ...cover, objectFit: 'cover', visibility: state === 'on' ? 'visible' : 'hidden' }}
      />
      <Stack
        alignItems="center"
        justifyContent="center"
        gap={2}
        sx={{ position: 'relative', p: 2.5, textAlign: 'center' }}
      >
        {state === 'starting' && <CircularProgress aria-label={t('checking.startingTheCamera')} />}
        {state === 'on' && (
          <>
            <Box
              role="status"
              aria-label={t('checking.lookingForACode')}
              sx={{
                width: 'min(64vw, 38dvh, 280px)',
                aspectRatio: 1,
                border: `3px solid ${colors.accentBright}`,
                borderRadius: 6,
                boxShadow: '0 0 0 600px rgba(0,0,0,0.45)',
              }}
            />
            <Button size="small" onClick={() => setWanted(false)} sx={{ bgcolor: colors.page }}>
              {sideBySide('checking.stop')}
            </Button>
          </>
        )}
        {explanation && (
          <>
            <CameraIcon color="primary" sx={{ fontSize: 56 }} />
            <Typography component="div" role="status">
              <Both {...explanation} />
            </Typography>
            {state !== 'insecure' && (
              <Button
                variant="contained"
                size="large"
                onClick={state === 'off' ? () => setWanted(true) : retry}
              >
                {state === 'off' ? sideBySide('checking.start') : sideBySide('common.tryAgain')}
              </Button>
            )}
          </>
        )}
      </Stack>
    </Card>
  );
}
