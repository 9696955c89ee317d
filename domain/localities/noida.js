/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Sector 62', 28.62, 77.364],
  ['Sector 137', 28.51, 77.407],
  ['Sector 75', 28.575, 77.384],
  ['Sector 150', 28.43, 77.485],
  ['Sector 50', 28.571, 77.364],
  ['Sector 76', 28.566, 77.382],
  ['Sector 78', 28.563, 77.389],
  ['Sector 18', 28.57, 77.323],
  ['Noida Extension', 28.595, 77.44, 'Greater Noida West'],
];
