import { CITY_IDS } from '#domain/basics/cities.js';
import { addDays, fromIst, istDate } from '#domain/basics/time.js';
import { findLocality, localitiesOf } from '#domain/localities.js';
import { placeValues } from '#domain/places/place.js';
import { addAddress } from '../../server/features/addresses/addresses.js';
import { acceptQuote } from '../../server/features/bookings/customer-moves.js';
import { requestBooking } from '../../server/features/bookings/requests.js';
import { sendQuote } from '../../server/features/bookings/staff-moves.js';
import { addProvider, nearestProviders } from '../../server/features/providers/providers.js';
import { transaction } from '../../server/plumbing/services.js';

const FIRMS = {
  'Sample Repairs': ['electrician', 'carpenter', 'plumber'],
  'Sample Home Care': ['cleaning', 'ac', 'property_management'],
  'Sample Decorators': ['painting', 'interior'],
};

async function addProviders(services, staff, cityId, branches) {
  const firms = Object.entries(FIRMS);
  const places = localitiesOf(cityId).slice(0, firms.length * branches);
  for (const [index, { name: locality, lat, lng }] of places.entries()) {
    const [firm, trades] = firms[index % firms.length];
    const place = { cityId, locality, address: 'Main Road', lat, lng };
    await addProvider(services, staff, { ...place, name: `${firm}, ${locality}`, trades });
  }
}

async function add(services, { seeker, owner, staff, ownerListings }) {
  for (const cityId of CITY_IDS) {
    await addProviders(services, staff, cityId, cityId === seeker.cityId ? 4 : 1);
  }

  const home = await addAddress(services, seeker, {
    ...placeValues({
      ...findLocality('bangalore', 'Whitefield'),
      cityId: 'bangalore',
      locality: 'Whitefield',
      address: 'Flat 402, Sample Residency, 5th Cross',
    }),
    label: 'Home',
  });
  const today = istDate(services.clock.now());
  const book = (customer, days, request) =>
    requestBooking(services, customer, {
      ...placeValues(home),
      slotStart: fromIst(addDays(today, days), '11:00'),
      ...request,
    });
  async function quote(booking, price) {
    const [nearest] = await nearestProviders(services, booking.category, booking);
    return sendQuote(services, staff, booking.id, { providerId: nearest.id, quote: price });
  }

  const ac = await book(seeker, 2, { category: 'ac', notes: 'Two split units, due a service' });
  await acceptQuote(services, seeker, ac.id, { version: (await quote(ac, 1_200)).version });
  await quote(await book(seeker, 4, { category: 'cleaning', notes: 'An empty 2 BHK' }), 3_400);
  await book(seeker, 3, { category: 'plumber', notes: 'The kitchen tap drips' });

  const [listing] = ownerListings;
  await book(owner, 2, {
    ...placeValues(listing),
    category: 'property_management',
    listingId: listing.id,
    notes: 'I live in another city, and need inspections and repairs seen to',
  });
}

export default {
  label: 'providers and bookings',
  add: (services, cast) => transaction(services, (services) => add(services, cast)),
};
