import { createContext, use } from 'react';

/**
 * What a visitor did on the web's first screen, before the whole app had arrived.
 * @typedef {object} Handover
 * @property {string} typed The number in the field.
 * @property {string} [sentTo] Where a code has gone.
 * @property {string} [news] What they were told about that code.
 * @property {string} [route] The screen that they asked for.
 * @property {() => void} finish Takes the first screen away, and this with it.
 */
export const HandoverContext = createContext(null);

/** @returns {Handover | null} */
export const useHandover = () => use(HandoverContext);
