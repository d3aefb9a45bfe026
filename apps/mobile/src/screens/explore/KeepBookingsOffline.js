import { useCurrentBookings } from './useBookings';

/** Keeps the coming visits fresh on the phone, so that a QR opens at a gate with no signal. */
export default function KeepBookingsOffline() {
  useCurrentBookings();
  return null;
}
