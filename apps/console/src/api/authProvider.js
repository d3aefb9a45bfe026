import { ApiError, OPERATOR_ROLES } from '@bus-ticket-running/contract';
import { t } from '../kit/language.js';
import { api } from './client.js';
import { session } from './session.js';

async function rememberOperator() {
  const { id, displayName, email, role } = await api.getMe();
  if (!OPERATOR_ROLES.includes(role)) {
    throw new ApiError({ code: 'not_an_operator', message: t('frame.ridersAccount') });
  }
  session.write({ ...session.read(), operator: { id, displayName, email, role } });
}

async function logout() {
  const signedIn = session.read();
  if (!signedIn) return;
  session.clear();
  // With no signal this browser still forgets the token, which is what matters on a shared desk.
  await api.signOut({ refreshToken: signedIn.refreshToken }, { timeoutMs: 3000 }).catch(() => {});
}

let firstCheck;

export const authProvider = {
  async login(credentials) {
    const { userId, accessToken, refreshToken } = await api.signIn(credentials);
    session.write({ userId, accessToken, refreshToken });
    try {
      await (firstCheck = rememberOperator());
    } catch (error) {
      await logout();
      throw error;
    }
  },
  logout,
  async checkAuth() {
    // Once a page load, pick up a changed role and the server's clock. A refusal clears the session.
    if (session.read()) await (firstCheck ??= rememberOperator()).catch(() => {});
    if (!session.read()?.operator) throw { message: false };
  },
  checkError: async () => {},
};
