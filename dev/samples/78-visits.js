import { and, eq, ne, notExists } from 'drizzle-orm';
import { DAY, addDays, istDate, later } from '#domain/basics/time.js';
import { USUAL_PERIODS } from '#domain/enquiries/visit-hours.js';
import { makeDeal } from '../../server/features/deals/making.js';
import { markEnquiryRead } from '../../server/features/enquiries/messages.js';
import { openEnquiry } from '../../server/features/enquiries/opening.js';
import { answerProposal, propose } from '../../server/features/enquiries/proposals.js';
import { enquiries } from '../../server/features/enquiries/tables.js';
import { listings } from '../../server/features/listings/tables.js';
import { bookSlot } from '../../server/features/visit-hours/booking.js';
import { setHours } from '../../server/features/visit-hours/hours.js';
import { viewSlots } from '../../server/features/visit-hours/slots.js';
import { visitHours } from '../../server/features/visit-hours/tables.js';

const OPEN_EVERY = 3;

const periods = USUAL_PERIODS.slice(0, 2);

/** Live rentals that nobody has asked about, oldest first. */
const othersRentals = ({ db }, owner) =>
  db
    .select({
      id: listings.id,
      ownerId: listings.ownerId,
      cityId: listings.cityId,
      type: listings.type,
      price: listings.price,
      deposit: listings.deposit,
    })
    .from(listings)
    .where(
      and(
        eq(listings.status, 'live'),
        eq(listings.purpose, 'rent'),
        ne(listings.ownerId, owner.id),
        notExists(db.select().from(enquiries).where(eq(enquiries.listingId, listings.id))),
      ),
    )
    .orderBy(listings.listedAt);

async function letTo(present, seeker, { id: listingId, ownerId, price, deposit }) {
  const then = later(present.clock.now(), -8 * DAY);
  const services = { ...present, clock: { now: () => then } };
  const owner = { id: ownerId };
  const { id } = await openEnquiry(services, seeker, listingId, {
    text: 'My parents need a flat.',
  });
  const startDate = addDays(istDate(then), 30);
  const offer = await propose(services, seeker, id, 'offer', { price, deposit, startDate });
  await answerProposal(services, owner, offer, 'accept');
  await makeDeal(services, owner, listingId, { enquiryId: id });
  await markEnquiryRead(services, seeker, id, {});
}

async function add(services, { seeker, owner, owners, ownerListings }) {
  const rentals = await othersRentals(services, owner);
  await services.db
    .insert(visitHours)
    .values(
      rentals
        .filter((_, index) => index % OPEN_EVERY === 0)
        .map(({ id, ownerId }) => ({ listingId: id, ownerId, periods })),
    );

  const house = ownerListings.find(({ type }) => type === 'house');
  await setHours(services, owner, house.id, { periods });
  const { slots } = await viewSlots(services, owners[0], house.id);
  await bookSlot(services, owners[0], house.id, { startsAt: slots.at(-1) });

  const flat = rentals.find(({ cityId, type }) => cityId === 'chennai' && type === 'apartment');
  await letTo(services, seeker, flat);
}

export default { label: 'visit hours', add };
