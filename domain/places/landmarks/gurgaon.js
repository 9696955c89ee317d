/**
 * Positions © OpenStreetMap contributors and others: see docs/landmarks.md.
 * @type {import('./catalogue.js').CityLandmarks}
 */
export default {
  office: [
    ['DLF Cyber City', 28.4945, 77.0885, 'Cyber City'],
    ['DLF Cyber Hub', 28.4955, 77.089, 'Cyber Hub'], // unchecked
    ['DLF Cyberpark', 28.5025, 77.0895, 'Cyberpark'], // unchecked
    [
      'One Horizon Center',
      28.4515,
      77.097,
      'One Horizon Centre',
      'Horizon Center',
      'Horizon Centre',
    ], // unchecked
    [
      'Candor TechSpace Sector 21',
      28.5105,
      77.072,
      'Candor Sector 21',
      'Unitech Infospace Sector 21',
    ], // unchecked
    ['Candor TechSpace Sector 48', 28.425, 77.0315, 'Candor Sector 48', 'Candor Tikri'], // unchecked
    ['Unitech Cyber Park', 28.443, 77.056], // unchecked
    ['Spaze iTech Park', 28.413, 77.043, 'Spaze IT Park', 'Spaze iTech'], // unchecked
    ['Global Business Park', 28.4805, 77.103], // unchecked
    ['Vatika Business Park', 28.406, 77.0445], // unchecked
  ],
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
    ['Gurgaon Sector 42-43', 28.4574, 77.097, 'Sector 42-43', 'Sector 42', 'Sector 43'],
    ['Gurgaon Sector 53-54', 28.4464, 77.1005, 'Sector 53-54', 'Sector 53'],
    ['Gurgaon Sector 55-56', 28.4234, 77.1051, 'Sector 55-56', 'Sector 55', 'Sector 56'],
    ['Sector 54 Chowk', 28.433, 77.1049, 'Sector 54'],
    ['Belvedere Towers', 28.4917, 77.0881],
    ['Moulsari Avenue', 28.5008, 77.0946],
  ],
  rail: [
    ['Gurgaon', 28.4891, 77.0112, 'Gurugram'],
    ['Basai Dhankot', 28.4646, 76.9828],
    ['Garhi Harsaru', 28.4383, 76.9307],
  ],
  college: [
    ['MDI Gurgaon', 28.4735, 77.0585, 'MDI', 'Management Development Institute'], // unchecked
    ['NorthCap University', 28.504, 77.0495, 'NCU', 'ITM University'], // unchecked
    ['GD Goenka University', 28.2645, 77.065], // unchecked
    [
      'Amity University Gurgaon',
      28.3175,
      76.914,
      'Amity Manesar',
      'Amity Gurgaon',
      'Amity Gurugram',
      'Amity University Gurugram',
    ], // unchecked
  ],
  hospital: [
    ['Medanta', 28.4395, 77.0408, 'Medanta Medicity', 'Medanta The Medicity'], // unchecked
    [
      'Fortis Memorial Research Institute',
      28.457,
      77.0727,
      'Fortis Gurgaon',
      'FMRI',
      'Fortis Hospital Gurgaon',
    ], // unchecked
    ['Artemis Hospital', 28.4318, 77.0722, 'Artemis'], // unchecked
    ['Paras Hospital', 28.451, 77.0877], // unchecked
    ['Max Hospital Gurgaon', 28.4615, 77.0748], // unchecked
  ],
};
