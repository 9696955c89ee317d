import { useTiles } from './leaflet/useTiles';

export const hasNativeMap = () => false;

export const useHasStreets = () => Boolean(useTiles().url);
