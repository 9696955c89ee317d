import { typedValue } from './fields.js';
import { plainDigits } from './typed-numbers.js';

export const NO_PAN = 'Enter the PAN';

function readPan(typed) {
  const value = plainDigits(typed)
    .replace(/[ \-‐-–]/g, '')
    .toUpperCase();
  return /^[A-Z]{5}\d{4}[A-Z]$/.test(value)
    ? { value }
    : { problem: 'A PAN has five letters, four digits and a letter, such as ABCPE1234F' };
}

export const panField = typedValue(readPan, NO_PAN);
