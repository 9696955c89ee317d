import { http } from './http';
import { secureList } from './secureList';

/** The tokens of sessions that ended on this phone, kept only until the server has heard. */
const unsent = secureList('chaabi.signOuts', 5);

export const queueSignOut = unsent.add;

async function send(token) {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await http.post('/auth/sign-out', {}, { headers }).catch(() => undefined);
  const hasEnded = [200, 401].includes(response?.status);
  if (hasEnded) await unsent.remove(token);
  return hasEnded;
}

/** Gives whether the server has now heard of them all. */
export const sendSignOuts = async () =>
  (await Promise.all((await unsent.read()).map(send))).every(Boolean);
