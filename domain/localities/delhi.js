/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Dwarka', 28.59, 77.048],
  ['Saket', 28.523, 77.21],
  ['Rohini', 28.72, 77.11],
  ['Vasant Kunj', 28.528, 77.153],
  ['Lajpat Nagar', 28.568, 77.243],
  ['Greater Kailash', 28.542, 77.239, 'GK'],
  ['Janakpuri', 28.622, 77.087],
  ['Mayur Vihar', 28.608, 77.298],
  ['Malviya Nagar', 28.535, 77.21],
  ['Karol Bagh', 28.652, 77.19],
  ['Uttam Nagar', 28.621, 77.058],
  ['Pitampura', 28.7, 77.135],
];
