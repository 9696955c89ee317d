export const MAX_SHORTLISTED = 500;
export const MAX_COMPARED = 3;

/** Why a seeker cannot have a listing that was once live. */
export const ABSENCES = {
  reverifying: { label: 'Being re-verified', tone: 'waiting' },
  gone: { label: 'No longer available', tone: 'neutral' },
};

/** @returns {keyof ABSENCES | null} */
export function absenceOf({ status }) {
  if (status === 'live') return null;
  return status === 'closed' ? 'gone' : 'reverifying';
}
