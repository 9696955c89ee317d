export const BUILDING_NAMES =
  'Gulmohar Ashoka Shanti Kaveri Nilgiri Sunrise Palm Amaltas Lakeview Chinar Mayura Parijat Sapphire Aravali Tulsi Champa Surya Meghdoot'.split(
    ' ',
  );
export const SOCIETY_SUFFIXES = ['Residency', 'Heights', 'Apartments', 'Enclave', 'Towers'];
export const COMMERCIAL_SUFFIXES = ['Plaza', 'Arcade', 'Complex', 'Chambers', 'Square'];
export const LAYOUT_SUFFIXES = ['Colony', 'Layout', 'Gardens', 'Enclave'];
export const STREETS = [
  'Main Road',
  'Station Road',
  'Temple Road',
  'Park Lane',
  'Market Road',
  'Link Road',
  'College Road',
  '2nd Cross Road',
];
export const LANDMARKS = [
  'the metro',
  'the main market',
  'the bus stop',
  'the main road',
  'good schools',
  'the park',
  'the hospital',
];
export const DIRECTIONS = ['east', 'east', 'north', 'north-east', 'west', 'south'];

/** For each type, and for a flat still being built: words of praise for a title, and remarks of which any few can stand together. */
export const PHRASES = {
  apartment: {
    praise: ['Bright', 'Airy', 'Well-kept', 'Park-facing', 'Renovated', 'Corner', 'Sunny', 'Quiet'],
    remarks: [
      'The hall gets good light and a cross breeze all day.',
      'Modular kitchen with a separate utility area.',
      'We lived here ourselves for six years and have looked after it well.',
      'Freshly painted, with new bathroom fittings.',
      'The society is peaceful and well run.',
      'Only four flats on each floor, with no common walls.',
      'Milk, vegetables and a chemist are right outside the gate.',
    ],
  },
  unbuilt: {
    praise: ['New', 'Brand-new', 'Park-facing', 'Corner', 'Well-planned'],
    remarks: [
      'The structure is up, and finishing has begun.',
      'We booked it at the launch and have paid every instalment on time.',
      'You can still choose the tiles and the kitchen.',
      'The builder has agreed to the transfer in writing.',
      'Several banks have approved the project.',
      'A show flat of the same layout is open at the site.',
      'Only four flats on each floor, with no common walls.',
    ],
  },
  house: {
    praise: ['Spacious', 'Charming', 'Well-built', 'Sunny', 'Renovated', 'Quiet', 'Corner'],
    remarks: [
      'Our family built it for our own use, with teak doors and windows.',
      'The private terrace is lovely in the evenings.',
      'Separate pooja room and a store next to the kitchen.',
      'Borewell as well as municipal water.',
      'The lane is tree-lined and has no through traffic.',
      'Solar water heater and rainwater harvesting are in place.',
    ],
  },
  room: {
    praise: ['Cosy', 'Bright', 'Neat', 'Quiet', 'Airy', 'Sunny'],
    remarks: [
      'It has its own entrance, so you can come and go freely.',
      'There is a geyser for hot water.',
      'Suits a student or one working person.',
      'Electricity is on a separate meter.',
      'There is a small counter for light cooking.',
      'We live in the same building and attend to repairs quickly.',
    ],
  },
  pg: {
    praise: ['Homely', 'Clean', 'Friendly', 'Comfortable', 'Well-run', 'Quiet'],
    remarks: [
      'A warden lives on the premises.',
      'Rooms are cleaned daily and linen is changed weekly.',
      'Everyone gets a study table and a cupboard with a lock.',
      'RO drinking water and a washing machine on every floor.',
      'Most residents are students and young professionals.',
      'There is a common room with a TV.',
    ],
  },
  shared_flat: {
    praise: ['Sunny', 'Private', 'Large', 'Cosy', 'Airy', 'Quiet'],
    remarks: [
      'You would share with easy-going working people.',
      'A cook comes every morning and bills are split equally.',
      'The kitchen is set up, with a fridge and a washing machine.',
      'The room has a large wardrobe.',
      'Quiet in the daytime, so good for working from home.',
      'Friends and family are welcome to visit.',
    ],
  },
  plot: {
    praise: ['Well-shaped', 'Level', 'Park-facing', 'Fenced', 'Road-facing', 'Ready-to-build'],
    remarks: [
      'The approach road is tarred and lit.',
      'Electricity and drainage lines reach the boundary.',
      'Houses have already come up on both sides.',
      'Surveyed last year, with all corner stones in place.',
      'It is on high ground and stays dry in the monsoon.',
    ],
  },
  shop: {
    praise: ['Road-facing', 'Corner', 'Prominent', 'Renovated', 'Wide-front'],
    remarks: [
      'Steady footfall from the societies around, above all in the evening.',
      'Suits a pharmacy, boutique, salon or grocery.',
      'Rolling shutter, glass front and room for a large signboard.',
      'Three-phase power on its own meter.',
      'There is a loft for stock at the back.',
    ],
  },
  office: {
    praise: ['Modern', 'Bright', 'Open-plan', 'Corner', 'Well-planned', 'Renovated'],
    remarks: [
      'Laid out as a reception, a meeting room and an open work area.',
      'It has its own pantry.',
      'The building is open round the clock.',
      'Suits a start-up, a clinic or a CA firm.',
      'Large windows on two sides bring in plenty of daylight.',
    ],
  },
};

export const AMENITY_HIGHLIGHTS = {
  parking: 'parking',
  gym: 'a gym',
  power_backup: 'power backup',
  water_supply: '24-hour water',
  swimming_pool: 'a pool',
  clubhouse: 'a clubhouse',
  air_conditioning: 'AC',
  wifi: 'Wi-Fi',
  balcony: 'a balcony',
};

export const CLOSINGS = {
  rent: [
    'Message me to fix a visit.',
    'I can show it on weekends or after 6 pm.',
    'Rent is slightly negotiable for a longer term.',
    'Looking for someone who will look after it.',
  ],
  sale: [
    'The title is clear and all papers are ready to see.',
    'Selling because we are moving to another city.',
    'The price is slightly negotiable for a serious buyer.',
    'No loan on the property, and tax is paid up to date.',
  ],
};
