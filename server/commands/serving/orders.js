import { and, eq } from 'drizzle-orm';
import { users } from '../../features/accounts/tables.js';
import { setStaff } from '../../features/accounts/users.js';

/** What commands change in the database. Details and results are JSON, to pass between processes. */
export const ORDERS = {
  async setStaff(services, { phoneE164, isStaff }) {
    const found = await services.db.$count(
      users,
      and(eq(users.phoneE164, phoneE164), users.isStaff),
    );
    await setStaff(services, phoneE164, isStaff);
    return { wasStaff: found > 0 };
  },
};
