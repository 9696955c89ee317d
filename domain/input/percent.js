import * as field from './fields.js';
import { plainDigits } from './typed-numbers.js';

const PERCENT = /^(\d{1,3}(?:\.\d{1,2})?) ?(?:%|per ?cent|pc)?$/i;

/** A share such as "5", "7.5%" or "10 per cent", as its number. */
export const percentField = ({ max, missing }) =>
  field.typedValue((typed) => {
    const value = Number(PERCENT.exec(plainDigits(typed))?.[1]);
    return value <= max ? { value } : { problem: `Enter a percentage from 0 to ${max}` };
  }, missing);
