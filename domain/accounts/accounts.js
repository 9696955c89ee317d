import * as z from 'zod';
import { DAY, MINUTE, SECOND } from '../basics/time.js';
import * as field from '../input/fields.js';
import { plainDigits } from '../input/typed-numbers.js';
import { accountName } from './names.js';
import { SWITCHED_TOPICS } from './topics.js';

export const SIGN_IN = {
  codeLength: 6,
  codeLifetime: 5 * MINUTE,
  resendAfter: 30 * SECOND,
  codesPerHour: 5,
  unusedCodesPerAddress: 40,
  wrongTriesPerAddress: 5,
  addressLock: 15 * MINUTE,
  wrongTriesPerHour: 20,
  sessionLifetime: 90 * DAY,
  freshFor: 15 * MINUTE,
};

/** Whether a session has shown lately enough that it holds the phone, and not only a token. */
export const hasFreshCode = ({ confirmedAt }, now) =>
  confirmedAt !== null && now - confirmedAt <= SIGN_IN.freshFor;

const CODE_HINT = `Enter the ${SIGN_IN.codeLength}-digit code`;

export const digitsOfCode = (typed) => plainDigits(typed).replace(/\D/g, '');

export const codeField = z
  .string(CODE_HINT)
  .overwrite(digitsOfCode)
  .length(SIGN_IN.codeLength, CODE_HINT);

export const codeSchema = z.strictObject({ code: codeField });

/** The server reads the number (see phone.js), which keeps every country's rules out of the app. */
export const typedPhoneSchema = z.strictObject({
  phone: field.text({ missing: 'Enter a mobile number', max: 60 }),
});

export const onboardingSchema = z.strictObject({
  name: accountName,
  cityId: field.cityId,
});

const onOrOff = z.boolean('Choose on or off');

export const smsTopicsField = z
  .strictObject(
    Object.fromEntries(SWITCHED_TOPICS.map((topic) => [topic, onOrOff])),
    'Give each topic as on or off',
  )
  .partial();

export const profileChangesSchema = onboardingSchema
  .extend({
    email: field.optional(
      field
        .text({ missing: 'Enter an email address', max: 254 })
        .pipe(z.email('Enter an email address, such as name@example.com')),
    ),
    smsAlerts: onOrOff,
    smsTopics: smsTopicsField,
  })
  .partial();

/** Stands where a deleted account's name was. */
export const DELETED_ACCOUNT = 'Deleted account';

export const isStaff = (user) => user.roles.includes('staff');

export const isOnboarded = (user) => Boolean(user.name && user.cityId);

/** "+91 91234 56789". Numbers from other countries stay in E.164. */
export const formatPhone = (phoneE164) => phoneE164.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
