import { and, eq, ne } from 'drizzle-orm';
import { HOUR, MINUTE, addDays, fromIst, istDate, later } from '#domain/basics/time.js';
import { markEnquiryRead, sendMessage } from '../../server/features/enquiries/messages.js';
import { openEnquiry } from '../../server/features/enquiries/opening.js';
import { answerProposal, propose } from '../../server/features/enquiries/proposals.js';
import { revealPhone } from '../../server/features/enquiries/reveals.js';
import { listings } from '../../server/features/listings/tables.js';

/** Opens a thread some hours ago. Each later step happens a few minutes after the one before. */
async function startThread(present, seeker, listing, hoursAgo, text) {
  let time = later(present.clock.now(), -hoursAgo * HOUR);
  function next() {
    time = later(time, 7 * MINUTE);
    return { ...present, clock: { now: () => time } };
  }
  const { id } = await openEnquiry(next(), seeker, listing.id, { text });
  return {
    say: (user, words) => sendMessage(next(), user, id, { text: words }),
    read: (user) => markEnquiryRead(next(), user, id, {}),
    propose: (user, kind, terms) => propose(next(), user, id, kind, terms),
    answer: (user, proposal, move) => answerProposal(next(), user, proposal, move),
  };
}

const othersFlats = ({ db }, owner) =>
  db
    .select()
    .from(listings)
    .where(
      and(
        eq(listings.status, 'live'),
        eq(listings.cityId, 'bangalore'),
        eq(listings.purpose, 'rent'),
        eq(listings.type, 'apartment'),
        ne(listings.ownerId, owner.id),
      ),
    )
    .orderBy(listings.listedAt)
    .limit(2);

async function add(services, { seeker, owner, owners, ownerListings }) {
  const inDays = (days) => addDays(istDate(services.clock.now()), days);
  const toRent = (type) =>
    ownerListings.find((listing) => listing.type === type && listing.purpose === 'rent');
  const termsBelow = ({ price, deposit }, less) => ({
    price: price - less,
    deposit,
    startDate: inDays(21),
  });
  const [flat, house, shop] = ['apartment', 'house', 'shop'].map(toRent);
  const [visited, unanswered] = await othersFlats(services, owner);

  const deal = await startThread(services, seeker, flat, 27, 'Hello, is the flat still available?');
  await revealPhone(services, seeker, flat.id);
  await deal.say(owner, 'It is. Who would be staying?');
  await deal.say(seeker, 'Two of us. We both work ten minutes away.');
  const visit = await deal.propose(seeker, 'visit', { startsAt: fromIst(inDays(2), '11:00') });
  await deal.answer(owner, visit, 'confirm');
  await deal.propose(seeker, 'offer', termsBelow(flat, 2000));
  await deal.propose(owner, 'offer', termsBelow(flat, 1000));

  await startThread(services, seeker, unanswered, 20, 'Does the rent include maintenance?');

  const viewing = await startThread(services, seeker, visited, 5, 'Is there parking for a car?');
  const landlord = { id: visited.ownerId };
  await viewing.say(landlord, 'One covered space. Come and have a look.');
  await viewing.propose(landlord, 'visit', { startsAt: fromIst(inDays(3), '17:30') });

  const bid = await startThread(
    services,
    owners[0],
    house,
    3,
    'We are a family of four, moving soon.',
  );
  await bid.propose(owners[0], 'offer', termsBelow(house, 1500));

  const query = await startThread(services, owners[1], shop, 1, 'Would you let it to a pharmacy?');
  await query.read(owner);
}

export default { label: 'enquiries', add };
