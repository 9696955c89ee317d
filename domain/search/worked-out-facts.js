// What search filters by though no owner states it. Each is laid out like an entry of the fact table.
export const WORKED_OUT_FACTS = [
  {
    /** The rent, with any maintenance that is stated. */
    name: 'total',
    kind: 'rupees',
    isAmount: true,
    isWorkedOut: true,
    label: 'Rent with maintenance',
    purposes: ['rent'],
    filter: { test: 'atMost', wording: (amount) => `Up to ${amount} with maintenance` },
  },
  {
    /** From the public pin, in a straight line. */
    name: 'stationMetres',
    kind: 'metres',
    isWorkedOut: true,
    label: 'Near a station',
    filter: {
      test: 'within',
      param: 'station',
      hint: 'Any metro or suburban station, in a straight line.',
      wording: (distance) => `Within ${distance} of a station`,
    },
  },
];
