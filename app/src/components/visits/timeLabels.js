import { VISIT_TIMES } from '#domain/enquiries/visits.js';

export const TIME_LABELS = Object.fromEntries(VISIT_TIMES.map((time) => [time, `${time} IST`]));
