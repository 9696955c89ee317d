// The facts that only some kinds of listing have.
import { ALL_FACTS, blankOf, byFact } from '#domain/listings/facts.js';
import { HOUSEHOLD_CHOICES, RESIDENTIAL_TYPES } from '#domain/listings/kinds.js';

const AUTHORITIES = {
  bangalore: 'BDA',
  mumbai: 'MMRDA',
  delhi: 'DDA',
  chennai: 'CMDA',
  hyderabad: 'HMDA',
  pune: 'PMRDA',
  gurgaon: 'DTCP Haryana',
  noida: 'Noida Authority',
  greater_noida: 'GNIDA',
  faridabad: 'DTCP Haryana',
  ghaziabad: 'GDA',
};

const SQFT_PER_SEAT = 70;
const EVERY_HOUSEHOLD = Object.keys(HOUSEHOLD_CHOICES);
const MEAL_PLANS = [['breakfast', 'dinner'], ['breakfast', 'lunch', 'dinner'], []];

const wholeHome = (random, { rooms, amenities }) => ({
  balconies: amenities.includes('balcony') ? random.int(1, Math.min(rooms, 3)) : 0,
  areaKind: random.pick(['carpet', 'built_up', 'super']),
});

const sharedHome = (random, sharing) => ({
  sharing,
  gender: random.pick(['women', 'men', 'anyone']),
  bedsFree: 1,
  hasOwnBathroom: random.chance(0.7),
});

const workplace = (random, { areaSqft }) => ({
  hasWashroom: random.chance(0.7),
  powerKw: Math.ceil(areaSqft / 200) + random.pick([0, 1, 2.5]),
});

const OF_TYPE = {
  apartment: (random, listing) => ({
    ...wholeHome(random, listing),
    isStudio: (listing.rooms === 1 && listing.areaSqft < 520) || null,
  }),
  house: (random, listing) => ({ ...wholeHome(random, listing), totalFloors: random.int(1, 2) }),
  room: (random) => ({ ...sharedHome(random, 1), floor: random.int(0, 2), totalFloors: 2 }),
  pg: (random) => ({
    ...sharedHome(random, random.pick([1, 2, 2, 3])),
    bedsFree: random.int(1, 6),
    meals: random.pick(MEAL_PLANS),
    gateTime: random.pick(['22:00', '22:30', '23:00', null]),
  }),
  shared_flat: (random) => sharedHome(random, 1),
  plot(random, { areaSqft, cityId }) {
    const widthFt = Math.round(Math.sqrt(areaSqft * 0.7) / 5) * 5;
    return {
      widthFt,
      lengthFt: Math.round((areaSqft / widthFt) * 10) / 10,
      roadWidthFt: random.pick([20, 30, 30, 40, 60]),
      isCorner: random.chance(0.25),
      approvedBy: AUTHORITIES[cityId],
    };
  },
  shop: (random, listing) => ({
    ...workplace(random, listing),
    floor: random.pick([0, 0, 0, 1, -1]),
    frontageFt: Math.round(Math.sqrt(listing.areaSqft / 2)),
  }),
  office: (random, listing) => ({
    ...workplace(random, listing),
    seats: Math.round(listing.areaSqft / SQFT_PER_SEAT),
  }),
};

function welcomesOf(random, type) {
  if (!RESIDENTIAL_TYPES.includes(type)) return [];
  return ['apartment', 'house'].includes(type)
    ? random.pick([['families'], ['families', 'couples'], EVERY_HOUSEHOLD, []])
    : random.pick([['bachelors'], ['bachelors', 'students']]);
}

const OF_PURPOSE = {
  rent: (random, { type }) => ({
    welcomes: welcomesOf(random, type),
    minMonths: random.pick(RESIDENTIAL_TYPES.includes(type) ? [3, 6, 11] : [12, 24, 36]),
  }),
  sale(random, { type, furnishing }) {
    const isUnbuilt = type === 'apartment' && furnishing === 'unfurnished' && random.chance(0.6);
    return {
      possession: type === 'plot' ? null : isUnbuilt ? 'under_construction' : 'ready',
      ownership: random.pick(['freehold', 'freehold', 'freehold', 'leasehold']),
      reraId: isUnbuilt || random.chance(0.4) ? `SAMPLE/PR/${random.int(1000, 9999)}` : null,
      ...(isUnbuilt && { builtYear: random.int(2028, 2030) }),
    };
  },
};

// Every row has every key, as a bulk insert needs.
const UNSTATED = byFact(
  blankOf,
  ALL_FACTS.filter(({ section }) => ['property', 'terms'].includes(section)),
);

/** A listing with all that an owner of its type and purpose might add. */
export const withParticulars = (random, listing) => ({
  ...UNSTATED,
  ...listing,
  builtYear: RESIDENTIAL_TYPES.includes(listing.type) ? random.int(2002, 2020) : null,
  ...OF_TYPE[listing.type](random, listing),
  ...OF_PURPOSE[listing.purpose](random, listing),
});
