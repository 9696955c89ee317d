import { and, eq } from 'drizzle-orm';
import { differingFrom } from '#domain/tenancies/changes.js';
import { TERMS } from '#domain/tenancies/input.js';
import { isKeptAlone } from '#domain/tenancies/parties.js';
import { ApiError } from '../../plumbing/errors.js';
import { holdAccount } from '../accounts/hold.js';
import { notify } from '../notifications/notify.js';
import { propose } from './changes.js';
import { changesOf, closeProposals } from './proposals.js';
import { isPartyTo, withTenancy } from './store.js';
import { tenancies } from './tables.js';

/**
 * Proposes a corrected agreement's new terms to its tenancy, in the requester's name and together
 * with any earlier correction that is still unanswered.
 */
export async function followAgreement(services, { agreement, before }) {
  const user = { id: agreement.userId };
  const [started] = await services.db
    .select({ id: tenancies.id })
    .from(tenancies)
    .where(and(eq(tenancies.agreementId, agreement.id), isPartyTo(user)));
  if (!started) return;
  const requester = await holdAccount(services, user.id);
  await withTenancy(services, requester, started.id, async (services, tenancy) => {
    const isEarlier = ({ isFromAgreement, status }) => isFromAgreement && status === 'proposed';
    const earlier = (await changesOf(services, tenancy)).find(isEarlier);
    const corrected = Object.keys(TERMS)
      .filter((name) => agreement[name] !== before[name] || name in (earlier?.terms ?? {}))
      .map((name) => [name, agreement[name]]);
    const terms = differingFrom(tenancy, Object.fromEntries(corrected));
    await closeProposals(services, tenancy, 'replaced', isEarlier);
    if (Object.keys(terms).length === 0) return;
    const change = { kind: 'correction', terms, isFromAgreement: true };
    // The agreement is corrected even if the tenancy has moved on and can no longer follow it.
    const variant = await propose(services, requester, tenancy, change).then(
      () => (isKeptAlone(tenancy) ? 'applied' : null),
      (error) => (error instanceof ApiError ? 'unfit' : Promise.reject(error)),
    );
    const about = { tenancyId: tenancy.id };
    await notify(services, { userId: user.id, kind: 'tenancy_follows_agreement', variant, about });
  });
}
