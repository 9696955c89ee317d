// What the list and the map tell each other when they stand side by side. Each value has a context
// of its own, so that a moving mouse redraws the map's markers and nothing else.
import { createContext, use, useState } from 'react';

const NONE = [];

const Pointed = createContext(null);
const Point = createContext(null);
const Chosen = createContext(NONE);
const Choose = createContext(null);

export function Pairing({ children }) {
  const [pointed, point] = useState(null);
  const [chosen, choose] = useState(null);
  return (
    <Point value={point}>
      <Choose value={choose}>
        <Pointed value={pointed}>
          <Chosen value={chosen ?? NONE}>{children}</Chosen>
        </Pointed>
      </Choose>
    </Point>
  );
}

/** The card that has the mouse or the keyboard's focus, if any. */
export const usePointedCard = () => use(Pointed);
export const usePointAtCard = () => use(Point);

/** The ids of the listings under the pin that is open. */
export const useChosenIds = () => use(Chosen);
export const useChooseIds = () => use(Choose);
