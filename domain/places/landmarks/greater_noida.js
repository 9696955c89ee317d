/**
 * Positions © OpenStreetMap contributors and others: see docs/landmarks.md.
 * @type {import('./catalogue.js').CityLandmarks}
 */
export default {
  metro: [
    ['Pari Chowk', 28.4634, 77.5084],
    ['Knowledge Park 2', 28.457, 77.5003, 'Knowledge Park'],
    ['Alpha 1', 28.471, 77.5127],
    ['Delta 1', 28.4785, 77.5257],
    ['GNIDA Office', 28.4847, 77.5365],
    ['Greater Noida Depot', 28.489, 77.544, 'Depot'],
  ],
  rail: [
    ['Dadri', 28.5382, 77.5376],
    ['Boraki', 28.5077, 77.5634, 'Bodaki'],
    ['Maripat', 28.5873, 77.4959],
    ['Ajaibpur', 28.4833, 77.5833],
  ],
};
