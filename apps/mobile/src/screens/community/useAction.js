import { ask, toast } from '../../context/overlays';
import { useCommand } from '../../hooks/useCommand';
import { describeError } from '../../services/wording/language';

/** A command with no form to show its outcome: it may `confirm` first, and says `done` or why not in passing. */
export function useAction(name) {
  const command = useCommand(name);
  async function run(input, { confirm, done } = {}) {
    if (confirm && !(await ask({ destructive: true, ...confirm }))) return false;
    const { error } = await command.run(input);
    if (error || done) toast(error ? describeError(error) : done);
    return !error;
  }
  return { busy: command.busy, run };
}
