import { setImmediate, setTimeout } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

const PAUSE_MS = 20;
// Counted in pauses, since Babel can hold the thread for long when a screen is first opened.
const PATIENCE = 1500;

let commits = 0;

export const CountingCommits = ({ children }) => (
  <Profiler id="app" onRender={() => (commits += 1)}>
    {children}
  </Profiler>
);

/**
 * Waits for a match and gives the last, which is on top. Searching the whole app is costly, so
 * unlike `findAllBy…` it searches again only once something has been drawn.
 * @param {'Text' | 'Role' | 'LabelText'} by
 */
export async function findTopmost(by, ...query) {
  let searchedAt;
  for (let pauses = 0; pauses < PATIENCE; pauses += 1) {
    const match = searchedAt !== commits && screen[`queryAllBy${by}`](...query).at(-1);
    // The turn of the event loop lets the effects of what was just drawn run first.
    if (match) return setImmediate(match);
    searchedAt = commits;
    await setTimeout(PAUSE_MS);
  }
  return screen[`getAllBy${by}`](...query).at(-1);
}
