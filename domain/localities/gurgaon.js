/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['DLF Phase 3', 28.492, 77.1],
  ['Sector 56', 28.424, 77.102],
  ['Sohna Road', 28.405, 77.044],
  ['Golf Course Road', 28.452, 77.098],
  ['Sushant Lok', 28.462, 77.078],
  ['Sector 57', 28.423, 77.08],
  ['Palam Vihar', 28.508, 77.035],
  ['Sector 49', 28.412, 77.05],
];
