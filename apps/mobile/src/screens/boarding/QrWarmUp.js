/** Hermes has no compiler to warm up. */
export default function QrWarmUp() {
  return null;
}
