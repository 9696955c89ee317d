// The pages in schema.org's words, for search engines.
import { CITY_NAMES } from '#domain/basics/cities.js';
import { istDate } from '#domain/basics/time.js';
import { AMENITIES, isSizedInBhk } from '#domain/listings/kinds.js';
import { listingPath } from '#domain/open-web/paths.js';
import { placePath } from '#domain/open-web/places.js';
import { listingSummary, placeHeadline } from '#domain/open-web/wording.js';

const CONTEXT = { '@context': 'https://schema.org' };
const DWELLINGS = { apartment: 'Apartment', house: 'House', room: 'Room', pg: 'Room' };
const BUSINESS = { rent: 'LeaseOut', sale: 'Sell' };

const itemsOf = (links, origin) =>
  links.map(({ name, path }, index) => ({
    '@type': 'ListItem',
    position: index + 1,
    name,
    item: origin + path,
  }));

const breadcrumbOf = (trail, origin) => ({
  '@type': 'BreadcrumbList',
  itemListElement: itemsOf(trail, origin),
});

function propertyOf({ type, title, locality, cityId, rooms, bathrooms, areaSqft, amenities }) {
  return {
    '@type': DWELLINGS[type] ?? 'Accommodation',
    name: title,
    address: {
      '@type': 'PostalAddress',
      addressLocality: `${locality}, ${CITY_NAMES[cityId]}`,
      addressCountry: 'IN',
    },
    floorSize: { '@type': 'QuantitativeValue', value: areaSqft, unitCode: 'FTK' },
    ...(rooms && isSizedInBhk(type) && { numberOfBedrooms: rooms }),
    ...(bathrooms && { numberOfBathroomsTotal: bathrooms }),
    amenityFeature: amenities.map((amenity) => ({
      '@type': 'LocationFeatureSpecification',
      name: AMENITIES[amenity],
      value: true,
    })),
  };
}

function offerOf({ purpose, price }) {
  const amount = { price, priceCurrency: 'INR' };
  return {
    '@type': 'Offer',
    ...amount,
    availability: 'https://schema.org/InStock',
    businessFunction: `http://purl.org/goodrelations/v1#${BUSINESS[purpose]}`,
    ...(purpose === 'rent' && {
      priceSpecification: { '@type': 'UnitPriceSpecification', ...amount, unitCode: 'MON' },
    }),
  };
}

export const listingData = (listing, trail, origin) => ({
  ...CONTEXT,
  '@type': 'RealEstateListing',
  url: origin + listingPath(listing.id),
  name: listing.title,
  description: listing.description ?? listingSummary(listing),
  datePosted: istDate(listing.listedAt),
  image: listing.photos.map((photo) => origin + photo),
  offers: offerOf(listing),
  mainEntity: propertyOf(listing),
  breadcrumb: breadcrumbOf(trail, origin),
});

export const placeData = (place, trail, listings, origin) => ({
  ...CONTEXT,
  '@type': 'CollectionPage',
  url: origin + placePath(place),
  name: placeHeadline(place),
  breadcrumb: breadcrumbOf(trail, origin),
  mainEntity: {
    '@type': 'ItemList',
    itemListElement: itemsOf(
      listings.map(({ id, title }) => ({ name: title, path: listingPath(id) })),
      origin,
    ),
  },
});
