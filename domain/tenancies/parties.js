export const ROLES = { tenant: 'Tenant', landlord: 'Landlord' };

/** Those that have not ended, and all. */
export const MAX_TENANCIES = { running: 200, kept: 2000 };
export const INVITATION_DAYS = 7;
export const INVITATIONS_A_DAY = 5;

export const otherRole = (role) => (role === 'tenant' ? 'landlord' : 'tenant');

/** Never shared, or the other party has deleted their account. Removing them does not count. */
export const isKeptAlone = ({ isShared, isParted }) => !isShared && !isParted;

/** A tenant who keeps the book alone writes the landlord's part of it too. */
export const writesForLandlord = (tenancy) => tenancy.role === 'landlord' || isKeptAlone(tenancy);

/** Whoever is removed this soon after joining was let in by mistake. */
export const MISTAKE_DAYS = 7;

/** A payment's record needs its book. Those in a removed landlord's copy belong to the original. */
export const canDelete = ({ isShared, isCopy, role, entries }) =>
  !isShared && ((isCopy && role === 'landlord') || !entries.some(({ kind }) => kind === 'card'));
