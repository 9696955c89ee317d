import { and, eq } from 'drizzle-orm';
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
import { areKeptApart } from '../blocks/blocks.js';
import { notify } from '../notifications/notify.js';
import { rejoin } from './copies.js';
import { isInvited } from './invitees.js';
import { carryDeposit, dropOffersFor, holdRenewed } from './renewals.js';
import {
  changeTenancy,
  changeTerms,
  holdParties,
  refuseIfOffer,
  refuseIfStale,
  requireRoomForTenancy,
  seatOf,
  tellOtherParty,
  withTenancy,
} from './store.js';
import { tenancies } from './tables.js';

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
    variant: tenancy.isOffer ? 'renewal' : null,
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

function refuseUnlessShareable(tenancy) {
  if (tenancy.isShared) throw conflict('wrong_state', 'This tenancy is already shared');
  refuseIfOffer(tenancy);
}

export async function invite(services, user, { id, otherPhone }) {
  await withTenancy(services, user, id, (services, tenancy) => {
    refuseUnlessShareable(tenancy);
    return openInvitation(services, user, tenancy, otherPhone);
  });
  textIfNewcomer(services, user, otherPhone);
}

/** Invites a member whose number the user was never given, and is shown no digit of. */
export const inviteUnseen = (services, user, id, { phoneE164 }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    refuseUnlessShareable(tenancy);
    const isWaiting =
      tenancy.inviteeKey === phoneKey(services.config, phoneE164) &&
      tenancy.invitationExpiresAt > services.clock.now();
    if (isWaiting) return;
    await openInvitation(services, user, tenancy, phoneE164);
    await changeTenancy(services, tenancy, { inviteeLast4: null });
  });

/** A renewal goes with its invitation, which leaves the term that it would have renewed. */
export const withdrawInvitation = (services, user, { id }) =>
  withTenancy(services, user, id, async (services, tenancy) => {
    if (tenancy.isShared) throw conflict('wrong_state', 'The invitation has been accepted');
    const left = { id: tenancy.isOffer ? tenancy.renewsId : id };
    if (tenancy.isOffer) await dropOffersFor(services, left);
    else await changeTenancy(services, tenancy, closedInvitation());
    return left;
  });

const withInvitation = (services, user, id, answer) =>
  withAccountHeld(services, user, async (services) => {
    const isOpen = and(eq(tenancies.id, id), isInvited(services, user));
    const select = () => services.db.select().from(tenancies).where(isOpen);
    const found = await select();
    await holdParties(services, found);
    const renewed = found[0]?.isOffer && (await holdRenewed(services, found[0]));
    const [row] = await select().for('no key update');
    if (!row) throw notFound('invitation');
    await answer(services, { ...row, role: otherRole(row.creatorRole) }, renewed);
  });

export const acceptInvitation = (services, user, { id, version }) =>
  withInvitation(services, user, id, async (services, tenancy, renewed) => {
    refuseIfStale(tenancy, version);
    const seat = { [seatOf(tenancy.role)]: user.id };
    // The two have shared a book since the term that a renewal follows.
    const sharedSince = renewed ? renewed.sharedAt : await rejoin(services, user, tenancy);
    await requireRoomForTenancy(services, user, tenancy);
    await changeTenancy(services, tenancy, {
      ...closedInvitation(),
      ...seat,
      sharedAt: sharedSince ?? services.clock.now(),
    });
    if (renewed) {
      const deposit = await carryDeposit(services, renewed);
      await changeTerms(services, tenancy, { isOffer: false, deposit });
      // Across a block each side may have made an offer, unseen by the other.
      await dropOffersFor(services, renewed);
    }
    await tellOtherParty(
      services,
      { ...tenancy, ...seat },
      {
        kind: 'tenancy_accepted',
        variant: renewed ? 'renewal' : null,
      },
    );
  });

export const declineInvitation = (services, user, id) =>
  withInvitation(services, user, id, async (services, tenancy, renewed) => {
    if (renewed) await dropOffersFor(services, renewed);
    else await changeTenancy(services, tenancy, closedInvitation('declined'));
    await tellOtherParty(services, tenancy, {
      kind: 'tenancy_declined',
      ...(renewed && { variant: 'renewal', about: { tenancyId: renewed.id } }),
    });
  });
