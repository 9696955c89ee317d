import { and, desc, eq, getTableColumns, gt, notExists, sql } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { countryOfPhone } from '#domain/input/phone.js';
import { textOfNotice } from '#domain/notices/sms-messages.js';
import { INVITATIONS_A_DAY, INVITATION_DAYS, otherRole } from '#domain/tenancies/parties.js';
import { conflict, invalid, notFound } from '../../plumbing/errors.js';
import { sendText } from '../../plumbing/limits/texts.js';
import { spendDailyAllowance } from '../accounts/daily-allowance.js';
import { withAccountHeld } from '../accounts/hold.js';
import { users } from '../accounts/tables.js';
import { phoneKey } from '../accounts/users.js';
import { areKeptApart, selectBlocksBetween } from '../blocks/blocks.js';
import { notify } from '../notifications/notify.js';
import {
  changeTenancy,
  holdParties,
  requireRoomForTenancy,
  seatOf,
  tellOtherParty,
  withTenancy,
} from './store.js';
import { tenancies } from './tables.js';

const MOST_SHOWN = 20;
const DAILY_LIMIT = {
  name: 'invitation',
  max: INVITATIONS_A_DAY,
  cause: `You can send ${INVITATIONS_A_DAY} invitations a day`,
};

export const closedInvitation = (invitationStatus = null) => ({
  invitationStatus,
  inviteeKey: null,
  inviteeLast4: null,
  invitationExpiresAt: null,
});

const inviterId = sql`coalesce(${tenancies.tenantId}, ${tenancies.landlordId})`;

/** Across a block an invitation never arrives, and to its sender it looks merely unanswered. */
export const isInvited = (services, user) =>
  and(
    eq(tenancies.inviteeKey, phoneKey(services.config, user.phoneE164)),
    gt(tenancies.invitationExpiresAt, services.clock.now()),
    notExists(selectBlocksBetween(services, user.id, inviterId)),
  );

const invitationFrom = (user) => ({
  kind: 'tenancy_invitation',
  personId: user.id,
  values: { days: INVITATION_DAYS },
});

/** It is addressed to a number, and the tenancy is the same whether or not that has an account. */
export async function openInvitation(services, user, tenancy, phone) {
  const { db, config, clock } = services;
  if (phone === user.phoneE164) throw invalid({ otherPhone: 'This is your own number' });
  if (!config.phoneCountries.includes(countryOfPhone(phone))) {
    throw invalid({ otherPhone: 'Numbers from that country cannot sign in here' });
  }
  await spendDailyAllowance(services, user, DAILY_LIMIT);
  await changeTenancy(services, tenancy, {
    invitationStatus: 'pending',
    inviteeKey: phoneKey(config, phone),
    inviteeLast4: phone.slice(-4),
    invitationExpiresAt: later(clock.now(), INVITATION_DAYS * DAY),
  });
  const [invitee] = await db
    .select()
    .from(users)
    .where(eq(users.phoneE164, phone))
    .for('key share');
  if (!invitee || (await areKeptApart(services, user.id, invitee.id))) return;
  await notify(services, {
    ...invitationFrom(user),
    userId: invitee.id,
    variant: tenancy.renewsId && 'renewal',
    about: { tenancyId: tenancy.id },
  });
}

/** Texts a number that has no inbox. Nobody waits for it, since the wait would give that away. */
export function textIfNewcomer(services, user, phone) {
  const notice = { ...invitationFrom(user), variant: 'to_newcomer' };
  const text = textOfNotice(notice, phone, services.config);
  services.db
    .$count(users, eq(users.phoneE164, phone))
    .then((accounts) => accounts === 0 && sendText(services, text))
    .catch((err) => services.log.warn({ err }, 'invitation was not texted'));
}

export async function invite(services, user, { id, otherPhone }) {
  await withTenancy(services, user, id, (services, tenancy) => {
    if (tenancy.isShared) throw conflict('wrong_state', 'This tenancy is already shared');
    return openInvitation(services, user, tenancy, otherPhone);
  });
  textIfNewcomer(services, user, otherPhone);
}

export const withdrawInvitation = (services, user, { id }) =>
  withTenancy(services, user, id, (services, tenancy) => {
    if (tenancy.isShared) throw conflict('wrong_state', 'The invitation has been accepted');
    return changeTenancy(services, tenancy, closedInvitation());
  });

/** Their senders still see the digits that they typed, and learn nothing of the new number. */
export async function readdressInvitations({ db, config }, { user, formerPhone }) {
  if (!formerPhone) return;
  await db
    .update(tenancies)
    .set({ inviteeKey: phoneKey(config, user.phoneE164) })
    .where(eq(tenancies.inviteeKey, phoneKey(config, formerPhone)));
}

const withInvitation = (services, user, id, answer) =>
  withAccountHeld(services, user, async (services) => {
    const isOpen = and(eq(tenancies.id, id), isInvited(services, user));
    const select = () => services.db.select().from(tenancies).where(isOpen);
    await holdParties(services, await select());
    const [row] = await select().for('no key update');
    if (!row) throw notFound('invitation');
    await answer(services, { ...row, role: otherRole(row.creatorRole) });
  });

export const acceptInvitation = (services, user, { id }) =>
  withInvitation(services, user, id, async (services, tenancy) => {
    await requireRoomForTenancy(services, user);
    await changeTenancy(services, tenancy, {
      ...closedInvitation(),
      [seatOf(tenancy.role)]: user.id,
    });
    await tellOtherParty(services, tenancy, { kind: 'tenancy_accepted' });
  });

export const declineInvitation = (services, user, id) =>
  withInvitation(services, user, id, async (services, tenancy) => {
    await changeTenancy(services, tenancy, closedInvitation('declined'));
    await tellOtherParty(services, tenancy, { kind: 'tenancy_declined' });
  });

export async function invitationsTo(services, user) {
  const rows = await services.db
    .select({ ...getTableColumns(tenancies), inviterName: users.name })
    .from(tenancies)
    .innerJoin(users, eq(users.id, inviterId))
    .where(isInvited(services, user))
    .orderBy(desc(tenancies.invitationExpiresAt))
    .limit(MOST_SHOWN);
  return rows.map((row) => ({
    ...row,
    role: otherRole(row.creatorRole),
    expiresAt: row.invitationExpiresAt,
  }));
}
