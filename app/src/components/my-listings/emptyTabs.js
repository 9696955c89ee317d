import { VERIFICATION_TARGET_HOURS } from '#domain/listings/lifecycle.js';

export const EMPTY_TABS = {
  draft: {
    icon: 'edit-3',
    title: 'No drafts',
    message: 'Save a listing at any step, and finish it here later.',
    invitesPosting: true,
  },
  pending_verification: {
    icon: 'clock',
    title: 'Nothing is waiting',
    message: `We aim to verify each listing within ${VERIFICATION_TARGET_HOURS} hours of its submission.`,
    invitesPosting: true,
  },
  live: {
    icon: 'home',
    title: 'No live listings',
    message: 'Post your property, and hear from tenants and buyers directly.',
    invitesPosting: true,
  },
  rejected: {
    icon: 'check-circle',
    title: 'Nothing to fix',
    message: 'If we cannot verify a listing, it comes here with the reason.',
  },
  closed: {
    icon: 'archive',
    title: 'No closed listings',
    message: 'What you mark rented or sold stays here, ready to relist.',
  },
};
