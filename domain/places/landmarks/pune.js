/**
 * Positions © OpenStreetMap contributors and others: see docs/landmarks.md.
 * @type {import('./catalogue.js').CityLandmarks}
 */
export default {
  office: [
    ['Rajiv Gandhi Infotech Park', 18.588, 73.736, 'Hinjewadi IT Park', 'Hinjewadi Infotech Park'], // unchecked
    ['EON IT Park', 18.5515, 73.951, 'EON', 'EON Free Zone', 'EON Kharadi'],
    ['Magarpatta Cybercity', 18.515, 73.927, 'Cybercity', 'Magarpatta IT Park'],
    ['World Trade Center', 18.553, 73.948, 'WTC', 'World Trade Centre'],
    ['Commerzone Yerwada', 18.5605, 73.883, 'Commerzone'], // unchecked
    ['SP Infocity', 18.4905, 73.953], // unchecked
    ['Embassy TechZone', 18.6, 73.714], // unchecked
    ['Infosys Hinjewadi Phase 2', 18.596, 73.706, 'Infosys Phase 2'],
    ['TCS Sahyadri Park', 18.581, 73.687, 'Sahyadri Park'],
    ['Panchshil Business Bay', 18.552, 73.892, 'Business Bay'], // unchecked
    ['ICC Tech Park', 18.5355, 73.83, 'ICC Trade Tower', 'ICC Towers'], // unchecked
    ['Talawade IT Park', 18.708, 73.787], // unchecked
    ['Weikfield IT Park', 18.562, 73.92, 'Weikfield', 'Weikfield IT Citi Infopark'], // unchecked
  ],
  metro: [
    ['District Court', 18.5267, 73.8577, 'Civil Court'],
    ['Shivajinagar', 18.5322, 73.8496],
    ['Anand Nagar', 18.5096, 73.8141],
    ['Bhosari', 18.6093, 73.8201, 'Nashik Phata'],
    ['Ideal Colony', 18.5089, 73.8222, 'Paud Phata'],
    ['Nal Stop', 18.5074, 73.8288, 'SNDT College'],
    ['Kasba Peth', 18.5214, 73.8596, 'Budhwar Peth'],
    ['Mandai', 18.5129, 73.8571, 'Mahatma Phule Mandai'],
    ['Mangalwar Peth', 18.5301, 73.865, 'RTO'],
    ['PCMC', 18.6293, 73.8033, 'PCMC Bhavan', 'Pimpri'],
    ['PMC', 18.5227, 73.8534, 'PMC Bhavan'],
    ['Sambhaji Udyan', 18.5197, 73.847, 'Chhatrapati Sambhaji Udyan'],
    ['Pune Railway Station', 18.5297, 73.8726, 'Pune Station'],
    ['Deccan Gymkhana', 18.5164, 73.8445, 'Deccan'],
    ['Ruby Hall Clinic', 18.5327, 73.8778, 'Ruby Hall'],
    ['Pune University', 18.5423, 73.8272, 'Savitribai Phule Pune University'],
    ['Hinjewadi', 18.5924, 73.7374, 'Hinjawadi'],
    ['Wakad Chowk', 18.5903, 73.7576, 'Wakad'],
    ['Agriculture College', 18.533, 73.8415],
    ['Balewadi Stadium', 18.5797, 73.7615],
    ['Bopodi', 18.5697, 73.8381],
    ['Bund Garden', 18.5406, 73.8834],
    ['Dapodi', 18.5838, 73.8338],
    ['Doehler India', 18.5881, 73.7029],
    ['Garware College', 18.512, 73.838],
    ['Infosys', 18.5942, 73.7092],
    ['Jakat Naka', 18.591, 73.7463],
    ['Kalyani Nagar', 18.5445, 73.9057],
    ['Kasarwadi', 18.5996, 73.8273],
    ['Khadki', 18.5623, 73.8421],
    ['Krushi Anusandhan', 18.5503, 73.8082],
    ['NICMAR', 18.575, 73.7661],
    ['Phugewadi', 18.5911, 73.8311],
    ['Ramwadi', 18.5573, 73.909],
    ['Sant Tukaram Nagar', 18.6145, 73.8157],
    ['Swargate', 18.4997, 73.8575],
    ['Vanaz', 18.5072, 73.8052],
    ['Wipro', 18.5966, 73.7172],
    ['YASHADA', 18.5463, 73.8197],
    ['Yerwada', 18.5453, 73.8866],
  ],
  rail: [
    ['Pune', 18.5289, 73.8744],
    ['Shivajinagar', 18.5326, 73.8513],
    ['Khadki', 18.5631, 73.8406],
    ['Dapodi', 18.5804, 73.8331],
    ['Kasarwadi', 18.6099, 73.819],
    ['Pimpri', 18.623, 73.8025],
    ['Chinchwad', 18.6404, 73.7917],
    ['Akurdi', 18.6486, 73.7647],
    ['Dehu Road', 18.68, 73.7343],
    ['Begdewadi', 18.7009, 73.708],
    ['Ghorawadi', 18.7213, 73.6962],
    ['Talegaon', 18.7351, 73.6721],
    ['Vadgaon Maval', 18.7426, 73.6367],
    ['Kanhe', 18.7621, 73.594],
    ['Kamshet', 18.7669, 73.5524],
    ['Malavli', 18.7442, 73.4802],
    ['Lonavala', 18.7504, 73.4069],
    ['Hadapsar', 18.527, 73.9278],
    ['Manjari Budruk', 18.5122, 73.9719, 'Manjari'],
    ['Loni', 18.4908, 74.0208, 'Loni Kalbhor'],
    ['Uruli', 18.4937, 74.137, 'Uruli Kanchan'],
  ],
  college: [
    [
      'Pune University',
      18.5525,
      73.825,
      'Savitribai Phule Pune University',
      'SPPU',
      'University of Pune',
    ], // unchecked
    ['COEP', 18.5293, 73.8566, 'College of Engineering Pune', 'COEP Technological University'],
    ['Fergusson College', 18.5228, 73.839, 'FC College', 'Fergusson'],
    ['MIT World Peace University', 18.518, 73.815, 'MIT WPU', 'MIT Kothrud', 'MIT College'], // unchecked
    ['Symbiosis Viman Nagar', 18.573, 73.9085],
    ['Symbiosis Lavale', 18.537, 73.732], // unchecked
    ['Bharati Vidyapeeth', 18.4575, 73.853],
    ['IISER Pune', 18.5475, 73.8065, 'IISER'], // unchecked
    ['PICT', 18.4575, 73.8508, 'Pune Institute of Computer Technology'], // unchecked
    ['VIT Pune', 18.4637, 73.8682, 'VIT', 'Vishwakarma Institute of Technology'], // unchecked
    ['Sinhgad College', 18.466, 73.836, 'Sinhgad Institute'],
    ['DY Patil College Akurdi', 18.6455, 73.759],
    ['Armed Forces Medical College', 18.503, 73.89, 'AFMC'], // unchecked
  ],
  hospital: [
    ['Ruby Hall Clinic', 18.5335, 73.8772, 'Ruby Hall'],
    [
      'Deenanath Mangeshkar Hospital',
      18.5022,
      73.8322,
      'Deenanath Hospital',
      'Deenanath Mangeshkar',
    ], // unchecked
    [
      'Sassoon Hospital',
      18.526,
      73.8715,
      'Sassoon',
      'Sassoon General Hospital',
      'BJ Medical College',
    ],
    ['Jehangir Hospital', 18.5303, 73.8765],
    ['KEM Hospital', 18.52, 73.867, 'KEM'],
    ['Aditya Birla Hospital', 18.6255, 73.7748, 'Aditya Birla Memorial Hospital'],
    ['Noble Hospital', 18.505, 73.9272], // unchecked
    ['DY Patil Hospital Pimpri', 18.6235, 73.8215],
  ],
};
