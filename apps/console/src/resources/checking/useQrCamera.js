import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { useEffect, useEffectEvent, useState } from 'react';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const LOOK_EVERY_MS = 120;
const BACK_CAMERA = { video: { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } } };
const PROBLEMS = { NotAllowedError: 'denied', NotFoundError: 'missing' };

// The decoder comes from our own server, not from its default CDN.
const loadDecoder = () =>
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });

/**
 * Shows the back camera in `videoRef` and reports each QR that it sees, again and again while in view.
 * `state` is off, starting, on, or why it cannot start: insecure, denied, missing or failed.
 */
export function useQrCamera({ videoRef, isWanted, isPaused, onCode }) {
  const [state, setState] = useState('starting');
  const [tries, setTries] = useState(0);
  const report = useEffectEvent(onCode);

  useEffect(() => {
    if (!isWanted || !window.isSecureContext) return;
    let stream;
    let isStopped = false;
    const release = () => stream?.getTracks().forEach((track) => track.stop());

    async function start() {
      setState('starting');
      stream = await navigator.mediaDevices.getUserMedia(BACK_CAMERA);
      if (isStopped) return release();
      // A phone ends the stream when it locks or another app takes the camera.
      stream.getVideoTracks()[0].onended = () => setState('failed');
      videoRef.current.srcObject = stream;
      await Promise.all([videoRef.current.play(), loadDecoder()]);
      if (!isStopped) setState('on');
    }
    start().catch((error) => {
      release();
      if (!isStopped) setState(PROBLEMS[error.name] ?? 'failed');
    });
    return () => {
      isStopped = true;
      release();
    };
  }, [isWanted, tries, videoRef]);

  useEffect(() => {
    if (!isWanted || state !== 'on' || isPaused) return;
    const detector = new BarcodeDetector({ formats: ['qr_code'] });
    let timer;
    let isStopped = false;
    async function look() {
      // A frame that cannot be read is one without a code.
      const [code] = await detector.detect(videoRef.current).catch(() => []);
      if (isStopped) return;
      if (code) report(code.rawValue);
      timer = setTimeout(look, LOOK_EVERY_MS);
    }
    look();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isWanted, state, isPaused, videoRef]);

  const retry = () => setTries(tries + 1);
  if (!window.isSecureContext) return { state: 'insecure', retry };
  return { state: isWanted ? state : 'off', retry };
}
