import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { FACTS } from '#domain/listings/facts.js';
import { societyKeyStart } from '#domain/listings/societies.js';
import { useDebounced } from '../../hooks/useDebounced';
import { useNamedSocietiesQuery } from '../../redux/api/listingsApi';

const QUIET_MS = 250;

const isWorthAsking = (name) =>
  FACTS.society.schema.safeParse(name).success && societyKeyStart(name);

/**
 * Asks for the societies that begin with `typed`, and hands each answer to `onLearn` while
 * rendering, so it must set only the state of the component that calls this.
 */
export function useSocieties(cityId, typed, onLearn) {
  const name = useDebounced(typed, QUIET_MS);
  const { currentData } = useNamedSocietiesQuery(
    isWorthAsking(name) ? { cityId, name } : skipToken,
  );
  const [learnt, setLearnt] = useState();
  if (currentData && currentData !== learnt) {
    setLearnt(currentData);
    onLearn(currentData.items);
  }
}
