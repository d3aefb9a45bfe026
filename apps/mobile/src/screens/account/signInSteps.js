import { MAX_PHONE_NAME_LENGTH } from '@bus-ticket-running/contract';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useAccount } from '../../context/account';
import { useCommand } from '../../hooks/useCommand';
import { api } from '../../services/server/api';
import { i18n } from '../../services/wording/language';
import { serverClock } from '../../services/server/serverClock';
import { readInstallId, session } from '../../services/server/session';

/** Asks for a code and remembers the request in memory, so that a phone number never stands in a link. */
export function useCodeRequest(options) {
  const command = useCommand('requestCode', options);
  async function run(identifier) {
    const { reply } = await command.run({ identifier, language: i18n.language });
    if (reply) useAccount.setState({ codeRequest: { identifier, ...reply, sentAt: serverClock.now() } });
    return Boolean(reply);
  }
  return { ...command, run };
}

/** `name` is the endpoint that checks the proof: `verifyCode` or `signIn`. */
export function useSignIn(name, options) {
  const command = useCommand(name, options);
  const navigation = useNavigation();
  async function run(proof) {
    const { reply, error } = await command.run({ ...proof, installId: await readInstallId() });
    if (error?.code === 'account_suspended') {
      useAccount.setState({ suspension: error.details });
      navigation.navigate('Suspended');
    }
    if (!reply) return;
    await session.write(reply);
    // Without its name the phone is still listed in Settings.
    api.nameThisPhone({ name: Constants.deviceName?.slice(0, MAX_PHONE_NAME_LENGTH) }).catch(() => {});
  }
  return { ...command, run };
}
