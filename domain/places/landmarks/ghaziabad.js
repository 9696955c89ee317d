/**
 * Positions © OpenStreetMap contributors and others: see docs/landmarks.md.
 * @type {import('./catalogue.js').CityLandmarks}
 */
export default {
  metro: [
    ['Vaishali', 28.6498, 77.3395],
    ['Kaushambi', 28.6454, 77.3243],
    ['Shaheed Sthal', 28.6706, 77.4155, 'New Bus Adda', 'Shaheed Sthal New Bus Adda'],
    ['Hindon River', 28.6734, 77.4065, 'Hindon'],
    ['Arthala', 28.677, 77.3919],
    ['Mohan Nagar', 28.6785, 77.384],
    ['Shyam Park', 28.6782, 77.3706],
    ['Rajendra Nagar', 28.6776, 77.3581, 'Major Mohit Sharma', 'Major Mohit Sharma Rajendra Nagar'],
    ['Raj Bagh', 28.6771, 77.3468],
    ['Shaheed Nagar', 28.6767, 77.3339],
  ],
  rail: [
    ['Ghaziabad', 28.6529, 77.4282],
    ['Sahibabad', 28.6743, 77.3644],
    ['Chander Nagar', 28.6626, 77.331],
    ['Behta Hazipur', 28.7193, 77.3036],
    ['Noli', 28.7443, 77.3096, 'Loni'],
  ],
  rrts: [
    ['Sahibabad', 28.6677, 77.3682],
    ['Ghaziabad', 28.6726, 77.4137],
    ['Guldhar', 28.6996, 77.4457],
    ['Duhai', 28.727, 77.4714],
    ['Duhai Depot', 28.7423, 77.4676],
    ['Muradnagar', 28.7704, 77.5107],
    ['Modinagar South', 28.8177, 77.5567],
    ['Modinagar North', 28.8435, 77.5832],
  ],
  college: [
    ['IMT Ghaziabad', 28.684, 77.454, 'IMT', 'Institute of Management Technology'], // unchecked
    ['ABES Engineering College', 28.634, 77.447, 'ABES'], // unchecked
    ['Ajay Kumar Garg Engineering College', 28.6755, 77.5025, 'AKGEC', 'AKG College'], // unchecked
    ['KIET', 28.753, 77.4975], // unchecked
  ],
  hospital: [
    ['Max Hospital Vaishali', 28.6345, 77.333, 'Max Vaishali'], // unchecked
    ['Yashoda Hospital Kaushambi', 28.6425, 77.328], // unchecked
    ['Yashoda Hospital Nehru Nagar', 28.6635, 77.4385], // unchecked
  ],
};
