/**
 * Best-known places first, since suggestions keep this order. Centres are approximate.
 * @type {import('./cities.js').LocalityRow[]}
 */
export default [
  ['Andheri West', 19.136, 72.83],
  ['Andheri East', 19.115, 72.868],
  ['Bandra West', 19.06, 72.83],
  ['Powai', 19.119, 72.906],
  ['Thane West', 19.21, 72.97],
  ['Malad West', 19.187, 72.835],
  ['Goregaon East', 19.166, 72.862],
  ['Borivali West', 19.233, 72.845],
  ['Chembur', 19.055, 72.9],
  ['Kharghar', 19.045, 73.068],
  ['Vashi', 19.077, 72.999],
  ['Mulund West', 19.175, 72.947],
];
