import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { AGREEMENT_LIFECYCLE } from '#domain/agreements/lifecycle.js';
import { MAX_REQUESTS_A_DAY, agreementReference } from '#domain/agreements/rules.js';
import { DAY, MINUTE, later, nextIstMidnight } from '#domain/basics/time.js';
import { fileForm } from '../../dev/drivers/client.js';
import {
  AGREEMENT_DETAILS,
  pdfSaying,
  requestAgreement,
  uploadAgreement,
} from '../support/agreements.js';
import { textOfPdf } from '../support/pdf.js';
import { allPages, assertRefused, startServer } from '../support/server.js';

const server = await startServer();
const staff = await server.staff();

const ask = (client, fields) =>
  client.request('POST', '/agreements', { ...AGREEMENT_DETAILS, ...fields });
const filesOf = ({ id }) =>
  readdirSync(server.services.files.root, { recursive: true }).filter((name) => name.includes(id));

const staffCall = (method, action, bodyFor) => (client, agreement, extra) =>
  client.request(
    method,
    `/staff/agreements/${agreement.id}/${action}`,
    bodyFor?.(agreement, extra),
  );
const CALLS = {
  takeUp: staffCall('POST', 'take-up'),
  correct: staffCall('PUT', 'details', ({ version }, changes = { rent: 26_000 }) => ({
    ...AGREEMENT_DETAILS,
    ...changes,
    version,
  })),
  deliver: staffCall('POST', 'deliver', ({ version }) => ({ version })),
  upload: staffCall('POST', 'pdf', (agreement, bytes = pdfSaying('Agreement')) => fileForm(bytes)),
  turnDown: staffCall('POST', 'cancel', () => ({ reason: 'Asked for twice' })),
  cancel: (client, { id }) => client.request('POST', `/agreements/${id}/cancel`),
};

