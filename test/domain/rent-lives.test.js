// SEED and LIVES choose other lives, and more of them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bookOf } from '#domain/tenancies/book.js';
import { CHANGE_KINDS, canPropose } from '#domain/tenancies/changes.js';
import {
  canGiveNotice,
  lastDaysByNotice,
  statusOf,
  withoutNotice,
} from '#domain/tenancies/ending.js';
import { canConfirm, canDispute, canReverse, withReversals } from '#domain/tenancies/entries.js';
import { termEndOf } from '#domain/tenancies/schedule.js';
import { yearFiguresOf } from '#domain/tenancies/statement.js';
import { summaryOf } from '#domain/tenancies/summary.js';
import { taxYearOf } from '../support/rent-model/calendar.js';
import {
  assertBookAgrees,
  assertMoneyIsKept,
  liveOut,
  pick,
} from '../support/rent-model/checks.js';
import { figuresOf, statementOf } from '../support/rent-model/figures.js';
import { MOVE_NAMES, startLife } from '../support/rent-model/life.js';

const SEED = process.env.SEED ?? 20;
const LIVES = process.env.LIVES ?? 20;
const STEPS = 40;

const rowOf = (terms, today, more) => ({
  ...{ ...terms, steps: [], changes: [], stored: [], depositCarried: 0, isShared: true },
  ...{ endDate: termEndOf(terms), createdAt: new Date(today), ...more },
});

function open(row, today) {
  const entries = withReversals(row.stored);
  return { ...row, entries, status: statusOf(row, today), ...bookOf(row, entries, today) };
}

const statusBy = (role) => (role === 'landlord' ? 'confirmed' : 'recorded');

/** Stores a move as the server would, once the rules have allowed it. */
function perform(rows, { books, today }, move) {
  const { act, index, by, body, entry } = move;
  const row = rows[index];
  const book = { ...open(row, today), role: by };
  const add = (fields) =>
    row.stored.push({
      id: String(row.stored.length),
      month: null,
      ofCredit: 0,
      date: today,
      recordedBy: by,
      status: statusBy(by),
      ...fields,
    });
  const named = book.entries.find(({ source }) => source === entry);
  const target = move.isOfTakeBack
    ? book.entries.find(({ reversesId }) => reversesId === named.id)
    : named;
  const mark = (fields) => Object.assign(row.stored[target.id], fields);
  const reverse = (fields) =>
    add({
      ...pick(target, ['kind', 'month']),
      amount: -target.amount,
      reversesId: target.id,
      ...fields,
    });
  const cardStatus = ({ isOnItsWay, isTyped }) =>
    isOnItsWay ? 'pending' : statusBy(isTyped ? 'tenant' : 'landlord');

  function write() {
    const source = books[index].entries.at(-1);
    const { kind, month = null, amount, date } = source;
    const ofCredit = kind === 'deposit_return' ? Math.min(amount, book.credit) : 0;
    add({
      source,
      kind,
      month,
      amount,
      date,
      ofCredit,
      ...(kind === 'card' && { status: cardStatus(source) }),
    });
  }
  const acts = {
    ...{ write, bill: write, deposit: write, card: write },
    settle: () => mark({ status: cardStatus(entry) }),
    refund: () => reverse({ status: 'confirmed', recordedBy: null }),
    dispute() {
      assert.ok(canDispute(book, target));
      mark({ status: 'disputed', disputedBy: by, answeredAt: new Date(today) });
    },
    confirm() {
      assert.ok(canConfirm(book, target));
      mark({ status: 'confirmed' });
    },
    reverse() {
      assert.ok(canReverse(book, target));
      reverse();
    },
    change() {
      const { kind, ...terms } = body;
      assert.ok(canPropose(row, kind, today) && !CHANGE_KINDS[kind].problems?.(row, terms, today));
      if (move.answer !== 'accept') return;
      Object.assign(row, CHANGE_KINDS[kind].apply(row, terms, today));
      row.changes.push({ kind, terms, status: 'accepted', answeredAt: new Date(today) });
    },
    notice() {
      const { min, max } = lastDaysByNotice(row, today);
      assert.ok(canGiveNotice(book, today) && min <= body.lastDay && body.lastDay <= max);
      const earlierNotice = row.noticeOn && pick(row, ['noticeBy', 'noticeOn', 'endDate']);
      Object.assign(row, { noticeBy: by, noticeOn: today, endDate: body.lastDay, earlierNotice });
    },
    withdrawNotice: () => Object.assign(row, withoutNotice(row)),
    renew() {
      if (!move.terms) return;
      row.depositCarried = Math.max(0, book.depositStatement.balance);
      rows.push(rowOf(move.terms, today, { renewsId: 'earlier', deposit: row.depositCarried }));
    },
  };
  acts[act]?.();
}

function assertStatementAgrees(book, figures, today) {
  const year = taxYearOf(today);
  const [shown, expected] = [yearFiguresOf(book, year, today), statementOf(figures.months, year)];
  assert.deepEqual(pick(shown, Object.keys(expected)), expected);
  const { heldAtStart, received, carried, from_deposit, deduction, deposit_return } = shown;
  assert.equal(
    heldAtStart + received + carried - from_deposit - deduction - deposit_return,
    shown.heldAtEnd,
  );
  assert.equal(yearFiguresOf(book, 2099, today).heldAtEnd, figures.held);
}

test('through random lives of a tenancy, the rules agree with a plain model after every step', async () => {
  const tried = new Set();
  for (let number = 0; number < LIVES; number += 1) {
    const seed = `${SEED} ${number}`;
    const life = startLife(seed, { today: '2027-01-20', cardsCanWait: true });
    const rows = [rowOf(life.terms, life.today)];
    const summaries = [];
    await liveOut(seed, life, STEPS, (move) => {
      const { today } = life;
      tried.add(move.name);
      perform(rows, life, move);
      const shown = rows.map((row) => open(row, today));
      const figures = life.books.map((book) => figuresOf(book, today));
      assertMoneyIsKept(shown, life, figures);
      shown.forEach((book, index) => {
        assertBookAgrees(book, figures[index]);
        assertStatementAgrees(book, figures[index], today);
        const summary = summaryOf(book, today);
        const isStillFresh = move.act === 'wait' && summaries[index]?.summaryStaleOn > today;
        if (isStillFresh) assert.deepEqual(summaries[index], summary);
        summaries[index] = summary;
      });
    });
  }
  assert.deepEqual([...tried].sort(), MOVE_NAMES.toSorted());
});
