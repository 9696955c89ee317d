/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Whitefield', 12.97, 77.75],
  ['Koramangala', 12.935, 77.624],
  ['HSR Layout', 12.912, 77.641, 'HSR'],
  ['Indiranagar', 12.975, 77.641],
  ['Electronic City', 12.845, 77.665, 'E City', 'Electronics City'],
  ['JP Nagar', 12.906, 77.586, 'Jayaprakash Nagar'],
  ['Marathahalli', 12.957, 77.701],
  ['Jayanagar', 12.929, 77.583],
  ['BTM Layout', 12.915, 77.61, 'BTM'],
  ['Sarjapur Road', 12.91, 77.685, 'Sarjapur Main Road'],
  ['Bellandur', 12.928, 77.676],
  ['Hebbal', 13.036, 77.595],
];
