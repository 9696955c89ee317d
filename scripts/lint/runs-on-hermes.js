// Tests run the app's code on Node and in Chromium, so only lint can find what fails on a phone.
// The list is for React Native 0.86: shorten it as Hermes catches up.

const member = (object, names) =>
  `MemberExpression[object.name=${object}][property.name=/^(${names})$/]`;

const RETURNS_AN_ITERATOR =
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

/** What Hermes lacks: its name, where it appears, and what to write instead. */
const MISSING = [
  ['toSorted', 'MemberExpression[property.name="toSorted"]', '[...list].sort()'],
  ['groupBy', member('/^(Object|Map)$/', 'groupBy'), 'a loop that fills a Map'],
  ['Array.fromAsync', member('"Array"', 'fromAsync'), 'a for await loop'],
  ['RegExp.escape', member('"RegExp"', 'escape'), 'includes() or replace()'],
  ['Iterator', member('"Iterator"', '.+'), 'an array'],
  [
    'iterator helpers',
    `MemberExpression${RETURNS_AN_ITERATOR}[property.name=/^(${ITERATOR_HELPERS})$/]`,
    'an array: [...iterator]',
  ],
  [
    'the v flag',
    'Literal[regex.flags=/v/], [callee.name="RegExp"][arguments.1.value=/v/]',
    'the u flag',
  ],
];

const READS_A_DATE =
  'NewExpression[callee.name="Date"][arguments.length=1], ' +
  'CallExpression[callee.object.name="Date"][callee.property.name="parse"]';

// Each ${…} of a template is written as 0, and may stand for several parts of the date.
const ISO_DATE = /^\d+(-\d+){0,2}(T[\d:.]+(Z|[+-][\d:]+)?)?$/;

function writtenText(node) {
  if (node?.type === 'TemplateLiteral') return node.quasis.map(({ value }) => value.raw).join('0');
  return typeof node?.value === 'string' ? node.value : null;
}

/** An ESLint rule against the built-ins and date formats that Node has and Hermes lacks. */
export const runsOnHermes = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      missing: 'Hermes lacks {{name}}, so this fails on a phone. Use {{instead}}.',
      date: 'Hermes reads only ISO dates, such as 2027-01-05T10:00:00+05:30.',
    },
  },
  create: (context) => ({
    ...Object.fromEntries(
      MISSING.map(([name, selector, instead]) => [
        selector,
        (node) => context.report({ node, messageId: 'missing', data: { name, instead } }),
      ]),
    ),
    [READS_A_DATE](node) {
      const text = writtenText(node.arguments[0]);
      if (text !== null && !ISO_DATE.test(text)) context.report({ node, messageId: 'date' });
    },
  }),
};
