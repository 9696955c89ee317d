// Walks through Pay at random, judging it only by its screens, its requests and the gateway's record.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { formatRupees } from '#domain/basics/rupees.js';
import { MINUTE } from '#domain/basics/time.js';
import { startBrowser } from '../support/browser.js';
import { faultyLine, review } from '../support/pay-screen.js';
import { chargesFor, paymentsOf, tryToPay } from '../support/payments.js';

const { server, open } = await startBrowser();

const SEEDS = process.env.WALK_SEEDS?.split(',').map(Number) ?? [1, 3];
const STEPS = 70;
const LOSSES = ['answer', 'answer', 'request', 'request', null];
const AMOUNTS = ['4000', '4000', '4500', '4013'];
const SCHOOLS = ['Test School', 'Test High School'];

/** Each screen by a control that only it has, with its moves. A repeated move is a likelier one. */
const SCREENS = [
  { control: 'Yes, pay again', moves: ['send', 'send', 'decline'] },
  { control: 'Discard', moves: ['press'] },
  {
    control: 'Start a new payment',
    moves: ['press', 'press', 'press', 'done', 'ignore', 'restart'],
  },
  { control: 'Retry', moves: ['send', 'send', 'back', 'back', 'leave', 'restart', 'wait'] },
  { control: /^Pay ₹/, moves: ['pay', 'pay', 'pay', 'pay', 'pay', 'tickCashback', 'back'] },
  { control: 'Review', moves: ['editAmount', 'editAmount', 'editAmount', 'back', 'wait'] },
  { control: 'Continue', moves: ['editSchool'] },
  { control: /^(Share receipt|Try again)$/, moves: ['payAgain', 'payAgain', 'back', 'wait'] },
  { control: 'Education fees', moves: ['press'] },
  { control: /^Pay$/m, moves: ['press'] },
];

async function startWalk(seed) {
  const payer = await server.signIn();
  const person = await open(payer);
  const line = await faultyLine(person, `${server.url}/payments`);
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 4 * STEPS });
  const pick = (choices) => choices[dice.pop() % choices.length];
  /** One for each press of Pay: its `total`, and the `outcome` that the payer was later shown. */
  const announced = [];
  return { payer, person, line, pick, announced };
}

async function screenShowing({ person }) {
  const buttons = person.page.getByRole('button').filter({ visible: true });
  for (let tries = 0; tries < 200; tries += 1) {
    const names = await buttons.evaluateAll((all) =>
      all.map((one) => one.ariaLabel ?? one.innerText),
    );
    const screen = SCREENS.find(({ control }) => names.some((name) => name.match(control)));
    if (screen) return screen;
    await sleep(100);
  }
  throw new Error('The walk has come to a screen with no way on');
}

async function noteOutcome({ payer, person, announced }) {
  const latest = announced.at(-1);
  if (!latest || latest.outcome) return;
  const { body: payment } = await payer.request('GET', `/payment-attempts?key=${latest.key}`);
  if (await person.text('Nothing was charged').isVisible()) latest.outcome = {};
  else if (payment.id && (await person.text(payment.id).isVisible())) {
    const isAfterwards = await person.control('Start a new payment').isVisible();
    latest.outcome = { id: payment.id, wasMissed: isAfterwards && payment.status !== 'failed' };
  }
}

function movesOf({ payer, person, line, pick, announced }, { control }) {
  const leaving = (act) => async () => {
    await act();
    const isGone = person.control(control).waitFor({ state: 'hidden' });
    await (control === 'Discard' ? isGone : Promise.any([isGone, person.sees('Discard')]));
  };
  const pressing = (name) => leaving(() => person.press(name));

  async function send() {
    line.loses = pick(LOSSES);
    const isPayment = (request) => request.url() === `${server.url}/payments`;
    const ending = line.loses ? 'requestfailed' : 'requestfinished';
    await Promise.all([person.page.waitForEvent(ending, isPayment), person.press(control)]);
    if (control === 'Yes, pay again') await person.seesNo('Pay a second time?');
    const [, key] = line.sent.at(-1);
    announced.at(-1).key ??= key;
    assert.equal(key, announced.at(-1).key, 'Only Pay may start a payment');
  }

  return {
    send,
    async pay() {
      const latest = announced.at(-1);
      assert.ok(!latest || latest.outcome, 'Pay is offered before the last outcome was shown');
      if (latest?.outcome.wasMissed) await person.sees('This is a new payment');
      announced.push({ total: (await person.control(control).innerText()).match(/₹[\d,]+/)[0] });
      await send();
    },
    async decline() {
      await pressing('Don’t pay')();
      const tries = line.sent.filter(([, key]) => key === announced.at(-1).key);
      if (tries.length > 1) return;
      announced.at(-1).outcome = {};
      // It was answered, so no copy of it is still on its way.
      line.sent.pop();
    },
    async wait() {
      await server.moveClockBy(11 * MINUTE);
      for (const request of line.sent) await tryToPay(payer, ...request);
    },
    async tickCashback() {
      if (await person.control('Use cashback').isVisible()) await person.press('Use cashback');
    },
    editAmount: leaving(() => review(person, pick(AMOUNTS))),
    editSchool: leaving(async () => {
      await person.fill('Institution', pick(SCHOOLS));
      await person.fill('Student ID', 'S-1');
      await person.press('Continue');
    }),
    press: pressing(control),
    back: pressing('Back'),
    done: pressing('Done'),
    // The Pay screen beneath shows the same outcome, so only the address is sure to change.
    async ignore() {
      const address = person.page.url();
      await person.press('Back');
      await person.page.waitForURL(({ href }) => href !== address);
    },
    payAgain: pressing(/^(Pay|Try) again$/),
    leave: leaving(() => person.page.goBack()),
    restart: () => person.page.reload(),
  };
}

for (const seed of SEEDS) {
  test(`walk ${seed} through Pay makes only the charges that were announced as new`, async (t) => {
    const walk = await startWalk(seed);
    const { payer, person, pick, announced } = walk;
    const path = [];
    t.after(() => t.diagnostic(path.join(' ')));
    while (path.length < STEPS) {
      const screen = await screenShowing(walk);
      await noteOutcome(walk);
      path.push(pick(screen.moves));
      await movesOf(walk, screen)[path.at(-1)]();
    }
    await screenShowing(walk);
    await noteOutcome(walk);
    await person.visit('pay');
    const { wait } = movesOf(walk, await screenShowing(walk));
    await noteOutcome(walk);
    await wait();

    const charges = await chargesFor(server, ...(await paymentsOf(payer)));
    assert.ok(charges.length > 1, 'The walk paid too little to prove anything');
    assert.deepEqual(
      charges.map(({ paymentId, total }) => [paymentId, formatRupees(total)]),
      announced
        .filter(({ outcome }) => outcome.id)
        .map(({ outcome, total }) => [outcome.id, total]),
    );
  });
}
