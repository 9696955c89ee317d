import assert from 'node:assert/strict';
import { test } from 'node:test';
import { helpRequestSchema } from '#domain/help/input.js';
import { openingOf } from '#domain/help/rules.js';
import { withoutSecrets } from '#domain/help/secrets.js';
import { hasChecksum } from '#domain/payments/card.js';

const HIDES = {
  'Charged twice on 4111 1111 1111 1111.': 'Charged twice on [•••• 1111].',
  'card4111111111111111 failed': 'card[•••• 1111] failed',
  '5555-5555-5555-4444 12/27 123 please refund': '[•••• 4444] please refund',
  'Amex 3782 822463 10005, cvv 1234': 'Amex [•••• 0005], cvv [hidden]',
  'card no 4111 1111 1111 1112 exp: 09/2029 CVV-987':
    'card no [•••• 1112] exp: [hidden] CVV-[hidden]',
  'In 2027 4111 1111 1111 1111 was charged': 'In [•••• 1111] was charged',
  'कार्ड ४१११ ११११ ११११ ११११ से': 'कार्ड [•••• 1111] से',
  '4111\n1111\n1111\n1111': '[•••• 1111]',
  'My OTP is 482913.': 'My OTP is [hidden].',
  'otp482913 not working': 'otp[hidden] not working',
  'code: 482 913': 'code: [hidden]',
  'ओटीपी ४८२९१३ है': 'ओटीपी [hidden] है',
  '482913 is your Chaabi code. Do not share it.': '[hidden] is your Chaabi code. Do not share it.',
  'The code that you sent to 98765 43210 was 482913':
    'The code that you sent to 98765 43210 was [hidden]',
  'UPI PIN 4821': 'UPI PIN [hidden]',
  482913: '[hidden]',
};

const KEEPS = [
  'No OTP on 98765 43210 or +91 9876543211',
  'OTP 98765 43210 par nahi aaya',
  'The OTP never came for my payment of ₹125000, or Rs. 150000, on 12/01/2027',
  'Change the PIN code to 560102, and pincode 411014 for the landlord',
  'Flat 1204, Bangalore 560102. The deposit is 150000.',
  'IFSC code HDFC0001234, UTR 401234567890, error code 503',
  'My card paid 25000 30000 35000 on 2027-01-05',
  'Payment 3f2b1c9e-1234-4678-9012-345678901234 by card',
  'Aapka code 10:30 baje aaya',
];

test('card details and one-time codes are taken out of a message, once and for all', () => {
  for (const [typed, kept] of Object.entries(HIDES)) {
    assert.equal(withoutSecrets(typed), kept);
    assert.equal(withoutSecrets(kept), kept);
  }
});

test('the numbers that staff need are left in', () => {
  for (const typed of KEEPS) assert.equal(withoutSecrets(typed), typed);
});

test('no real card survives, however it is grouped and whatever stands beside it', () => {
  for (let seed = 1; seed <= 500; seed += 1) {
    const start = ['4', '52', '60', '81'][seed % 4] + String(seed ** 7 + 1e14).replace(/\D/g, '');
    const card = [...'0123456789'].map((last) => start.slice(0, 15) + last).find(hasChecksum);
    const typed = card.match(/.{4}/g).join(['', ' ', '-', '  ', ' - ', '.', '\u00a0'][seed % 7]);
    const around = ['(%)', 'no.%,', 'paid 25000 % on 5 Jan', '% 2027', '98765 43210\n%'][seed % 5];
    const { text } = helpRequestSchema.parse({ text: around.replace('%', typed) });
    assert.ok(!text.replace(/\D/g, '').includes(card.slice(4, 12)), text);
  }
});

test('an opening is one line, cut between letters', () => {
  assert.equal(openingOf('Two\n\nlines'), 'Two lines');
  assert.equal(openingOf('🏠'.repeat(200)), `${'🏠'.repeat(120)}…`);
});
