import { useTileUrl } from './leaflet/useTileUrl';

export const canShowMap = () => true;

export const useHasStreets = () => Boolean(useTileUrl());
