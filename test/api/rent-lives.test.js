// SEED and LIVES choose other lives, and more of them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { and, eq, like } from 'drizzle-orm';
import { formatRupees } from '#domain/basics/rupees.js';
import { fromIst, istDate } from '#domain/basics/time.js';
import { YEAR_FIGURES } from '#domain/tenancies/statement.js';
import { notifications } from '../../server/features/notifications/tables.js';
import { renewSummaries } from '../../server/features/tenancies/summaries.js';
import { addPayee, addPayoutAccount, paymentCall } from '../support/payments.js';
import { textOfPdf } from '../support/pdf.js';
import { taxYearOf } from '../support/rent-model/calendar.js';
import {
  assertBookAgrees,
  assertMoneyIsKept,
  liveOut,
  pick,
} from '../support/rent-model/checks.js';
import { figuresOf, remindersOf, statementOf, sum } from '../support/rent-model/figures.js';
import { otherSide, startLife } from '../support/rent-model/life.js';
import { startServer } from '../support/server.js';
import { shareTenancy } from '../support/tenancies.js';

const SEED = process.env.SEED ?? 120;
const LIVES = process.env.LIVES ?? 1;
const STEPS = 18;

const figuresIn = ({ life }) => life.books.map((book) => figuresOf(book, life.today));
const monthsIn = (run) => figuresIn(run).flatMap(({ months }) => months);
const pathOf = ({ ids }, index) => `/tenancies/${ids[index]}`;
const readCsv = async (client, path) => parse(await client.get(path), { columns: true, bom: true });
const total = (lines, column) => lines.reduce((all, line) => all + Number(line[column]), 0);

/** Home, the list and the rent roll, which read stored summaries where they can. */
async function assertSummariesAgree(run) {
  const { tenant, landlord } = run.people;
  const figures = figuresIn(run);
  const totals = figures.map((each) => each.totals);
  const { items } = await tenant.get('/tenancies');
  assert.deepEqual(
    new Map(items.map((item) => [item.id, item.totals])),
    new Map(run.ids.map((id, index) => [id, totals[index]])),
  );
  const { rentsDue } = await tenant.get('/me/rent-agenda');
  assert.deepEqual(
    new Map(rentsDue.map(({ tenancyId, month, left }) => [tenancyId, [month, left]])),
    new Map(
      figures.flatMap(({ nextDue }, index) =>
        nextDue ? [[run.ids[index], [nextDue.month, nextDue.left]]] : [],
      ),
    ),
  );
  const { lettings } = await landlord.get('/me/rent-agenda');
  const unconfirmed = run.life.books
    .flatMap(({ entries }) => entries)
    .filter((entry) => !(entry.isConfirmed || entry.disputedBy || entry.isTakenBack));
  assert.deepEqual(pick(lettings, ['overdue', 'toConfirm']), {
    overdue: sum(totals, 'overdue'),
    toConfirm: unconfirmed.filter(({ date }) => date <= run.life.today).length,
  });
  const roll = await landlord.get('/me/rent-roll');
  for (const [name, amount] of Object.entries(roll.totals))
    assert.equal(amount, sum(totals, name), name);
  for (const { month, rent, paid, overdue } of roll.months) {
    const own = figures.flatMap(({ months }) => months).filter((row) => row.month === month);
    assert.deepEqual(
      [rent, paid, overdue],
      [sum(own, 'due'), sum(own, 'paid'), sum(own, 'overdue')],
    );
  }
}

async function assertPapersAgree(run) {
  const { tenant, landlord } = run.people;
  const months = monthsIn(run);
  const { years } = await tenant.get(`${pathOf(run, 0)}/receipt-years`);
  assert.equal(sum(years, 'rentPaid'), sum(months, 'rentPaid'));
  for (const { year, rentPaid } of years)
    assert.equal(rentPaid, statementOf(months, year).rentReceived);

  const ledger = await readCsv(landlord, '/me/rent-roll/ledger.csv');
  for (const month of new Set(['', ...months.map((row) => row.month)])) {
    const lines = ledger.filter((line) => line.Month === month);
    const own = months.filter((row) => row.month === month);
    assert.deepEqual(
      [
        total(lines, 'Due'),
        total(lines, 'Waived'),
        total(lines, 'Paid') - total(lines, 'Taken back'),
      ],
      [sum(own, 'due') + sum(own, 'charges'), sum(own, 'waived'), sum(own, 'paid')],
    );
  }

  const year = taxYearOf(run.life.today);
  const line = (await readCsv(landlord, `/me/rent-roll/statement.csv?year=${year}`)).at(-1);
  const shown = Object.entries(YEAR_FIGURES).map(([name, label]) => [name, Number(line[label])]);
  assert.deepEqual(Object.fromEntries(shown), statementOf(months, year));
}

async function assertBooksAgree(run) {
  const figures = figuresIn(run);
  for (const client of Object.values(run.people)) {
    const shown = await Promise.all(run.ids.map((id) => client.get(`/tenancies/${id}`)));
    shown.forEach((book, index) => assertBookAgrees(book, figures[index]));
    assertMoneyIsKept(shown, run.life, figures);
  }
}

/** Takes the rent reminders out of someone's inbox. */
async function takeReminders({ db }, { user }) {
  const found = await db
    .delete(notifications)
    .where(and(eq(notifications.userId, user.id), like(notifications.kind, 'rent%due%')))
    .returning();
  return found.map(({ kind, values: { month, amount } }) => ({ kind, month, amount }));
}

