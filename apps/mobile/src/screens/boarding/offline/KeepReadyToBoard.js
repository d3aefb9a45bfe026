import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRides } from '../../../context/rides';
import { catchUp } from '../../../context/scanQueue';
import { useOnline } from '../../../hooks/useOnline';
import { prepareForNoSignal } from '../../../services/device/offlineBoarding';

const RESEND_EVERY_MS = 5000;

/** As a read of `resource`, it runs whenever that goes stale, the signal returns or the app is opened. */
const catchingUpWith = (resource) => ({
  queryKey: [resource, 'catchUp'],
  queryFn: () => catchUp().then(() => true),
  // Without data, a query that is under way would not start again on going stale.
  initialData: true,
});

/** Settles the queued ride as soon as it can, and keeps fresh the copy that offline boarding goes by. */
export default function KeepReadyToBoard() {
  const online = useOnline();
  const isQueued = useRides((rides) => rides.queued !== null);

  useQuery({
    ...catchingUpWith('pass'),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
    // NetInfo does not notice a connection that only hangs.
    refetchInterval: isQueued && online && RESEND_EVERY_MS,
  });
  useQuery({
    ...catchingUpWith('networks'),
    refetchOnMount: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  useEffect(prepareForNoSignal, [online]);
  return null;
}
