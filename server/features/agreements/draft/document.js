import { USES, agreementReference, agreementTitle } from '#domain/agreements/rules.js';
import { grant, lockIn, notice, payment, securityDeposit } from './bargain.js';
import { ending, entry, general, maintenance, permittedUse, repairs } from './duties.js';
import { bold, termsOf } from './terms.js';

/** Each gives its heading, then its paragraphs, with `false` for one that does not apply. */
const CLAUSES = [
  grant,
  payment,
  securityDeposit,
  lockIn,
  notice,
  permittedUse,
  maintenance,
  repairs,
  entry,
  ending,
  general,
];

const BLANK = '_'.repeat(22);

const opening = (terms) => [
  {
    type: 'title',
    align: 'center',
    text: agreementTitle(terms),
    subtitle: `${USES[terms.use]} premises in ${terms.city}`,
  },
  {
    type: 'paragraph',
    text: `This agreement is made at ${BLANK} (place) on ${BLANK} (date) between the ${terms.owner} and the ${terms.occupant} named below, for the Premises described below.`,
  },
  {
    type: 'rows',
    rows: [
      [`The ${terms.owner}`, [bold(terms.landlordName)]],
      [`The ${terms.occupant}`, [bold(terms.tenantName)]],
      ['The Premises', [bold(terms.address)]],
    ],
  },
  { type: 'paragraph', text: 'The parties agree as follows.' },
];

function numberedClause([heading, ...paragraphs], number) {
  return [
    { type: 'heading', number: `${number}.`, text: heading },
    ...paragraphs
      .filter(Boolean)
      .map((text, index) => ({ type: 'paragraph', number: `${number}.${index + 1}`, text })),
  ];
}

const signing = (terms) => [
  { type: 'heading', text: 'Signatures' },
  {
    type: 'paragraph',
    text: 'The parties have read and understood this agreement, and sign it freely before two witnesses.',
  },
  {
    type: 'signatures',
    signers: [
      { role: terms.owner, name: terms.landlordName, blanks: ['Address', 'Date'] },
      { role: terms.occupant, name: terms.tenantName, blanks: ['Address', 'Date'] },
    ],
  },
  {
    type: 'signatures',
    signers: ['Witness 1', 'Witness 2'].map((role) => ({ role, blanks: ['Name', 'Address'] })),
  },
];

/** @returns {import('../../../plumbing/pdf/render.js').PdfDocument} */
export function agreementDocument(agreement) {
  const terms = termsOf(agreement);
  const clauses = CLAUSES.map((clause, index) => numberedClause(clause(terms), index + 1));
  // Signatures on a page of their own could be attached to any other text.
  const lastPage = [...clauses.pop(), ...signing(terms)];
  return {
    title: agreementTitle(agreement),
    hasLetterhead: false,
    footer: `Prepared with Chaabi · Reference ${agreementReference(agreement)}`,
    blocks: [
      ...opening(terms),
      ...clauses.flat(),
      ...lastPage.map((block) => ({ ...block, keepsWithNext: true })),
    ],
  };
}
