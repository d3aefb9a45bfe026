/**
 * Runs a table of `{ [state]: { on: { [event]: nextState }, run? } }`, starting in its first state.
 *
 * Entering a state calls its `run({ ...context, ...input, signal })`, which resolves to
 * `{ event, ...input }` for the next state, or throws for the event `failed`. Leaving a state aborts its
 * `signal`, and whatever its `run` then gives is dropped.
 */
export function createStateMachine(states, context) {
  let current = { name: Object.keys(states)[0], ending: Promise.resolve({}) };

  async function finish(visit, input) {
    const { run } = states[visit.name];
    if (!run) return input;
    const { event, ...output } = await run({ ...context, ...input, signal: visit.stay.signal }).catch(
      (error) => ({ event: 'failed', error }),
    );
    if (current !== visit) return {};
    const ending = send(event, output);
    if (event === 'failed') throw output.error;
    return ending;
  }

  /** Resolves to the last output before the machine rests. An event that the state lacks only waits. */
  function send(event, input = {}) {
    const name = states[current.name].on[event];
    if (!name) return current.ending;
    const [left, visit] = [current, { name, stay: new AbortController() }];
    current = visit;
    left.stay?.abort();
    visit.ending = finish(visit, input);
    return visit.ending;
  }

  return { send, isIn: (...names) => names.includes(current.name), rested: () => current.ending };
}
