/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Greenfield Colony', 28.462, 77.297, 'Greenfields', 'Greenfields Colony', 'Greenfield'],
  ['Neharpar', 28.4, 77.355, 'Greater Faridabad'],
  ['Sector 15', 28.396, 77.323],
  ['NIT', 28.389, 77.297, 'New Industrial Township', 'New Industrial Town'],
  ['Sector 86', 28.407, 77.345],
  ['Sainik Colony', 28.4, 77.272],
  ['Ballabgarh', 28.34, 77.323],
  ['Charmwood Village', 28.494, 77.291],
];
