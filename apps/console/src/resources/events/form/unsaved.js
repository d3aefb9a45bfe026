import { currentOperator } from '../../../api/session.js';

/** A form's unsaved changes, kept for this tab through a reload or a lapsed sign-in. */
export function unsavedChanges(formName) {
  const key = ['bus-ticket-running.console.unsaved', currentOperator()?.id, formName].join('.');
  return {
    read: () => JSON.parse(sessionStorage.getItem(key)) ?? {},
    write: (changes) => sessionStorage.setItem(key, JSON.stringify(changes)),
    clear: () => sessionStorage.removeItem(key),
  };
}
