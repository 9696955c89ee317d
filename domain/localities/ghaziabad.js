/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Indirapuram', 28.641, 77.371],
  ['Vaishali', 28.647, 77.34],
  ['Raj Nagar Extension', 28.703, 77.428],
  ['Vasundhara', 28.661, 77.368],
  [
    'Crossings Republik',
    28.63,
    77.435,
    'Crossing Republik',
    'Crossing Republic',
    'Crossings Republic',
  ],
  ['Kaushambi', 28.641, 77.324],
  ['Raj Nagar', 28.684, 77.445],
  ['Siddharth Vihar', 28.652, 77.398],
];
