import { endpoints } from '@bus-ticket-running/contract';

const STORAGE_KEY = 'bus-ticket-running.console.session';
const CHANGED = 'console-session-changed';

/** The sign-in, shared by this browser's tabs so that they do not race to rotate its token. */
export const session = {
  read: () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
  write: (signedIn) => localStorage.setItem(STORAGE_KEY, JSON.stringify(signedIn)),
  clear() {
    localStorage.removeItem(STORAGE_KEY);
    window.dispatchEvent(new Event(CHANGED));
  },
};

/** Hears the sign-in end or change hands, in this tab or another. Returns how to stop listening. */
export function onSessionChange(listener) {
  const events = [CHANGED, 'storage'];
  for (const name of events) window.addEventListener(name, listener);
  return () => events.forEach((name) => window.removeEventListener(name, listener));
}

export const currentOperator = () => session.read()?.operator;

/** Whether the server would let this operator make the call. Menus and buttons show only those. */
export function mayCall(endpointName) {
  const { access } = endpoints[endpointName];
  return !Array.isArray(access) || access.includes(currentOperator()?.role);
}

export const mayCallAny = (endpointNames) => [endpointNames].flat().some(mayCall);
