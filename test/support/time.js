import { addDays, fromIst, istDate } from '#domain/basics/time.js';

/** Tests start at one time of day, so that none passes or fails by how near midnight it is run. */
export const nextMorning = () => fromIst(addDays(istDate(new Date()), 1), '10:00');
