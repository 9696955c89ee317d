import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { DAY, later } from '#domain/basics/time.js';
import { notify } from '../notifications/notify.js';
import { notifications } from '../notifications/tables.js';

/** List the kind in the index `notifications_texted_daily`, or this reads whole inboxes. */
async function textedWithinADay({ db, clock }, ownerIds, kind) {
  const texted = await db
    .selectDistinct({ userId: notifications.userId })
    .from(notifications)
    .where(
      and(
        inArray(notifications.userId, ownerIds),
        eq(notifications.kind, kind),
        gt(notifications.createdAt, later(clock.now(), -DAY)),
        sql`${notifications.variant} is distinct from 'untexted'`,
      ),
    );
  return new Set(texted.map(({ userId }) => userId));
}

/**
 * Gives each listing's owner a notice about it. However many they have, one of a kind is texted a day.
 * @param {(listing: object) => object} valuesOf Those that the notice needs besides the listing.
 */
export async function tellOwners(services, owned, kind, valuesOf) {
  if (owned.length === 0) return;
  const ownerIds = owned.map(({ ownerId }) => ownerId);
  const texted = await textedWithinADay(services, ownerIds, kind);

  function variantOf({ ownerId }, index) {
    if (texted.has(ownerId) || ownerIds.indexOf(ownerId) < index) return 'untexted';
    return ownerIds.lastIndexOf(ownerId) > index ? 'several' : undefined;
  }

  await notify(
    services,
    owned.map((listing, index) => ({
      kind,
      variant: variantOf(listing, index),
      userId: listing.ownerId,
      values: { listing, ...valuesOf(listing) },
      about: { listingId: listing.id },
    })),
  );
}
