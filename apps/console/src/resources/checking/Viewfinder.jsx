import CameraIcon from '@mui/icons-material/PhotoCameraOutlined';
import { Box, Button, Card, CircularProgress, Stack, Typography } from '@mui/material';
import { useRef } from 'react';
import { useStore } from 'react-admin';
import { colors } from '../../kit/index.js';
import { useQrCamera } from './useQrCamera.js';
import { Both } from './Verdict.jsx';

const WHY_NO_PICTURE = {
  off: {
    id: 'Kamera hanya membaca kode; tidak ada gambar yang disimpan.',
    en: 'The camera only reads codes; no picture is kept.',
  },
  denied: {
    id: 'Izinkan kamera di pengaturan situs pada browser, lalu coba lagi.',
    en: "Allow the camera in the browser's site settings, then try again.",
  },
  missing: { id: 'Perangkat ini tidak punya kamera.', en: 'This device has no camera.' },
  failed: {
    id: 'Kamera tidak menyala. Tutup aplikasi lain yang memakainya.',
    en: 'The camera is not running. Close any other app that uses it.',
  },
  insecure: {
    id: 'Kamera hanya bekerja lewat alamat https.',
    en: 'The camera works only at an https address.',
  },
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
        {state === 'starting' && <CircularProgress aria-label="Starting the camera" />}
        {state === 'on' && (
          <>
            <Box
              role="status"
              aria-label="Looking for a code"
              sx={{
                width: 'min(64vw, 38dvh, 280px)',
                aspectRatio: 1,
                border: `3px solid ${colors.accentBright}`,
                borderRadius: 6,
                boxShadow: '0 0 0 600px rgba(0,0,0,0.45)',
              }}
            />
            <Button size="small" onClick={() => setWanted(false)} sx={{ bgcolor: colors.page }}>
              Matikan kamera · Stop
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
                {state === 'off' ? 'Nyalakan kamera · Start' : 'Coba lagi · Try again'}
              </Button>
            )}
          </>
        )}
      </Stack>
    </Card>
  );
}
