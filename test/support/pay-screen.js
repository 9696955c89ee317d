import { CREDIT_CARD } from '../../dev/gateway/cards.js';

export async function fillBank(person, accountNo, ifsc = ' hdfc0001234 ') {
  await person.fill('Account number', accountNo);
  await person.fill('Confirm account number', accountNo);
  await person.fill('IFSC', ifsc);
}

export async function fillCard(person, amount, { number } = CREDIT_CARD) {
  if (amount) await person.fill('Amount', amount);
  await person.fill('Credit card number', number);
  await person.fill('Expiry', '');
  await person.field('Expiry').pressSequentially('1260');
  await person.fill('CVV', '123');
}

export async function review(person, ...amountAndCard) {
  await fillCard(person, ...amountAndCard);
  await person.press('Review');
}

/**
 * Stands between a person and one of the server's write routes. Set `line.loses` to `'answer'` or
 * `'request'`. `line.sent` lists what the app sent, as arguments for `tryToPay`.
 */
export async function faultyLine({ page }, url) {
  const line = { loses: null, sent: [] };
  await page.route(url, async (route) => {
    const [request, { loses }] = [route.request(), line];
    if (request.method() !== 'POST') return route.continue();
    line.sent.push([request.postDataJSON(), request.headers()['idempotency-key']]);
    if (loses === 'answer') await route.fetch();
    return loses ? route.abort() : route.continue();
  });
  return line;
}
