import { useTiles } from './leaflet/useTiles';

export const useHasStreets = () => Boolean(useTiles().url);
