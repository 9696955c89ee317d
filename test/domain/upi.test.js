import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { endOfUpiId, readUpiId } from '#domain/payments/upi.js';

const READ = {
  'ravi.k-1@okaxis': [
    ' Ravi.K-1@OkAxis\n',
    'ravi.k-1 @ okaxis',
    '\u202aravi.k-1@okaxis\u202c',
    'ravi.k-1＠okaxis',
    'UPI ID: ravi.k-1@okaxis',
    'GPay:ravi.k-1@okaxis',
    'My UPI ID is *ravi.k-1@okaxis*.',
    'upi id - "ravi.k-1@okaxis"',
    'upi://pay?pa=ravi.k-1%40okaxis&pn=Ravi%20K&cu=INR',
    'upi://pay?pn=Ravi&pa=ravi.k-1@okaxis',
  ],
  '9123456789@ybl': ['91234 56789@ybl', '+91 91234-56789@YBL', '+919123456789@ybl'],
  '9123456789-2@ybl': ['9123456789-2@ybl'],
  '919123456789@kotak811': ['919123456789@kotak811'],
  'upi@upi': ['UPI@upi'],
};

const REFUSED = {
  9123456789: /whole UPI ID/,
  'ravi@': /whole UPI ID/,
  'upi://pay?pn=Ravi': /whole UPI ID/,
  'ravi kumar@ybl': /no spaces/,
  'ravi. kumar@ybl': /no spaces/,
  'ravi@ok axis': /no spaces/,
  'ravi@gmail.com': /email address/,
  'ravi@gmail': /email address/,
  'ravi@ybl or ravi@okaxis': /one UPI ID/,
  'रवि@ybl': /English letters/,
  'ravi&am=1@ybl': /English letters/,
  [`${'r'.repeat(100)}@ybl`]: /too long/,
};

test('a UPI ID is read as people type and paste it', () => {
  for (const [value, spellings] of Object.entries(READ)) {
    for (const typed of spellings) assert.deepEqual(readUpiId(typed), { value }, typed);
  }
});

test('what could be somebody else’s ID is refused with its cause', () => {
  for (const [typed, cause] of Object.entries(REFUSED)) {
    assert.match(readUpiId(typed).problem, cause, typed);
  }
});

test('a well-formed ID is never altered, bare or labelled', () => {
  const ids = fc.stringMatching(/^[a-z0-9][a-z0-9._-]{0,30}@(ybl|okaxis|upi|kotak811)$/);
  const unaltered = fc.property(ids, fc.constantFrom('', 'UPI: ', 'VPA '), (value, label) => {
    assert.deepEqual(readUpiId(label + value.toUpperCase()), { value });
  });
  fc.assert(unaltered, { seed: 17, numRuns: 500 });
});

test('its end is four characters and the handle', () => {
  assert.deepEqual(['9123456789@ybl', 'om@upi'].map(endOfUpiId), ['6789@ybl', 'om@upi']);
});
