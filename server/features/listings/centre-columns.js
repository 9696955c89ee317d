import { centreOf } from '#domain/listings/guest-view.js';
import { reworkSweep } from '../../plumbing/db/rework.js';
import { remembering } from '../../plumbing/remember.js';
import { stationColumn } from './station-column.js';
import { listings } from './tables.js';

const columnsAt = remembering((cityId, locality) => {
  const centre = centreOf({ cityId, locality });
  return {
    centreLat: centre?.lat ?? null,
    centreLng: centre?.lng ?? null,
    centreStationMetres: stationColumn({ cityId, ...centre }).stationMetres,
  };
});

/** Where a guest's search takes a listing to be. */
export const centreColumns = ({ cityId, locality }) => columnsAt(cityId, locality);

export const centresSweep = reworkSweep({
  name: 'renew the centres of localities',
  rules: ['localities.js', 'localities/', 'places/landmarks.js', 'places/landmarks/'],
  table: listings,
  reads: ['cityId', 'locality', 'centreLat', 'centreLng', 'centreStationMetres'],
  columnsOf: centreColumns,
});
