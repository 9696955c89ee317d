import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { typedValue } from './fields.js';
import { plainDigits } from './typed-numbers.js';

/**
 * Reads a mobile number as E.164. One with no country code is Indian.
 * @returns {{ value: string } | { problem: string }}
 */
export function readPhone(typed) {
  const number = parsePhoneNumberFromString(plainDigits(typed), 'IN');
  return number?.isValid() && !number.ext
    ? { value: number.number }
    : { problem: 'Enter a 10-digit mobile number' };
}

/** The ISO 3166 code of an E.164 number's country. */
export const countryOfPhone = (phoneE164) => parsePhoneNumberFromString(phoneE164).country;

export const phoneField = typedValue(readPhone, 'Enter a mobile number');
