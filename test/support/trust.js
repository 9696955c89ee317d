import { fileForm } from '../../dev/drivers/client.js';
import { uniquePhoto } from './listings.js';

export const paperPath = (listingId) => `/listings/${listingId}/paper?kind=power_bill`;

export const addPaper = async (owner, listingId, bytes) =>
  owner.post(paperPath(listingId), fileForm(bytes ?? (await uniquePhoto())));

export async function acceptPaper(staff, { id }) {
  const { listing } = await staff.get(`/staff/papers/${id}`);
  return staff.post(`/staff/papers/${id}/accept`, { listingVersion: listing.version });
}

export const BETTER_PLACE = { locality: 'Hoodi', lat: 12.9921, lng: 77.7159 };

export async function suggestPlace(staff, listingId, place = BETTER_PLACE) {
  const { version } = await staff.get(`/staff/listings/${listingId}`);
  return staff.put(`/staff/listings/${listingId}/suggestion`, { ...place, version });
}
