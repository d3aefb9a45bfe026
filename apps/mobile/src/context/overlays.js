import { create } from 'zustand';

/** What floats over the screens: a question, a passing message, and how many sheets are open. */
export const useOverlays = create(() => ({ question: null, toast: null, openSheets: 0 }));

/**
 * Asks in our own dialog and resolves to true or false.
 * Takes { title, message, facts?: [{ label, value, total? }], confirmLabel, cancelLabel?, destructive? }.
 */
export function ask(question) {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useOverlays.setState({ question: null });
      resolve(agreed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export function toast(message) {
  useOverlays.setState({ toast: message });
}

export function dismissToast() {
  useOverlays.setState({ toast: null });
}

/** Nothing asked of one account may be answered by the next. */
export function resetOverlays() {
  useOverlays.getState().question?.answer(false);
  dismissToast();
}

/** Counts a sheet as open until the returned function is called. */
export function holdSheetOpen() {
  const add = (step) => useOverlays.setState(({ openSheets }) => ({ openSheets: openSheets + step }));
  add(1);
  return () => add(-1);
}
