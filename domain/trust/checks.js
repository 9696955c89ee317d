import { formatDay } from '../basics/time.js';

/**
 * What "Verified" stands for, in the app and on the public page. Change it whenever the review does.
 * @returns {{ title: string, isChecked: boolean, lines: string[] }[]}
 */
export function checksOf({ verifiedAt, confirmedAt, papersSeenAt }) {
  const checked = [
    `Our staff looked at the photos, price, details, address and pin on ${formatDay(verifiedAt)}. A change to the photos, price or place is checked again before it shows.`,
    'The owner confirmed their mobile number with a code.',
    papersSeenAt &&
      `Our staff saw a tax receipt or power bill on ${formatDay(papersSeenAt)}. It showed this address and the name then on the owner’s account.`,
  ];
  const unchecked = [
    'We have not visited the property.',
    papersSeenAt
      ? 'We have not checked the title or the owner’s identity, or asked the issuer about that paper. It does not prove ownership.'
      : 'We have seen no papers, and have not checked the title or the owner’s identity.',
    'The owner can change smaller details, such as the description, without a new check.',
    confirmedAt > verifiedAt &&
      `That it is still available is the owner’s own word, given on ${formatDay(confirmedAt)}.`,
  ];
  return [
    { title: 'What we checked', isChecked: true, lines: checked.filter(Boolean) },
    { title: 'What we did not check', isChecked: false, lines: unchecked.filter(Boolean) },
  ];
}

export const BEFORE_PAYING = 'Visit, and see the original papers, before you pay anything.';
