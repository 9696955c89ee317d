import { eq } from 'drizzle-orm';
import { nextIstMidnight } from '#domain/basics/time.js';
import { BUDGET_WARNINGS } from '#domain/notices/allowances.js';
import { addToCount, currentCount } from '../../plumbing/limits/counters.js';
import { partOfBudget, textsSentToday } from '../../plumbing/limits/texts.js';
import { transaction } from '../../plumbing/services.js';
import { users } from '../accounts/tables.js';
import { notify } from './notify.js';

/** Gives each warning once a day, and again if the limit is raised and that runs low too. */
export async function warnStaffOfBudget(services) {
  const { clock, config, log } = services;
  const until = nextIstMidnight(clock.now());
  const values = { sent: await textsSentToday(services), limit: config.smsDailyLimit };
  const variant = Object.keys(BUDGET_WARNINGS).findLast(
    (warning) => values.sent >= partOfBudget(config, BUDGET_WARNINGS[warning]),
  );
  const key = `budget warning:${variant}:${values.limit}`;
  if (!variant || (await currentCount(services, key)).count > 0) return;

  await transaction(services, async (services) => {
    if ((await addToCount(services, key, { until })).count > 1) return;
    const staff = await services.db.select().from(users).where(eq(users.isStaff, true));
    await notify(
      services,
      staff.map(({ id }) => ({ userId: id, kind: 'sms_budget', variant, values })),
    );
    log.warn(values, 'SMS_DAILY_LIMIT will soon be reached');
  });
}
