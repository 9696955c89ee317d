/** A whole number in Indian grouping: 1250000 as "12,50,000". */
export const groupDigits = (number) => String(number).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');

/** "1 photo", "3 photos", "2 enquiries". */
export const countOf = (count, singular, plural = `${singular}s`) =>
  `${groupDigits(count)} ${count === 1 ? singular : plural}`;

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);