const inAnyOrder = (items) => items.map((item) => JSON.stringify(item)).sort();

function actsOf(run, move) {
  const { server, life, people, ids, entryIds, paymentIds } = run;
  const { index, by, body, entry, answer } = move;
  const [actor, other, path] = [people[by], people[otherSide(by)], pathOf(run, index)];
  const written = life.books[index].entries.at(-1);
  const noteEntry = ({ entries }) => entryIds.set(written, entries.at(-1).id);
  const write = (route, dated) => () =>
    actor.post(`${path}/${route}`, { ...dated, ...body }).then(noteEntry);

  async function answerEntry(note) {
    const { entries } = await actor.get(path);
    const { id } = entries.find(
      (each) => each[move.isOfTakeBack ? 'reversesId' : 'id'] === entryIds.get(entry),
    );
    await actor.post(`${path}/entries/${id}/${move.act}`, note);
  }

  return {
    write: write('entries', { date: life.today }),
    deposit: write('deposit-entries', { date: life.today }),
    bill: write('charges'),
    dispute: () => answerEntry({ note: 'This is wrong' }),
    confirm: answerEntry,
    reverse: answerEntry,
    notice: () => actor.post(`${path}/notice`, body),
    withdrawNotice: () => actor.delete(`${path}/notice`),
    async card() {
      const rent = {
        tenancyId: ids[index],
        ...pick(body, ['month', 'amount']),
        confirmDuplicate: true,
      };
      const payment = await actor.post(
        ...paymentCall({ ...rent, payeeId: move.isTyped ? run.payee.id : undefined }),
      );
      paymentIds.set(written, payment.id);
      await server.moveClockBy(1500);
      noteEntry(await actor.get(path));
    },
    async refund() {
      const staff = await server.newStaff();
      await staff.post(`/staff/payments/${paymentIds.get(entry)}/refund`, { reason: 'Paid twice' });
    },
    async change() {
      const { changes } = await actor.post(`${path}/changes`, body);
      await (answer === 'withdraw' ? actor : other).post(
        `${path}/changes/${changes.at(-1).id}/${answer}`,
      );
    },
    async renew() {
      const { id } = await actor.post(`${path}/renewal`, body);
      if (answer === 'withdraw') await actor.delete(`/tenancies/${id}/invitation`);
      else await other.post(`/tenancies/${id}/${answer}`);
      if (answer === 'accept') ids.push(id);
    },
    async remove() {
      const figures = figuresIn(run)[index];
      assertBookAgrees(await actor.delete(`${path}/other-party`), figures);
      const copy = (await other.get('/tenancies')).items.find(({ id }) => !ids.includes(id));
      assertBookAgrees(await other.get(`/tenancies/${copy.id}`), figures);
      const { years } = await other.get(`/tenancies/${copy.id}/receipt-years`);
      assert.equal(sum(years, 'rentPaid'), sum(monthsIn(run), 'rentPaid'));
      await actor.put(`${path}/invitation`, { otherPhone: other.user.phoneE164 });
      await other.post(`${path}/accept`);
    },
    async wait() {
      const morning = fromIst(life.today, '10:00');
      server.services.clock.moveTo(morning);
      // A life outlasts a session.
      for (const [side, { user }] of Object.entries(people)) {
        people[side] = await server.signIn({ phone: user.phoneE164 });
      }
      await assertSummariesAgree(run);
      await server.moveClockTo(morning);
      const due = life.books.flatMap((book) => remindersOf(book, move.before, life.today));
      const late = due.filter(({ kind }) => kind === 'rent_overdue');
      assert.deepEqual(inAnyOrder(await takeReminders(server, people.tenant)), inAnyOrder(due));
      assert.deepEqual(inAnyOrder(await takeReminders(server, people.landlord)), inAnyOrder(late));
    },
  };
}

async function begin(server, seed) {
  const life = startLife(seed, { today: istDate(await server.now()) });
  const people = { tenant: await server.signIn(), landlord: await server.signIn() };
  await addPayoutAccount(people.landlord);
  const [{ creator: role }] = life.books;
  const { id } = await shareTenancy(server, people[role], people[otherSide(role)], {
    role,
    ...life.terms,
  });
  const payee = await addPayee(people.tenant);
  return { server, life, people, payee, ids: [id], entryIds: new Map(), paymentIds: new Map() };
}

test('through random lives of a tenancy, all that the server shows agrees with a plain model', async () => {
  const server = await startServer();
  // A life follows from its seed and its first day.
  await server.moveClockTo(fromIst('2044-01-20', '10:00'));
  for (let number = 0; number < LIVES; number += 1) {
    const seed = `${SEED} ${number}`;
    const run = await begin(server, seed);
    await liveOut(seed, run.life, STEPS, async (move) => {
      await actsOf(run, move)[move.act]();
      await assertBooksAgree(run);
      await assertPapersAgree(run);
      await assertSummariesAgree(run);
      await renewSummaries(server.services);
      await assertSummariesAgree(run);
    });

    const paid = monthsIn(run).findLast(({ rentPaid }) => rentPaid > 0);
    if (!paid) continue;
    const year = taxYearOf(paid.month);
    const receipts = await textOfPdf(
      await run.people.tenant.get(`${pathOf(run, 0)}/receipts?year=${year}`),
    );
    const { rentReceived } = statementOf(monthsIn(run), year);
    assert.equal(receipts.match(/Rent paid (\S+)/)[1], formatRupees(rentReceived));
  }
});
