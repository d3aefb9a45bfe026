import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

const HOME = '/';
// A browser's link has a host before its path, and a phone's has only the scheme.
const BEFORE_PATH = /^(https?:\/\/[^/]*|[^:]+:\/)/;

/** Where the last link led, for once its reader has signed in. Signing out forgets it. */
export function useAskedPath(userId) {
  const [path, setPath] = useState();

  useEffect(() => {
    const remember = (url) => url && setPath(url.replace(BEFORE_PATH, ''));
    Linking.getInitialURL().then(remember);
    const listener = Linking.addEventListener('url', ({ url }) => remember(url));
    return () => listener?.remove();
  }, []);

  useEffect(() => (userId ? () => setPath(HOME) : undefined), [userId]);
  return path;
}
