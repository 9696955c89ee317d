import { eq } from 'drizzle-orm';
import { DORMANCY } from '#domain/accounts/dormancy.js';
import { DAY, later } from '#domain/basics/time.js';
import { createClient } from '../../dev/drivers/client.js';
import { users } from '../../server/features/accounts/tables.js';
import { allPages } from './server.js';

/** Ages one account, without the jump of the clock that would sign everybody else out. */
export async function leaveUnused(server, { user }, days = 200) {
  await server.app.sweeps.runAll();
  const lastUsedAt = later(await server.now(), -days * DAY);
  await server.db.update(users).set({ lastUsedAt }).where(eq(users.id, user.id));
}

/** Whoever has just been texted a code at someone's number. */
export async function holderOf(server, { user: { phoneE164: phone } }) {
  await server.nobody.post('/auth/otp', { phone });
  const code = await server.codeSentTo(phone);
  return {
    tries: (answer) => server.nobody.request('POST', '/auth/verify', { phone, code, ...answer }),
    async signsIn(answer) {
      const { token, user } = await server.nobody.post('/auth/verify', { phone, code, ...answer });
      return { ...createClient(server.url, token), user };
    },
  };
}

export async function dormantMember(server, profile) {
  const member = await server.signIn({ name: 'Test Owner', email: 'old@example.com', ...profile });
  await leaveUnused(server, member);
  return member;
}

export const recoveriesOf = async (staff, { user }) =>
  (await allPages(staff, '/staff/recoveries')).filter(({ account }) => account.id === user.id);

/** Uses up a dormant account's tries, and gives its recovery and the `holder` who missed. */
export async function lockOut(server, staff, member) {
  const holder = await holderOf(server, member);
  for (let miss = 0; miss < DORMANCY.misses; miss++)
    await holder.tries({ proof: { name: 'Wrong' } });
  const [{ id }] = await recoveriesOf(staff, member);
  return { id, path: `/staff/recoveries/${id}`, holder };
}
