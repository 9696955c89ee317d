/**
 * Positions © OpenStreetMap contributors and others: see docs/landmarks.md.
 * @type {import('./catalogue.js').CityLandmarks}
 */
export default {
  metro: [
    ['Sarai', 28.478, 77.3049],
    ['NHPC Chowk', 28.4578, 77.3074],
    ['Mewala Maharajpur', 28.4486, 77.3081],
    ['Faridabad Sector 28', 28.4382, 77.3091, 'Sector 28'],
    ['Badkhal Mor', 28.4227, 77.3104],
    ['Old Faridabad', 28.4108, 77.3115],
    ['Neelam Chowk Ajronda', 28.3975, 77.3124, 'Neelam Chowk', 'Ajronda'],
    ['Bata Chowk', 28.3858, 77.3135],
    ['Escorts Mujesar', 28.3702, 77.3149],
    ['Sant Surdas', 28.3546, 77.3162, 'Sihi', 'Sant Surdas Sihi'],
    ['Raja Nahar Singh', 28.34, 77.3165, 'Ballabgarh', 'Raja Nahar Singh Ballabgarh'],
  ],
  rail: [
    ['Faridabad', 28.4108, 77.3071, 'Old Faridabad'],
    ['Faridabad New Town', 28.3774, 77.3095],
    ['Ballabgarh', 28.3403, 77.3122],
  ],
  college: [
    ['JC Bose University', 28.3675, 77.316, 'YMCA University', 'YMCA'], // unchecked
    ['Manav Rachna University', 28.45, 77.284, 'Manav Rachna'], // unchecked
  ],
  hospital: [
    ['Amrita Hospital', 28.405, 77.36], // unchecked
    ['Asian Hospital', 28.426, 77.3, 'Asian Institute of Medical Sciences'], // unchecked
    ['Sarvodaya Hospital', 28.365, 77.336], // unchecked
    ['ESIC Medical College', 28.3925, 77.291, 'ESIC Hospital'], // unchecked
  ],
};
