/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Velachery', 12.979, 80.22],
  ['Anna Nagar', 13.086, 80.21],
  ['Adyar', 13.004, 80.256],
  ['T Nagar', 13.04, 80.234, 'Thyagaraya Nagar', 'Theagaraya Nagar'],
  ['Sholinganallur', 12.9, 80.228],
  ['Porur', 13.036, 80.157],
  ['Thoraipakkam', 12.94, 80.235, 'Okkiyam Thoraipakkam', 'Thuraipakkam'],
  ['Medavakkam', 12.918, 80.192],
  ['Tambaram', 12.925, 80.118],
  ['Mylapore', 13.035, 80.268],
  ['Madipakkam', 12.964, 80.198],
  ['Besant Nagar', 13.0, 80.268],
];
