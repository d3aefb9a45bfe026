import { useState } from 'react';
import { toast } from '../../context/overlays';
import Button from './Button';

/** Hands something to the phone, such as a file to share. It is busy meanwhile, and says `failure` if that fails. */
export default function TaskButton({ task, failure, ...button }) {
  const [busy, setBusy] = useState(false);

  async function run() {
    setBusy(true);
    try {
      await task();
    } catch {
      toast(failure);
    }
    setBusy(false);
  }

  return <Button busy={busy} onPress={run} {...button} />;
}
