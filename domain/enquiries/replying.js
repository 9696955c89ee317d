// What seekers are told of how an owner answers.
import { DAY, HOUR } from '../basics/time.js';

/** Only an owner's latest enquiries are judged, so that habits can change. */
export const JUDGED = { latest: 20, within: 180 * DAY, fewest: 3 };

/** An enquiry that has waited less than this is not yet held against them. */
const GRACE = 2 * DAY;

/** "Usually" is true of at least this share of enquiries, the unanswered ones included. */
const USUALLY = 2 / 3;

const SPEEDS = {
  hour: { within: HOUR, text: 'Usually replies within an hour' },
  hours: { within: 6 * HOUR, text: 'Usually replies within a few hours' },
  day: { within: DAY, text: 'Usually replies within a day' },
  days: { within: 4 * DAY, text: 'Usually replies within a few days' },
  longer: { within: Infinity, text: 'Can take several days to reply' },
};

export const REPLY_HABITS = {
  ...Object.fromEntries(Object.entries(SPEEDS).map(([habit, { text }]) => [habit, text])),
  seldom: 'Has left some recent enquiries unanswered here',
};

/**
 * One of `REPLY_HABITS`, or null with too few enquiries to tell.
 * @param {{ waited: number, isAnswered: boolean }[]} enquiries How long each waited, in milliseconds.
 */
export function replyHabitOf(enquiries) {
  const judged = enquiries.filter(({ waited, isAnswered }) => isAnswered || waited >= GRACE);
  if (judged.length < JUDGED.fewest) return null;
  const isUsual = ({ within }) =>
    judged.filter(({ waited, isAnswered }) => isAnswered && waited <= within).length >=
    judged.length * USUALLY;
  return Object.keys(SPEEDS).find((habit) => isUsual(SPEEDS[habit])) ?? 'seldom';
}
