const names = (list) => list.split(/,\s+/);

const sectors = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, step) => `Sector ${first + step}`);

/** A village in Maharashtra often has a greater and a lesser half. */
const halves = (village) => [`${village} Budruk`, `${village} Khurd`];

/**
 * The places that a search for a wider one also finds. East, West and numbered parts need no entry,
 * and a name here need not be listed. No rule could tell these from their names: Old Sangvi is in
 * Sangvi, while New Ashok Nagar is across Delhi from Ashok Nagar.
 * @type {Record<string, Record<string, string[]>>}
 */
export const PLACES_WITHIN = {
  bangalore: {
    Bommasandra: ['Bommasandra Industrial Area'],
    'Electronic City': ['Neeladri Nagar'],
    Hebbal: ['Hebbal Kempapura'],
    Horamavu: ['Horamavu Agara'],
    Kengeri: ['Kengeri Satellite Town'],
    Kudlu: ['Kudlu Gate'],
    Thippasandra: ['New Thippasandra', 'Old Thippasandra'],
    Whitefield: names(`EPIP Zone, Immadihalli, ITPL, Nagondanahalli, Nallurhalli,
      Pattandur Agrahara, Ramagondanahalli`),
    Yelahanka: ['Yelahanka New Town', 'Yelahanka Old Town', 'Yelahanka Satellite Town'],
  },
  chennai: {
    Ambattur: ['Ambattur Industrial Estate'],
    'Anna Nagar West': ['Anna Nagar West Extension'],
    Pallavaram: ['Zamin Pallavaram'],
    Perungalathur: ['New Perungalathur', 'Old Perungalathur'],
    Tambaram: ['Tambaram Sanatorium'],
    Washermanpet: ['New Washermanpet', 'Old Washermanpet'],
  },
  delhi: {
    Chhattarpur: ['Chhattarpur Enclave', 'Chhattarpur Extension'],
    'Friends Colony': ['New Friends Colony'],
    'Greater Kailash': ['Greater Kailash Enclave'],
    'Green Park': ['Green Park Extension'],
    'Hauz Khas': ['Hauz Khas Enclave', 'Hauz Khas Village'],
    'Jamia Nagar': ['Abul Fazal Enclave', 'Batla House', 'Shaheen Bagh', 'Zakir Nagar'],
    Jangpura: ['Jangpura Extension'],
    Naraina: ['Naraina Vihar'],
    Okhla: ['Jamia Nagar'],
    'Patel Nagar': ['South Patel Nagar'],
    'Rajinder Nagar': ['New Rajinder Nagar', 'Old Rajinder Nagar'],
    'Tagore Garden': ['Tagore Garden Extension'],
    Tughlakabad: ['Tughlakabad Extension'],
  },
  faridabad: {
    Neharpar: sectors(75, 89),
  },
  ghaziabad: {
    Indirapuram: names(`Abhay Khand, Ahinsa Khand, Gyan Khand, Niti Khand, Nyay Khand,
      Shakti Khand, Shipra Suncity, Vaibhav Khand`),
    Ramprastha: ['Ramprastha Greens'],
    'Shalimar Garden': ['Shalimar Garden Extension'],
  },
  greater_noida: {
    'Noida Extension': names(`Bisrakh, Gaur City, Sector 1, Sector 2, Sector 3, Sector 4,
      Sector 10, Sector 12, Sector 16, Sector 16B, Sector 16C, Shahberi, Techzone 4`),
  },
  gurgaon: {
    Manesar: ['IMT Manesar'],
    'New Gurgaon': [...sectors(76, 95), 'Sector 82A', 'Sector 88A', 'Sector 89A', 'Sector 95A'],
    'Palam Vihar': ['New Palam Vihar', 'Palam Vihar Extension'],
  },
  hyderabad: {
    Alwal: ['Old Alwal'],
    Bowenpally: ['New Bowenpally', 'Old Bowenpally'],
    Kukatpally: ['Allwyn Colony', 'KPHB Colony'],
    Malakpet: ['New Malakpet', 'Old Malakpet'],
    Nallakunta: ['New Nallakunta', 'Old Nallakunta'],
    Secunderabad: names(`Bolarum, Bowenpally, East Marredpally, Karkhana, Mahindra Hills,
      Marredpally, Mettuguda, Padmarao Nagar, Sainikpuri, Tarnaka, Trimulgherry, West Marredpally`),
  },
  mumbai: {
    'Andheri East': ['Chakala', 'JB Nagar', 'Marol', 'Saki Naka'],
    'Andheri West': ['Amboli', 'Four Bungalows', 'Lokhandwala Complex', 'Versova', 'Yari Road'],
    'Bandra East': ['Bandra Kurla Complex'],
    'Bandra West': ['Pali Hill'],
    'Borivali East': ['Dattapada', 'Magathane'],
    'Borivali West': ['Gorai', 'IC Colony'],
    'Dadar West': ['Shivaji Park'],
    'Ghatkopar East': ['Pant Nagar'],
    'Goregaon West': ['Bangur Nagar'],
    'Kandivali East': ['Thakur Complex', 'Thakur Village'],
    'Kandivali West': ['Charkop'],
    'Malad West': ['Evershine Nagar'],
    'Mira-Bhayandar': ['Bhayandar', 'Bhayandar East', 'Bhayandar West', 'Mira Road'],
    'Navi Mumbai': names(`Airoli, CBD Belapur, Dronagiri, Ghansoli, Kalamboli, Kamothe, Karanjade,
      Kharghar, Kopar Khairane, Nerul, Panvel, Rabale, Sanpada, Seawoods, Taloja, Turbhe, Ulwe,
      Vashi`),
    Panvel: ['New Panvel', 'New Panvel East', 'New Panvel West', 'Old Panvel'],
    Powai: ['Hiranandani Gardens'],
    'Santacruz East': ['Kalina', 'Vakola'],
    'Thane West': names(`Balkum, Ghodbunder Road, Hiranandani Estate, Kasarvadavali, Kolshet Road,
      Majiwada, Manpada, Naupada, Panch Pakhadi, Pokhran Road, Vartak Nagar, Wagle Estate`),
  },
  pune: {
    Ambegaon: [...halves('Ambegaon'), 'Ambegaon Pathar'],
    Bavdhan: halves('Bavdhan'),
    Hingne: halves('Hingne'),
    'Kalyani Nagar': ['New Kalyani Nagar'],
    Kondhwa: halves('Kondhwa'),
    'NIBM Road': ['NIBM Annexe'],
    Nigdi: ['Pradhikaran'],
    'Pimpri-Chinchwad': names(`Akurdi, Bhosari, Bopkhel, Charholi Budruk, Chikhali, Chinchwad,
      Dange Chowk, Dapodi, Dighi, Dudulgaon, Kalewadi, Kasarwadi, Kiwale, Mamurdi, Moshi, Nigdi,
      Pimple Gurav, Pimple Nilakh, Pimple Saudagar, Pimpri, Punawale, Rahatani, Ravet, Sangvi,
      Talawade, Tathawade, Thergaon, Vishal Nagar, Wakad, Walhekarwadi`),
    Sangvi: ['New Sangvi', 'Old Sangvi'],
    Vadgaon: halves('Vadgaon'),
  },
};
