import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY } from '#domain/basics/time.js';
import { unusedPhone } from '../../dev/drivers/client.js';
import { warnStaffOfBudget } from '../../server/features/notifications/sms-budget.js';
import { sendSmsCopies } from '../../server/features/notifications/sms-copies.js';
import { readConfig } from '../../server/plumbing/config.js';
import { NoAnswerError } from '../../server/plumbing/deadline.js';
import { textsSentToday } from '../../server/plumbing/limits/texts.js';
import { tell } from '../support/notices.js';
import { textsTo } from '../support/reports.js';
import { assertRefused, startServer } from '../support/server.js';

const server = await startServer({ settings: { SMS_DAILY_LIMIT: '50' } });
beforeEach(() => server.moveClockBy(DAY));

const times = (count, make) => Promise.all(Array.from({ length: count }, () => make()));
const askForCode = (phone = unusedPhone()) => server.nobody.request('POST', '/auth/otp', { phone });
const sentAmong = (answers) => answers.filter(({ status }) => status === 200).length;

test('the budget has a default, and a wrong setting is named', () => {
  assert.equal(readConfig({}).smsDailyLimit, 5000);
  for (const SMS_DAILY_LIMIT of ['0', 'many', '1.5'])
    assert.throws(() => readConfig({ SMS_DAILY_LIMIT }), /SMS_DAILY_LIMIT must be/);
});

test('staff are warned once, while new numbers still get codes', async () => {
  const staff = await server.staff();
  await times(28, askForCode);
  assert.deepEqual(await textsTo(server, staff, /budget/), []);
  await askForCode();
  await times(3, () => warnStaffOfBudget(server.services));
  const [warning, ...repeats] = await textsTo(server, staff, /budget/);
  assert.match(warning, /^Chaabi: The SMS budget is running low: 30 of today's 50 texts have been/);
  assert.deepEqual(repeats, []);
  assert.equal(sentAmong(await times(10, askForCode)), 8);
  await server.moveClockBy(0);
  assert.match((await staff.get('/notifications')).items[0].title, /down to its reserve/);
  assert.match(server.logLines.join(''), /SMS_DAILY_LIMIT/);
});

test('a refused text costs nothing, and one that the provider never answered counts', async (t) => {
  // Yesterday's last warning to staff may have gone only today.
  await sendSmsCopies(server.services);
  const before = await textsSentToday(server.services);
  const errors = [new Error('Bad key'), new NoAnswerError()];
  t.mock.method(server.services.sms, 'send', () => Promise.reject(errors.pop()));
  await times(2, () => assertRefused(askForCode(), 503));
  assert.equal(await textsSentToday(server.services), before + 1);
});

test('the last part is kept for warnings and returning users, and what was held goes next day', async () => {
  const members = await times(12, server.signIn);
  const [member] = members;
  assert.equal(sentAmong(await times(70, askForCode)), 40);
  const newcomer = unusedPhone();
  await assertRefused(askForCode(newcomer), 429, { code: 'sms_limit' });

  await tell(server, member, 'listing_approved');
  await tell(server, member, 'scam_warning', 6);
  await sendSmsCopies(server.services);
  assert.equal(await textsSentToday(server.services), 45);
  assert.equal(
    sentAmong(await Promise.all(members.map(({ user }) => askForCode(user.phoneE164)))),
    5,
  );

  await server.moveClockBy(DAY);
  assert.equal((await textsTo(server, member, /scam/)).length, 6);
  assert.equal((await textsTo(server, member, /is live|Unread updates/)).length, 1);
  assert.equal((await askForCode(newcomer)).status, 200);
});
