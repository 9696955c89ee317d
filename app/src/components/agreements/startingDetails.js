import { USUAL_PERIODS } from '#domain/agreements/input.js';
import { premisesUseOf } from '#domain/agreements/rules.js';
import { groupDigits } from '#domain/basics/words.js';

function addressOf({ address, locality }) {
  if (!address || address.toLowerCase().includes(locality?.toLowerCase() ?? '')) return address;
  return `${address}, ${locality}`;
}

function fromListing(listing, user, today) {
  const isOwn = listing.ownerId === user.id;
  return {
    landlordName: isOwn ? user.name : listing.ownerName,
    tenantName: isOwn ? '' : user.name,
    address: addressOf(listing),
    cityId: listing.cityId,
    use: premisesUseOf(listing.type),
    ...(listing.purpose === 'rent' && { rent: listing.price, deposit: listing.deposit }),
    ...(listing.availableFrom >= today && { startDate: listing.availableFrom }),
  };
}

function fromEnquiry({ ownerId, otherParty }, user) {
  const names = [user.name, otherParty.name];
  const [landlordName, tenantName] = ownerId === user.id ? names : names.reverse();
  return { landlordName, tenantName };
}

/** Details as the text that the form's fields hold. */
export const formValuesOf = (details) =>
  Object.fromEntries(
    Object.entries(details).map(([name, value]) => [
      name,
      ['rent', 'deposit'].includes(name) ? groupDigits(value ?? '') : String(value ?? ''),
    ]),
  );

/** What a new request starts with. Terms that the two sides have `agreed` outrank the listing's. */
export function startingDetails({ user, listing, enquiry, agreed, today }) {
  const known = {
    landlordName: '',
    tenantName: '',
    address: '',
    cityId: user.cityId,
    use: 'residential',
    yearlyRise: '',
    ...USUAL_PERIODS,
    ...(listing && fromListing(listing, user, today)),
    ...(enquiry && fromEnquiry(enquiry, user)),
  };
  const { rent = known.rent, deposit = known.deposit, startDate = known.startDate } = agreed;
  return formValuesOf({ ...known, rent, deposit, startDate });
}
