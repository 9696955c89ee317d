/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Noida Extension', 28.595, 77.44, 'Greater Noida West'],
  ['Gaur City', 28.614, 77.427],
  ['Techzone 4', 28.59, 77.443],
  ['Pari Chowk', 28.465, 77.511],
  ['Alpha 1', 28.472, 77.514],
  ['Alpha 2', 28.478, 77.521],
  ['Beta 1', 28.481, 77.505],
  ['Zeta 1', 28.51, 77.525],
];
