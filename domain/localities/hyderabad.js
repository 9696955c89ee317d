/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Gachibowli', 17.44, 78.35],
  ['Kondapur', 17.466, 78.358],
  ['Madhapur', 17.447, 78.391],
  ['Kukatpally', 17.488, 78.41],
  ['Hitech City', 17.447, 78.377, 'Hitec City'],
  ['Banjara Hills', 17.415, 78.437],
  ['Jubilee Hills', 17.431, 78.409],
  ['Manikonda', 17.403, 78.385],
  ['Miyapur', 17.497, 78.356],
  ['Begumpet', 17.444, 78.464],
  ['Ameerpet', 17.437, 78.447],
  ['Secunderabad', 17.44, 78.498],
];
