import { useRead } from './useRead';

/**
 * Whether the server takes online payments, and on which `origins` its gateway's pages are. Until it has
 * said, they are offered: it refuses in words if it must.
 */
export function useCheckout() {
  const health = useRead('getHealth').data;
  return { isOffered: health?.hasCheckout !== false, origins: health?.checkoutOrigins };
}
