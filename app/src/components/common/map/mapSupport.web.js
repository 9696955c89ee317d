import { useTiles } from './leaflet/useTiles';

export const canShowMap = () => true;

export const useHasStreets = () => Boolean(useTiles().url);
