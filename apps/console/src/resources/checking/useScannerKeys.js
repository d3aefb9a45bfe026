import { useEffect, useEffectEvent } from 'react';

// Longer than any stray key presses, and shorter than any code of ours.
const MIN_CODE_LENGTH = 12;

/** Hears a handheld scanner while an answer covers its field, so that a queue needs no tap between people. */
export function useScannerKeys(isListening, onCode) {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    if (!isListening) return;
    let typed = '';
    function hear(event) {
      if (event.target.matches('input')) return;
      if (event.key.length === 1) typed += event.key;
      if (event.key !== 'Enter') return;
      if (typed.length >= MIN_CODE_LENGTH) {
        event.preventDefault();
        report(typed);
      }
      typed = '';
    }
    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, [isListening]);
}
