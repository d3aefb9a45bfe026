import { NETWORK_CODES } from '@bus-ticket-running/rules';
import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import QRCode from 'react-qr-code';
import LiveBand from './LiveBand';

const AFTER_OPENING_MS = 400;
// A browser gets faster with practice on a code as long as a proof's. Hermes only needs the code loaded.
const SAMPLE = 'x'.repeat(Platform.OS === 'web' ? 110 : 1);

/** Draws the proof's slow parts once, unseen, while the rider aims: the first time costs the most. */
export default function ProofRehearsal() {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setDue, AFTER_OPENING_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return isDue && <Parts onDrawn={() => setDue(false)} />;
}

function Parts({ onDrawn }) {
  useEffect(onDrawn, [onDrawn]);
  return (
    <View style={{ display: 'none' }}>
      <LiveBand networkCode={NETWORK_CODES[0]} />
      <QRCode value={SAMPLE} level="M" />
    </View>
  );
}
