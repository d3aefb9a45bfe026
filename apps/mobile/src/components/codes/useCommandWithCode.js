import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useMe } from '../../hooks/useMe';
import ConfirmWithCode from './ConfirmWithCode';

/**
 * `useCommand` for a call that needs a fresh sign-in code. If the server asks for one, `run` has it sent, waits
 * until it is entered in `sheet`, and calls again.
 */
export function useCommandWithCode(name, options) {
  const { i18n } = useTranslation();
  const me = useMe();
  const command = useCommand(name, options);
  const sending = useCommand('requestCode');
  const [asked, setAsked] = useState(null);

  async function run(...call) {
    const outcome = await command.run(...call);
    if (outcome.error?.code !== 'code_needed') return outcome;
    command.clearProblem();
    const sent = await sending.run({ identifier: me.phone ?? me.email, language: i18n.language });
    if (!sent.reply) return sent;
    const isConfirmed = await new Promise((answer) => setAsked({ request: sent.reply, answer }));
    setAsked(null);
    return isConfirmed ? command.run(...call) : {};
  }

  return {
    run,
    busy: command.busy || sending.busy,
    problem: command.problem || sending.problem,
    sheet: asked && (
      <ConfirmWithCode
        request={asked.request}
        onConfirmed={() => asked.answer(true)}
        onClose={() => asked.answer(false)}
      />
    ),
  };
}
