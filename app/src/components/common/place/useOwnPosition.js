import { useState } from 'react';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { pinProblem } from '#domain/listings/input.js';
import { askForPosition } from '../../../services/location';

function problemWith(position, cityId) {
  if (!position) return 'Your location is off or not allowed.';
  return pinProblem(cityId, position) ? `You seem to be outside ${CITY_NAMES[cityId]}.` : null;
}

/** `locate()` calls `onFound` with the phone's position in a city, or else `problem` says why not. */
export function useOwnPosition(cityId, onFound) {
  const [attempt, setAttempt] = useState({});

  async function locate() {
    setAttempt({ isLocating: true });
    const position = await askForPosition();
    const problem = problemWith(position, cityId);
    setAttempt({ cityId, problem });
    if (!problem) onFound(position);
  }

  return {
    locate,
    isLocating: Boolean(attempt.isLocating),
    problem: attempt.cityId === cityId ? attempt.problem : null,
    dismiss: () => setAttempt({}),
  };
}
