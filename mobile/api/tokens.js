import { deleteSecret, readSecret, writeSecret } from '../device/secureStore';

const KEY = 'roofleak.tokens';

/** An account is one user on one server. Tokens are handed out only for the account they were issued to. */
export async function readTokens(account) {
  const saved = JSON.parse(await readSecret(KEY));
  return saved?.server === account.server && saved.userId === account.userId ? saved : null;
}

export const saveTokens = ({ server, userId }, { access_token, refresh_token }) =>
  writeSecret(KEY, JSON.stringify({ server, userId, access_token, refresh_token }));

export const forgetTokens = () => deleteSecret(KEY);
