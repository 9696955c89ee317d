export const ROLES = { tenant: 'Tenant', landlord: 'Landlord' };

export const MAX_TENANCIES = 200;
export const INVITATION_DAYS = 7;
export const INVITATIONS_A_DAY = 5;

export const otherRole = (role) => (role === 'tenant' ? 'landlord' : 'tenant');

/** A tenant who keeps the book alone writes the landlord's part of it too. */
export const writesForLandlord = ({ role, isShared }) => role === 'landlord' || !isShared;

export const canDelete = ({ isShared, entries }) =>
  !isShared && !entries.some(({ kind }) => kind === 'card');
