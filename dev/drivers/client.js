import { randomInt } from 'node:crypto';
import { STAFF_ACCOUNTS } from '../logins/people.js';

/**
 * Calls a Chaabi server as one caller. `request` gives `{ status, headers, body }` whatever the
 * status; `get`, `post`, `put`, `patch` and `delete` give the body, and throw on a refusal.
 */
export function createClient(url, token) {
  async function request(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const answer = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  }

  const succeed =
    (method) =>
    async (path, ...rest) => {
      const { status, body } = await request(method, path, ...rest);
      if (status >= 400)
        throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
      return body;
    };
  const verbs = ['get', 'post', 'put', 'patch', 'delete'];
  return {
    token,
    request,
    ...Object.fromEntries(verbs.map((verb) => [verb, succeed(verb.toUpperCase())])),
  };
}

/** Bytes as the multipart body that upload routes take. */
export function fileForm(bytes, name = 'file') {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

export const unusedPhone = () => `+9198${randomInt(1e7, 1e8)}`;

export const USUAL_PROFILE = { name: 'Test User', cityId: 'bangalore' };

const USUAL_LISTING = {
  cityId: 'bangalore',
  locality: 'Whitefield',
  purpose: 'rent',
  type: 'apartment',
  price: 30_000,
  areaSqft: 1000,
  rooms: 2,
};

/** Drives a running local server from outside, as tests and benchmarks do. */
export function driveLocalServer(url) {
  const nobody = createClient(url);
  const staffClients = [];

  const smsTo = async (phone) =>
    (await nobody.get(`/dev/sms?phone=${encodeURIComponent(phone)}`)).items.map(({ text }) => text);
  const codeSentTo = async (phone) =>
    (await smsTo(phone)).find((text) => text.includes('Chaabi code')).match(/\d{6}/)[0];
  const now = async () => new Date((await nobody.get('/health')).now);
  const moveClockTo = (instant) =>
    nobody.post('/dev/clock', { now: new Date(instant).toISOString() });

  /**
   * A client for a number, by default a new one, whose account never counts as dormant. Pass
   * `name: null` to leave it before onboarding.
   */
  async function signIn({ phone = unusedPhone(), ...profile } = {}) {
    const { name, cityId } = { ...USUAL_PROFILE, ...profile };
    await nobody.request('POST', '/dev/in-use', { phone });
    await nobody.post('/auth/otp', { phone });
    const { token, user } = await nobody.post('/auth/verify', {
      phone,
      code: await codeSentTo(phone),
    });
    const client = createClient(url, token);
    return {
      ...client,
      user: name && !user.name ? await client.patch('/me', { name, cityId }) : user,
    };
  }

  /** Ids of new live listings. Each row overrides a two-bedroom flat to rent in Whitefield. */
  async function addListings(rows) {
    const items = rows.map((row) => ({ ...USUAL_LISTING, ...row }));
    const { ids, refused } = await nobody.post('/dev/listings', { items });
    if (refused.length > 0) throw new Error(`Listings refused: ${JSON.stringify(refused)}`);
    return ids;
  }

  return {
    url,
    nobody,
    smsTo,
    codeSentTo,
    signIn,
    /** Gives a signed-in client's session a fresh code. */
    async confirm(client) {
      const phone = client.user.phoneE164;
      await client.post('/auth/otp', { phone });
      await client.post('/auth/confirm', { code: await codeSentTo(phone) });
    },
    staff: (index = 0) =>
      (staffClients[index] ??= signIn({ phone: STAFF_ACCOUNTS[index].phoneE164 })),
    addListings,
    addListing: async (owner, fields) =>
      (await addListings([{ ownerId: owner.user.id, ...fields }]))[0],
    now,
    moveClockTo,
    moveClockBy: async (milliseconds) => moveClockTo((await now()).getTime() + milliseconds),
  };
}
