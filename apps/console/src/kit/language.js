import { currentOperator } from '../api/session.js';

/** Staff's pages, and the way in to them, follow an Indonesian browser. Admins and organisers read English. */
export function language() {
  const isStaff = (currentOperator()?.role ?? 'staff') === 'staff';
  return isStaff && /^id\b/.test(navigator.language) ? 'id' : 'en';
}

/** Wording that staff see. Call it while rendering, since the language follows who is signed in. */
export const say = (english, indonesian) => (language() === 'id' ? indonesian : english);
