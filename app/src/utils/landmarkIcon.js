const ICONS = {
  metro: 'subway-variant',
  monorail: 'subway-variant',
  rrts: 'train',
  rail: 'train',
  office: 'briefcase',
  college: 'school-outline',
  hospital: 'hospital-building',
};

export const landmarkIcon = ({ kind }) => ICONS[kind];
