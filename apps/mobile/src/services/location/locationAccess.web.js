const OBSTACLES = { granted: null, prompt: 'unasked', denied: 'denied' };

const queryPermission = () => navigator.permissions.query({ name: 'geolocation' });
// A page gets no positions while it is hidden.
const accessWith = (obstacle) => ({ obstacle, isWhileUsingOnly: true });

export const locationAccess = {
  read: async () => accessWith(OBSTACLES[(await queryPermission()).state]),
  /** A browser asks when a position is first wanted. Having none yet is no refusal. */
  ask: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve(accessWith(null)),
        (error) => resolve(accessWith(error.code === error.PERMISSION_DENIED ? 'denied' : null)),
        { maximumAge: Infinity, timeout: 1000 },
      );
    }),
  /** A page can neither open its browser's settings nor work in the background. */
  openSettings: null,
  askForAlways: null,
  watch(listener) {
    const watching = new AbortController();
    queryPermission().then((permission) =>
      permission.addEventListener('change', listener, { signal: watching.signal }),
    );
    return () => watching.abort();
  },
};
