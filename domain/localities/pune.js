/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Hinjewadi', 18.591, 73.738, 'Hinjawadi'],
  ['Wakad', 18.599, 73.764],
  ['Baner', 18.56, 73.786],
  ['Kharadi', 18.552, 73.941],
  ['Kothrud', 18.506, 73.81],
  ['Viman Nagar', 18.567, 73.914],
  ['Hadapsar', 18.503, 73.932],
  ['Wagholi', 18.58, 73.98],
  ['Aundh', 18.56, 73.808],
  ['Koregaon Park', 18.537, 73.894],
  ['Pimple Saudagar', 18.597, 73.798],
  ['Magarpatta', 18.516, 73.928, 'Magarpatta City'],
];
