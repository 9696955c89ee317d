const anyOf = (...words) => `(?:${words.join('|')})`;

const GRANTED = anyOf(
  '(?:pre ?)?approved',
  'approves?',
  'sanctioned',
  'granted',
  'guaranteed',
  'disbursed',
  '(?:approval|sanction)(?: letter)?(?: is| was| has been)? (?:received|given|issued|confirmed|done|ready|successful|ho gaya)',
  '(?:got|gave|given|received|in principle)(?: an| the| its)? (?:approval|sanction)',
  'will (?:sanction|grant|disburse)',
  'loan(?: is| was| has been)? (?:pass|passed|cleared|confirmed)',
  'man[zj](?:oo|u)r',
  'मंज़?ूर',
  'स्वीकृत',
);

const DENIAL = anyOf(
  'not',
  'never',
  'cannot',
  '\\S+n t',
  'unable',
  '(?:refuse[ds]|decline[ds]|unwilling) to',
  'un',
  'non',
  'yet to',
  'nothing',
  'neither',
  'no (?:loan|amount)',
  'no',
);
const HELPING_WORD = anyOf(
  '(?:as )?yet',
  '(?!only)[a-z]+ly',
  'been',
  'be',
  'being',
  'get',
  'to',
  'able',
  'is',
  'was',
  'has',
  'can',
  'pre',
  `${GRANTED} n?or`,
);
const CONDITION = anyOf('if', 'once', 'when', 'until', 'unless', 'whether');
// These approve buildings, and their refusal is a usual reason to decline a loan.
const AUTHORITY = anyOf('rera', 'bda', 'bbmp', 'dtcp', 'cmda', 'hmda', 'not bank');
// Hindi denies after the verb, and an "approved builder" is not the loan.
const HARMLESS_AFTER = anyOf('nahin?', 'नहीं', '(?:list|builder|project|plan|layout|valuer)s?');

const PROMISE = new RegExp(
  `(?<! ${DENIAL}(?: ${HELPING_WORD})*| ${CONDITION}(?: \\S+){0,4}| ${AUTHORITY}) ${GRANTED} (?!${HARMLESS_AFTER} )`,
);

const wordsOf = (clause) => ` ${clause.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim()} `;

/** Whether a note says that the loan is granted. Denying it, or supposing it, does not count. */
export const promisesLoan = (note) =>
  note
    .normalize()
    .toLowerCase()
    .split(/[.,;:!?।\n]/)
    .some((clause) => PROMISE.test(wordsOf(clause)));
