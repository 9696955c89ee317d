export const MAX_SHORTLISTED = 500;
export const MAX_COMPARED = 3;

/** Why a seeker cannot have a listing that was once live. */
export const ABSENCES = {
  reverifying: { label: 'Being re-verified', tone: 'waiting', icon: 'clock' },
  gone: { label: 'No longer available', tone: 'neutral', icon: 'slash' },
};

/** @returns {keyof ABSENCES | null} */
export function absenceOf({ status }) {
  if (status === 'live') return null;
  return status === 'closed' ? 'gone' : 'reverifying';
}
