import { WEEKDAYS } from '#domain/enquiries/visit-hours.js';

export const EVERY_DAY = { periods: [{ days: Object.keys(WEEKDAYS), from: '10:00', to: '18:00' }] };

/** A new live listing with visit hours, and its free slots. */
export async function openForVisits(server, owner, fields) {
  const id = await server.addListing(owner, fields);
  const path = `/listings/${id}`;
  await owner.put(`${path}/visit-hours`, EVERY_DAY);
  const { slots } = await owner.get(`${path}/visit-slots`);
  return { id, path, slots };
}
