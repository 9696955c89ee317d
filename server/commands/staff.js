import { readPhone } from '#domain/input/phone.js';
import { setStaff } from '../features/accounts/users.js';
import { systemClock } from '../plumbing/clock.js';
import { readConfig } from '../plumbing/config.js';
import { SetupError } from '../plumbing/errors.js';
import { openInstallation } from './installation.js';

export const staff = {
  usage: 'staff grant|revoke <phone>',
  summary: 'Give a number the staff role, or take it away',
  async run([action, ...typed]) {
    if (!['grant', 'revoke'].includes(action)) throw new SetupError(`Use: chaabi ${staff.usage}`);
    const { value: phoneE164, problem } = readPhone(typed.join(' '));
    if (problem) throw new SetupError(`${problem}.`);
    const { database, config } = await openInstallation(readConfig(process.env));
    await setStaff({ db: database.db, clock: systemClock, config }, phoneE164, action === 'grant');
    await database.close();
    console.log(`${phoneE164} is ${action === 'grant' ? 'now' : 'not'} staff.`);
  },
};
