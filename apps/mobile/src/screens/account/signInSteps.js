import { useAccount } from '../../context/account';
import { useCommand } from '../../hooks/useCommand';
import { serverClock } from '../../services/serverClock';
import { readInstallId, session } from '../../services/session';

/** Asks for a code and remembers the request in memory, so that a phone number never stands in a link. */
export function useCodeRequest(options) {
  const command = useCommand('requestCode', options);
  async function run(identifier) {
    const { reply } = await command.run({ identifier });
    if (reply) useAccount.setState({ codeRequest: { identifier, ...reply, sentAt: serverClock.now() } });
    return Boolean(reply);
  }
  return { ...command, run };
}

/** `name` is the endpoint that checks the proof: `verifyCode` or `signIn`. */
export function useSignIn(name, options) {
  const command = useCommand(name, options);
  async function run(proof) {
    const { reply } = await command.run({ ...proof, installId: await readInstallId() });
    if (reply) await session.write(reply);
  }
  return { ...command, run };
}
