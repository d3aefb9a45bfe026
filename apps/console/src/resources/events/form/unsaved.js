import { currentOperator } from '../../../api/session.js';

/**
 * A form's unsaved changes, kept for this tab through a reload or a lapsed sign-in. Their basis is what those
 * fields held before, so that a colleague's save in between is still noticed.
 */
export function unsavedChanges(formName) {
  const key = ['bus-ticket-running.console.unsaved', currentOperator()?.id, formName].join('.');
  const basisKey = `${key}.basis`;
  return {
    read: () => JSON.parse(sessionStorage.getItem(key)) ?? {},
    readBasis: () => JSON.parse(sessionStorage.getItem(basisKey)),
    write(changes, basis = {}) {
      sessionStorage.setItem(key, JSON.stringify(changes));
      sessionStorage.setItem(basisKey, JSON.stringify(basis));
    },
    clear: () => [key, basisKey].forEach((each) => sessionStorage.removeItem(each)),
  };
}
