import { useEffect, useState } from 'react';
import QRCode from 'react-qr-code';

const AFTER_OPENING_MS = 400;
const AS_LONG_AS_A_PROOF = 'x'.repeat(110);

/** A browser lays out its first QR more slowly than the next, so it does one unseen while the rider aims. */
export default function QrWarmUp() {
  const [code, setCode] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setCode, AFTER_OPENING_MS, <QRCode value={AS_LONG_AS_A_PROOF} level="M" />);
    return () => clearTimeout(timer);
  }, []);
  return <div hidden>{code}</div>;
}
