import { readPhone } from '#domain/input/phone.js';
import { systemClock } from '../plumbing/clock.js';
import { readConfig } from '../plumbing/config.js';
import { openDatabase } from '../plumbing/db/open.js';
import { FolderInUse, SetupError } from '../plumbing/errors.js';
import {
  placeOf,
  requireInstalled,
  requireSecretWithPostgres,
  withSecret,
} from './installation.js';
import { sendOrder } from './serving/control.js';
import { ORDERS } from './serving/orders.js';

async function carryOut(settings, order, details) {
  let database;
  try {
    database = await openDatabase(settings);
    const config = await withSecret(settings);
    return await ORDERS[order]({ database, db: database.db, clock: systemClock, config }, details);
  } catch (error) {
    if (error instanceof FolderInUse) return await sendOrder(settings, order, details);
    throw error;
  } finally {
    await database?.close();
  }
}

export const staff = {
  usage: 'staff grant|revoke <phone>',
  summary: 'Give a number the staff role, or take it away',
  async run([action, ...typed]) {
    if (!['grant', 'revoke'].includes(action)) throw new SetupError(`Use: chaabi ${staff.usage}`);
    const { value: phoneE164, problem } = readPhone(typed.join(' '));
    if (problem) throw new SetupError(`${problem}.`);
    const isStaff = action === 'grant';
    const config = readConfig(process.env);
    requireSecretWithPostgres(config);
    if (!isStaff) await requireInstalled(config);

    const { wasStaff } = await carryOut(config, 'setStaff', { phoneE164, isStaff });
    const place = placeOf(config);
    if (isStaff) console.log(`${phoneE164} is now staff in ${place}.`);
    else if (wasStaff) console.log(`${phoneE164} is no longer staff in ${place}.`);
    else throw new SetupError(`Nothing was revoked: ${phoneE164} was not staff in ${place}.`);
  },
};
