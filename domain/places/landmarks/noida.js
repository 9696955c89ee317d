/**
 * Positions © OpenStreetMap contributors and others: see docs/landmarks.md.
 * @type {import('./catalogue.js').CityLandmarks}
 */
export default {
  office: [
    ['Advant Navis Business Park', 28.5005, 77.4105, 'Advant', 'Advant Navis'], // unchecked
    ['Candor TechSpace Sector 135', 28.498, 77.402, 'Candor Sector 135'], // unchecked
    ['Candor TechSpace Sector 62', 28.621, 77.356, 'Candor Sector 62'], // unchecked
    ['Noida Special Economic Zone', 28.538, 77.398, 'NSEZ', 'Noida SEZ'],
    ['Logix Cyber Park', 28.613, 77.367], // unchecked
    ['Stellar IT Park', 28.612, 77.361], // unchecked
    ['Oxygen Business Park', 28.493, 77.434, 'Embassy Oxygen'], // unchecked
  ],
  metro: [
    ['Botanical Garden', 28.5639, 77.3344],
    [
      'Noida City Centre',
      28.5748,
      77.3563,
      'City Centre',
      'Noida City Center',
      'Wave City Centre',
      'Sector 32',
    ],
    ['Noida Electronic City', 28.6283, 77.3751, 'Electronic City'],
    ['Golf Course', 28.5674, 77.3464, 'Noida Golf Course'],
    ['Okhla Bird Sanctuary', 28.5529, 77.3216],
    ['NSEZ', 28.5324, 77.3948],
    ['Noida Sector 15', 28.585, 77.3117, 'Sector 15'],
    ['Noida Sector 16', 28.5782, 77.3179, 'Sector 16'],
    ['Noida Sector 18', 28.5708, 77.3262, 'Sector 18'],
    ['Noida Sector 34', 28.5802, 77.3635, 'Sector 34'],
    ['Noida Sector 52', 28.5868, 77.3728, 'Sector 52'],
    ['Noida Sector 59', 28.6065, 77.3726, 'Sector 59'],
    ['Noida Sector 61', 28.5976, 77.3722, 'Sector 61'],
    ['Noida Sector 62', 28.617, 77.3735, 'Sector 62'],
    ['Noida Sector 101', 28.556, 77.385, 'Sector 101'],
    ['Noida Sector 137', 28.5108, 77.4036, 'Sector 137'],
    ['Noida Sector 142', 28.499, 77.4129, 'Sector 142'],
    ['Noida Sector 143', 28.4943, 77.4224, 'Sector 143'],
    ['Noida Sector 144', 28.4863, 77.4331, 'Sector 144'],
    ['Noida Sector 145', 28.479, 77.4424, 'Sector 145'],
    ['Noida Sector 146', 28.4688, 77.4552, 'Sector 146'],
    ['Noida Sector 147', 28.4594, 77.4661, 'Sector 147'],
    ['Noida Sector 148', 28.4481, 77.4766, 'Sector 148'],
    ['Noida Sector 50', 28.5744, 77.3783, 'Sector 50'],
    ['Noida Sector 51', 28.5857, 77.3753, 'Sector 51'],
    ['Noida Sector 76', 28.5653, 77.3797, 'Sector 76'],
    ['Noida Sector 81', 28.5493, 77.3899, 'Sector 81'],
    ['Noida Sector 83', 28.5223, 77.3965, 'Sector 83'],
  ],
  college: [
    ['Amity University Noida', 28.544, 77.333, 'Amity University', 'Amity', 'Amity Noida'], // unchecked
    ['Jaypee Institute of Information Technology', 28.63, 77.372, 'JIIT', 'Jaypee Institute'], // unchecked
    ['JSS Academy', 28.614, 77.359, 'JSS College', 'JSS Academy of Technical Education'], // unchecked
  ],
  hospital: [
    ['Fortis Hospital Noida', 28.6187, 77.3725, 'Fortis Noida'], // unchecked
    ['Jaypee Hospital', 28.5145, 77.3712, 'Max Hospital Sector 128'], // unchecked
    ['Kailash Hospital Sector 27', 28.578, 77.332, 'Kailash Hospital Noida'], // unchecked
  ],
};
