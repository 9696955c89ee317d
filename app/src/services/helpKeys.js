import { secureList } from './secureList';

// Android's and iOS's secure storage is meant for values of up to 2 KB.
const MOST_KEPT = 10;

/** The keys to the conversations with staff that were begun on this device without an account. */
const entries = secureList('chaabi.helpKeys', MOST_KEPT);

const entryOf = ({ id, key }) => `${id}:${key}`;

/** @returns {Promise<Array<{ id: string, key: string }>>} */
export const heldHelpKeys = async () =>
  (await entries.read()).map((entry) => entry.split(':')).map(([id, key]) => ({ id, key }));

export const keepHelpKey = (held) => entries.add(entryOf(held));

export const forgetHelpKey = (held) => entries.remove(entryOf(held));

export const forgetHelpKeys = async () => Promise.all((await heldHelpKeys()).map(forgetHelpKey));
