import * as z from 'zod';
import { codeField } from '../accounts/accounts.js';
import * as field from '../input/fields.js';
import { panField } from '../input/pan.js';
import { phoneField } from '../input/phone.js';
import { ungrouped } from './card.js';
import { PAYMENT_CATEGORIES } from './categories.js';
import { unmetNeeds } from './payee-checks.js';

export const MAX_SAVED_PAYEES = 200;

const NO_ACCOUNT = 'Enter the account number';
const NO_IFSC = 'Enter the IFSC';

export function readIfsc(typed) {
  const value = ungrouped(typed).toUpperCase();
  if (/^[A-Z]{4}0[A-Z0-9]{6}$/.test(value)) return { value };
  if (value.length !== 11) return { problem: 'An IFSC has 11 characters, such as HDFC0001234' };
  if (!/^[A-Z]{4}/.test(value)) return { problem: 'An IFSC starts with four letters' };
  if (value[4] !== '0') return { problem: 'The fifth character of an IFSC is a zero' };
  return { problem: 'An IFSC ends with six letters or digits' };
}

export function readAccountNo(typed) {
  // A JSON number has already lost its leading zeros, and perhaps its last digits.
  if (typeof typed === 'number') return { problem: 'Send the account number as text' };
  const value = ungrouped(typed);
  if (/\D/.test(value)) return { problem: 'An account number has only digits' };
  return /^\d{9,18}$/.test(value) ? { value } : { problem: 'An account number has 9 to 18 digits' };
}

export const maskAccountNo = (accountNo) => accountNo.slice(-4).padStart(accountNo.length, 'X');

const accountNo = field.typedValue(readAccountNo, NO_ACCOUNT);
const ifsc = field.typedValue(readIfsc, NO_IFSC);

export const categoryField = field.choice(PAYMENT_CATEGORIES, 'Choose what you are paying');

/** An institution needs a student ID, and either both bank fields or neither. */
function requireByCategory(payee, context) {
  const require = (name, message) =>
    payee[name] || context.addIssue({ code: 'custom', path: [name], message });
  if (payee.category === 'education') {
    require('reference', 'Enter the student ID');
    if (!payee.accountNo && !payee.ifsc) return;
  }
  require('accountNo', NO_ACCOUNT);
  require('ifsc', NO_IFSC);
}

// Runs a check even when another field is wrong, so that a form shows all its errors at once.
const ALWAYS = { when: ({ value }) => value instanceof Object };

export const payeeSchema = z
  .strictObject({
    category: categoryField,
    name: field.text({ missing: 'Enter the name', max: 150 }),
    accountNo: field.optional(accountNo),
    ifsc: field.optional(ifsc),
    reference: field.optional(field.text({ missing: 'Enter the reference', max: 60 })),
    phone: field.optional(phoneField),
    pan: field.optional(panField),
  })
  .superRefine(requireByCategory, ALWAYS);

export const payoutAccountSchema = z.strictObject({
  name: field.personName('Enter the name'),
  accountNo,
  ifsc,
  pan: field.optional(panField),
  code: codeField.optional(),
});

/** A form's version of a schema, which insists on what the gateway needs. */
export const withPayeeNeeds = (schema, needs) =>
  schema.superRefine((details, context) => {
    for (const [name, message] of Object.entries(unmetNeeds(details, needs))) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  }, ALWAYS);

/** A form's version of a schema with `accountNo`, which has the number typed twice. */
export const withRepeatedAccountNo = (schema) =>
  schema
    .safeExtend({ repeatedAccountNo: z.string() })
    .refine((typed) => (typed.accountNo ?? '') === ungrouped(typed.repeatedAccountNo), {
      path: ['repeatedAccountNo'],
      message: 'The two account numbers differ',
      when: ({ issues }) => !issues.some(({ path }) => path?.[0] === 'accountNo'),
    });

/** "HDFC Bank ••7890", or the student ID of an institution without an account. */
export const describeAccount = (payee) =>
  payee.accountNo
    ? `${payee.bankName ?? payee.ifsc} ••${payee.accountNo.slice(-4)}`
    : `Student ID ${payee.reference}`;
