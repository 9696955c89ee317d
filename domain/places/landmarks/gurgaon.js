/**
 * Positions © OpenStreetMap contributors and others: see docs/landmarks.md.
 * @type {import('./catalogue.js').CityLandmarks}
 */
export default {
  metro: [
    [
      'Millennium City Centre',
      28.4593,
      77.0727,
      'HUDA City Centre',
      'HUDA City Center',
      'Millennium City Center',
      'Millennium City Centre Gurugram',
      'HUDA',
    ],
    ['IFFCO Chowk', 28.4723, 77.0725],
    ['MG Road', 28.4795, 77.0799],
    ['Sikanderpur', 28.4813, 77.093, 'Sikandarpur'],
    ['Guru Dronacharya', 28.482, 77.1023],
    ['Cyber City', 28.4981, 77.0892, 'DLF Cyber City'],
    ['DLF Phase 1', 28.4714, 77.094, 'Phase 1'],
    ['DLF Phase 2', 28.4876, 77.093, 'Phase 2'],
    ['DLF Phase 3', 28.4936, 77.0937, 'Phase 3'],
    ['Sector 42-43', 28.4574, 77.097, 'Sector 42', 'Sector 43'],
    ['Sector 53-54', 28.4464, 77.1005, 'Sector 53'],
    ['Sector 55-56', 28.4234, 77.1051, 'Sector 55', 'Sector 56'],
    ['Sector 54 Chowk', 28.433, 77.1049, 'Sector 54'],
    ['Belvedere Towers', 28.4917, 77.0881],
    ['Moulsari Avenue', 28.5008, 77.0946],
  ],
  rail: [
    ['Gurgaon', 28.4891, 77.0112, 'Gurugram'],
    ['Basai Dhankot', 28.4646, 76.9828],
    ['Garhi Harsaru', 28.4383, 76.9307],
  ],
};
