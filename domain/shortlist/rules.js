export const MAX_SHORTLISTED = 500;
export const MAX_COMPARED = 3;

/** Why a seeker cannot have a listing that was once live. */
export const ABSENCES = {
  reverifying: { label: 'Being re-verified', tone: 'waiting', icon: 'clock' },
  paused: { label: 'Off the market for now', tone: 'neutral', icon: 'pause-circle' },
  gone: { label: 'No longer available', tone: 'neutral', icon: 'slash' },
};

/** What such a listing's page says of it. */
export const ABSENCE_NOTES = {
  reverifying:
    'The owner has made a change that we are checking. This is the last verified version.',
  paused: 'It may return if its owner updates it. This is the last verified version.',
  gone: 'This listing has been closed.',
};

/** @returns {keyof ABSENCES | null} */
export function absenceOf({ status, closedReason }) {
  if (status === 'live') return null;
  if (status === 'rejected' || closedReason === 'paused') return 'paused';
  return status === 'closed' ? 'gone' : 'reverifying';
}
