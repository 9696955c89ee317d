/**
 * Positions © OpenStreetMap contributors and others: see docs/landmarks.md.
 * @type {import('./catalogue.js').CityLandmarks}
 */
export default {
  office: [
    ['India Expo Mart', 28.462, 77.499, 'Expo Mart', 'India Expo Centre'], // unchecked
  ],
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
  college: [
    ['Sharda University', 28.473, 77.483, 'Sharda'], // unchecked
    ['Galgotias University', 28.365, 77.541], // unchecked
    ['Galgotias College', 28.457, 77.498, 'Galgotias College of Engineering'], // unchecked
    ['Gautam Buddha University', 28.422, 77.525, 'GBU'], // unchecked
    ['Bennett University', 28.4505, 77.584, 'Bennett'], // unchecked
    ['Shiv Nadar University', 28.526, 77.575, 'SNU'], // unchecked
    ['GL Bajaj Institute', 28.4727, 77.489, 'GL Bajaj'], // unchecked
    ['NIET', 28.463, 77.491], // unchecked
  ],
  hospital: [
    ['Government Institute of Medical Sciences', 28.4335, 77.5325, 'GIMS'], // unchecked
    ['Kailash Hospital Greater Noida', 28.472, 77.503], // unchecked
    ['Yatharth Hospital Greater Noida', 28.4535, 77.513], // unchecked
  ],
};
