import { useEntries } from './useEntries';

/** Keeps the runner's entries fresh on the phone, so that a BIB opens at a venue with no signal. */
export default function KeepBibsOffline() {
  useEntries();
  return null;
}
