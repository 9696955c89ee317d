// A copy that an earlier release stored lacks what answers have gained since. These fill it in.
const totals = (stored) => ({ disputed: 0, ...stored });

const month = (stored) =>
  stored && {
    ...{ charges: 0, maintenance: 0, waived: 0, disputed: 0, payments: [], billIds: [] },
    rentPaid: stored.paid,
    toPay: stored.left,
    ...stored,
  };

const offer = (stored) => ({
  ...{ maintenance: 0, steps: [] },
  current: { rent: stored.rent, maintenance: 0, dueDay: stored.dueDay },
  ...stored,
});

const listed = (stored) => ({
  ...offer(stored),
  totals: totals(stored.totals),
  nextDue: month(stored.nextDue),
});

const UPGRADES = {
  tenancies: ({ pages, ...rest }) => ({
    ...rest,
    pages: pages.map((page) => ({ ...page, items: page.items.map(listed) })),
  }),
  tenancy: (stored) => ({
    ...{ changes: [], credit: 0, coTenants: [], coOwners: [] },
    ...listed(stored),
    months: stored.months.map(month),
  }),
  rentAgenda: (stored) => ({
    ...{ rentsDue: [], proposals: [], lettings: {} },
    ...stored,
    nextDue: month(stored.nextDue),
    invitations: stored.invitations.map(offer),
  }),
  rentRoll: (stored) => ({
    totals: totals(stored.totals),
    months: stored.months.map((row) => ({ owed: row.rent, ...row })),
  }),
};

export const upToDate = (endpointName, stored) => UPGRADES[endpointName]?.(stored) ?? stored;
