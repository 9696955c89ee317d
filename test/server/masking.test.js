import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { AdapterError, watchAdapter } from '../../server/plumbing/adapter-calls.js';
import { maskQuoted, maskRecognisable, maskSecrets } from '../../server/plumbing/masking.js';

const SMS = {
  to: '+919123456789',
  text: 'Chaabi: ಅನಿತಾ Rao sent an offer of ₹25,000 for the flat on credit',
};

const logged = (failure, sent = SMS) => new AdapterError(failure, [sent]).message;

test("a provider's reason survives, however it is thrown", () => {
  assert.equal(logged(new Error('402: out of credit')), '402: out of credit');
  assert.equal(logged('Bad key'), 'Bad key');
  assert.equal(logged({ error: 'Bad key' }), "{ error: 'Bad key' }");
  const cause = new Error('connect ECONNREFUSED 127.0.0.1:443');
  assert.equal(logged(new Error('fetch failed', { cause })), `fetch failed: ${cause.message}`);
});

test('a webhook’s bytes are hidden as the text that they hold', () => {
  const webhook = { body: Buffer.from('{"name":"Anita Rao"}') };
  assert.equal(logged('65: no payer Anita', webhook), '65: no payer •••');
});

test("an error's code is masked like its message", () => {
  const codeOf = (code) => new AdapterError({ code }, [SMS]).code;
  assert.equal(codeOf('ECONNREFUSED'), 'ECONNREFUSED');
  assert.equal(codeOf(`REJECTED_${SMS.to}`), 'REJECTED_+•••');
});

test('what was sent is hidden when it comes back cut short, in capitals or escaped', () => {
  for (const echo of [
    SMS.text.slice(0, 31),
    SMS.text.toUpperCase(),
    encodeURIComponent(SMS.text),
    '91234 56789',
  ]) {
    assert.match(logged(new Error(`Refused ${echo}`)), /^Refused [^\p{L}\p{N}]+$/u);
  }
});

test('no part of a card survives its echo', () => {
  const card = fc.record({
    number: fc.stringMatching(/^\d{16}$/),
    cvv: fc.stringMatching(/^\d{3}$/),
    expiry: fc.stringMatching(/^\d\d\/\d\d$/),
    name: fc.stringMatching(/^[A-Za-zಅ-ಌ]{1,12}([ '.-][A-Za-z]{1,12}){0,7}$/),
  });
  const encoding = fc.constantFrom(String, JSON.stringify, encodeURIComponent);
  fc.assert(
    fc.property(card, encoding, (sent, encode) => {
      const echo = Object.values(sent).map((value) => encode(value));
      assert.doesNotMatch(logged(echo.join(' '), { card: sent }), /[\p{L}\p{N}]/u);
    }),
    { seed: 1 },
  );
});

test('any message loses what looks personal or secret', () => {
  for (const [message, masked] of [
    ['No user a.rao@example.com', 'No user •••'],
    ['Card 4111 1111 1111 1111, PAN ABCDE1234F', 'Card •••, PAN •••'],
    ['postgres://chaabi:hunter2@db/x is away', 'postgres://•••@db/x is away'],
    ['GET /send?key=abc&to=me gave 401', 'GET /send?••• gave 401'],
  ]) {
    assert.equal(maskRecognisable(message), masked);
  }
  assert.equal(maskQuoted(`can't read "Priya "P" D'Souza" as a date`), "can't read ••• as a date");
  assert.equal(maskSecrets('Bad key opensesame', { SMS_KEY: 'opensesame' }), 'Bad key •••');
});

test('a watched adapter keeps its private fields and other members', async () => {
  class Gateway {
    #deadline = 5;
    get recordDeadlineMs() {
      return this.#deadline;
    }
    status() {
      return this.#deadline;
    }
  }
  const watched = watchAdapter(Object.freeze(new Gateway()), ['status']);
  assert.deepEqual([watched.recordDeadlineMs, await watched.status()], [5, 5]);
});
