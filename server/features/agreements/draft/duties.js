// The clauses that say how the premises are used, kept and handed back.

export const permittedUse = ({ owner, occupant, isCommercial }) => [
  'Use',
  isCommercial
    ? `The ${occupant} will use the Premises only for a lawful business that is permitted there, and will obtain and keep every licence and registration that it needs. Nobody may live on the Premises.`
    : `The Premises will be used only as a home for the ${occupant} and the ${occupant}’s household.`,
  `The ${occupant} will follow the building’s rules, cause no nuisance to neighbours, and keep nothing unlawful or dangerous on the Premises.`,
  `The ${occupant} will not sublet the Premises, hand them over to anyone else or alter their structure without the ${owner}’s written consent.`,
  isCommercial &&
    `The ${occupant} may put up a signboard and removable fittings, as far as the building’s rules and the law allow, and is responsible for insuring the business’s own stock and equipment.`,
];

export const maintenance = ({ owner, occupant }) => [
  'Maintenance and bills',
  `The ${occupant} pays for the electricity, water, gas and other services used at the Premises during the term, and the building’s regular monthly maintenance charge.`,
  `The ${owner} pays property tax, any levy for the building’s major works or sinking fund, and every bill for the time before the term.`,
];

export const repairs = ({ owner, occupant, rentWord }) => [
  'Repairs',
  `The ${occupant} will keep the Premises clean, see to small everyday repairs such as bulbs, fuses and tap washers, and make good any damage caused by the ${occupant} or by anyone whom the ${occupant} lets in.`,
  `The ${owner} will mend the structure, roof, seepage, wiring and plumbing within a reasonable time of being told of a fault.`,
  `If fire, flood or another event for which the ${occupant} is not to blame leaves the Premises unusable, no ${rentWord} is due while that lasts. If it lasts 30 days, either party may end this agreement in writing.`,
];

export const entry = ({ owner }) => [
  'Entry',
  `The ${owner}, or someone sent by the ${owner}, may enter at a reasonable hour to inspect, repair or show the Premises, after giving 24 hours’ notice. No notice is needed in an emergency.`,
];

export const ending = ({ occupant, rentWord }) => [
  'Breach and handing back',
  `If either party breaks this agreement, which includes leaving the ${rentWord} unpaid, and has not put that right 15 days after a written notice, the other may end it in writing.`,
  `When this agreement ends, the ${occupant} will remove all belongings and hand back the Premises vacant, with their keys, and in the condition in which they were received, apart from ordinary wear and tear.`,
];

export const general = ({ owner, isLicence }) => [
  'Stamping, registration and law',
  isLicence
    ? `The ${owner} will have this agreement stamped and registered, and both parties will attend for that purpose. They share the cost equally.`
    : 'The parties will have this agreement stamped, and registered wherever the law requires it. They share the cost equally.',
  'The parties will give the police and any rent authority the particulars that local rules ask for.',
  'This is the parties’ whole agreement, and it can be changed only in writing signed by both. Indian law governs it, and disputes go to the courts with jurisdiction over the Premises.',
];
