/** A draft left unsaved for `idleDays` gets a warning, and goes `noticeDays` after that warning. */
export const DRAFT_LIFE = { idleDays: 60, noticeDays: 30 };