test('acceptance 9: a PDF that staff upload within 24 hours is delivered unchanged', async () => {
  const member = await server.signIn();
  const request = await requestAgreement(member);
  assert.deepEqual([request.status, request.pdfUrl], ['submitted', null]);
  assert.equal(new Date(request.dueAt) - new Date(request.createdAt), DAY);

  await uploadAgreement(staff, request, pdfSaying('Signed copy'));
  const { status, pdfUrl } = await member.get(`/agreements/${request.id}`);
  assert.equal(status, 'delivered');
  const { body, headers } = await member.request('GET', pdfUrl);
  assert.deepEqual(body, pdfSaying('Signed copy'));
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('details are read as typed, and the periods have their usual lengths', async () => {
  const { landlordName, tenantName, address, startDate } = AGREEMENT_DETAILS;
  const typed = {
    landlordName,
    tenantName,
    address,
    startDate,
    rent: 'Rs. 25,000/-',
    deposit: '1.25 lakh',
  };
  const saved = await (await server.signIn()).post('/agreements', typed);
  assert.deepEqual(saved, {
    ...saved,
    ...AGREEMENT_DETAILS,
    lockInMonths: 0,
    cityId: null,
    use: null,
  });
});

test('each bad detail is a field error, and nothing is saved', async () => {
  const member = await server.signIn();
  for (const [input, fields] of [
    [{ termMonths: 0 }, { termMonths: 'Enter a number from 1 to 36' }],
    [{ termMonths: 37 }, { termMonths: 'Enter a number from 1 to 36' }],
    [
      { lockInMonths: 12, tenantName: ' ' },
      { lockInMonths: /longer than the term/, tenantName: /^Enter/ },
    ],
    [{ noticeMonths: 12 }, { noticeMonths: /longer than the term/ }],
    [{ startDate: '2027-02-29' }, { startDate: 'Choose a real date' }],
    [{ status: 'delivered' }, { status: 'This field is not accepted' }],
    [{ listingId: randomUUID() }, { listingId: /no longer available/ }],
  ]) {
    const error = await assertRefused(ask(member, input), 400, { fields });
    assert.deepEqual(Object.keys(error.fields).sort(), Object.keys(fields));
  }
  await assertRefused(member.request('POST', '/agreements', []), 400);
  assert.deepEqual((await member.get('/agreements')).items, []);
});

test("a listing supplies the city and use, unless it is someone else's draft", async () => {
  const [owner, member] = [await server.signIn(), await server.signIn()];
  const shop = { cityId: 'pune', locality: 'Baner', type: 'shop', rooms: null };
  const listingId = await server.addListing(owner, shop);
  const { cityId, use } = await requestAgreement(member, { listingId, cityId: null, use: null });
  assert.deepEqual([cityId, use], ['pune', 'commercial']);

  const draft = await owner.post('/listings', shop);
  await assertRefused(ask(member, { listingId: draft.id }), 400);
});

test('every state, move and actor', async () => {
  const open = {
    deliver: 'delivered',
    upload: 'delivered',
    turnDown: 'cancelled',
    cancel: 'cancelled',
  };
  const STATES = {
    submitted: { leadsTo: { ...open, correct: 'submitted', takeUp: 'drafting' } },
    drafting: { reachedBy: 'takeUp', leadsTo: { ...open, correct: 'drafting' } },
    delivered: {
      reachedBy: 'upload',
      leadsTo: { correct: 'delivered', deliver: 'delivered', upload: 'delivered' },
    },
    cancelled: { reachedBy: 'turnDown', leadsTo: {} },
  };
  assert.deepEqual(Object.keys(STATES), Object.keys(AGREEMENT_LIFECYCLE.states));
  const stranger = await server.signIn();

  for (const [state, { reachedBy, leadsTo }] of Object.entries(STATES)) {
    // Being staff gives a requester no say over their own request.
    const requester = await server.newStaff();
    for (const [move, call] of Object.entries(CALLS)) {
      const request = await requestAgreement(requester);
      const before = reachedBy ? (await CALLS[reachedBy](staff, request)).body : request;
      const [actor, other, refusal] =
        move === 'cancel' ? [requester, staff, 404] : [staff, requester, 403];
      await assertRefused(call(stranger, before), refusal);
      await assertRefused(call(other, before), refusal);
      if (!leadsTo[move]) await assertRefused(call(actor, before), 409, { code: 'wrong_state' });
      assert.deepEqual(await requester.get(`/agreements/${before.id}`), {
        ...before,
        status: state,
      });
      if (leadsTo[move])
        assert.equal(
          (await call(actor, before)).body.status,
          leadsTo[move],
          `${move} from ${state}`,
        );
    }
  }
});

test('staff complete, deliver, correct and replace a draft, and each step is logged and told', async () => {
  const member = await server.signIn();
  const request = await requestAgreement(member, { cityId: null, use: null });
  const { body: taken } = await CALLS.takeUp(staff, request);
  await assertRefused(CALLS.deliver(staff, taken), 409, { code: 'details_missing' });

  const { body: completed } = await CALLS.correct(staff, taken, {});
  await assertRefused(CALLS.correct(staff, completed, {}), 409, { code: 'nothing_changed' });
  await assertRefused(CALLS.correct(staff, taken), 409, { code: 'stale_version' });
  await assertRefused(CALLS.deliver(staff, taken), 409, { code: 'stale_version' });
  assert.deepEqual(filesOf(request), []);

  const draft = await staff.get(`/staff/agreements/${request.id}/draft`);
  const { body: delivered } = await CALLS.deliver(staff, completed);
  assert.equal(await textOfPdf(await member.get(delivered.pdfUrl)), await textOfPdf(draft));

  const { body: corrected } = await CALLS.correct(staff, delivered, { rent: 27_500 });
  const { body: replaced } = await CALLS.deliver(staff, corrected);
  assert.deepEqual([corrected.isPdfOutdated, replaced.isPdfOutdated], [true, false]);
  assert.match(await textOfPdf(await member.get(replaced.pdfUrl)), /₹27,500/);
  assert.equal(filesOf(request).length, 1);

  const log = (await staff.get(`/staff/activity?itemId=${request.id}`)).items.toReversed();
  assert.deepEqual(
    log.map(({ action }) => action),
    ['taken up', 'corrected', 'delivered', 'corrected', 'replaced'],
  );
  const { items } = await member.get('/notifications');
  assert.deepEqual(
    items.map(({ kind }) => kind.replace('agreement_', '')),
    ['replaced', 'corrected', 'delivered', 'corrected', 'drafting'],
  );
  await server.app.sweeps.runAll();
  assert.match((await server.smsTo(member.user.phoneE164)).join('\n'), /Your agreement is ready/);
});

test('a file that is no PDF, is cut short or is too large leaves the request unchanged', async () => {
  const member = await server.signIn();
  const request = await requestAgreement(member);
  for (const [bytes, status, file] of [
    [Buffer.from('<html>%PDF-1.4 %%EOF</html>'), 400, 'Choose a PDF file'],
    [Buffer.alloc(0), 400, 'Choose a PDF file'],
    [pdfSaying('Agreement').subarray(0, 200), 400, /incomplete/],
    [Buffer.concat([pdfSaying('Agreement'), Buffer.alloc(10 * 1024 * 1024)]), 413, /at most 10 MB/],
  ]) {
    await assertRefused(CALLS.upload(staff, request, bytes), status, { fields: { file } });
  }
  await assertRefused(staff.request('POST', `/staff/agreements/${request.id}/pdf`), 400);
  assert.deepEqual(await member.get(`/agreements/${request.id}`), request);
  assert.deepEqual(filesOf(request), []);
});

test('of a cancellation and uploads at the same moment, one side wins', async () => {
  const member = await server.signIn();
  for (let round = 0; round < 8; round += 1) {
    const request = await requestAgreement(member);
    const answers = await Promise.all([
      CALLS.upload(staff, request),
      CALLS.upload(staff, request),
      CALLS.cancel(member, request),
    ]);
    const { status } = await member.get(`/agreements/${request.id}`);
    assert.deepEqual(
      [...answers.map((answer) => answer.status), filesOf(request).length],
      status === 'delivered' ? [200, 200, 409, 1] : [409, 409, 200, 0],
    );
  }
});

test('deleting an account cancels its requests, and removes their names, address and PDF', async () => {
  const member = await server.signIn();
  const open = await requestAgreement(member);
  const delivered = await uploadAgreement(staff, await requestAgreement(member));
  const [, ...racing] = await Promise.all([member.delete('/me'), ask(member), ask(member)]);
  const justInTime = racing.filter(({ status }) => status === 201).map(({ body }) => body);

  for (const { id } of [open, delivered, ...justInTime]) {
    const left = await staff.get(`/agreements/${id}`);
    assert.equal(left.status, id === delivered.id ? 'delivered' : 'cancelled');
    assert.deepEqual(
      [left.landlordName, left.tenantName, left.address, left.pdfUrl],
      ['', '', '', null],
    );
    await assertRefused(CALLS.upload(staff, left), 409, { code: 'account_deleted' });
    assert.deepEqual(filesOf(left), []);
  }
  await assertRefused(staff.request('GET', delivered.pdfUrl), 404);
});

test('an upload at the moment of a deletion leaves no file behind', async () => {
  for (let round = 0; round < 4; round += 1) {
    const member = await server.signIn();
    const request = await requestAgreement(member);
    const [{ status }] = await Promise.all([CALLS.upload(staff, request), member.delete('/me')]);
    assert.ok([200, 409].includes(status), `The upload gave ${status}`);
    assert.deepEqual(filesOf(request), []);
  }
});

test('the queue runs from the earliest deadline, and flags what is past it', async () => {
  const member = await server.signIn();
  const inNoida = () => requestAgreement(member, { cityId: 'noida' });
  const done = await uploadAgreement(staff, await inNoida());
  const first = await inNoida();
  await server.moveClockBy(60 * MINUTE);
  const second = await inNoida();
  const queue = async () =>
    (await allPages(staff, '/staff/agreements?cityId=noida&limit=1')).map(
      ({ id, overdue }) => `${id} ${overdue}`,
    );

  await server.moveClockTo(later(first.dueAt, -5 * MINUTE));
  assert.deepEqual(await queue(), [`${first.id} false`, `${second.id} false`]);
  await server.moveClockTo(later(first.dueAt, 1));
  assert.deepEqual(await queue(), [`${first.id} true`, `${second.id} false`]);
  assert.deepEqual((await staff.get('/staff/queues?cityId=noida')).agreements, {
    waiting: 2,
    overdue: 1,
  });
  assert.equal((await member.get(`/agreements/${done.id}`)).overdue, false);
});

test('staff find delivered agreements, latest first or by reference', async () => {
  const member = await server.signIn();
  const inDelhi = () => requestAgreement(member, { cityId: 'delhi' });
  const [earlier, latest] = [await inDelhi(), await inDelhi(), await inDelhi()];
  for (const request of [earlier, latest]) await uploadAgreement(staff, request);
  const found = async (filter) =>
    (await allPages(staff, `/staff/agreements?shelf=delivered&limit=1&${filter}`)).map(
      ({ id }) => id,
    );

  assert.deepEqual(await found('cityId=delhi'), [latest.id, earlier.id]);
  assert.deepEqual(await found(`reference=${agreementReference(earlier)}`), [earlier.id]);
  await assertRefused(staff.request('GET', '/staff/agreements?reference=nonsense'), 400);
});

test("a day's requests are limited, and all of them are listed", async () => {
  await server.moveClockTo(nextIstMidnight(await server.now()));
  const member = await server.signIn();
  await Promise.all(Array.from({ length: MAX_REQUESTS_A_DAY }, () => requestAgreement(member)));
  await assertRefused(ask(member), 429, { code: 'agreement_limit' });
  assert.equal((await allPages(member, '/agreements')).length, MAX_REQUESTS_A_DAY);
});
