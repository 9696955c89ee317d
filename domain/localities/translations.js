// Words in Hindi, Marathi, Kannada, Tamil and Telugu that matching by sound cannot deal with.

/** @param {Record<string, string>} spellingsByWord */
const table = (spellingsByWord) =>
  new Map(
    Object.entries(spellingsByWord).flatMap(([english, spellings]) =>
      spellings.split(/\s+/).map((spelling) => [spelling.normalize('NFKD'), english]),
    ),
  );

const SIDES_AND_PARTS = {
  east: 'पूर्व पूर्वी ईस्ट इस्ट ಪೂರ್ವ ಈಸ್ಟ್ கிழக்கு ஈஸ்ட் తూర్పు ఈస్ట్',
  west: 'पश्चिमी वेस्ट ಪಶ್ಚಿಮ ವೆಸ್ಟ್ மேற்கு வெஸ்ட் పశ్చిమ పడమర వెస్ట్',
  north: 'उत्तरी नॉर्थ ನಾರ್ತ್ வடக்கு నార్త్',
  south: 'दक्षिणी साउथ साऊथ ಸೌತ್ தெற்கு సౌత్',
  sector: 'सेक्टर सैक्टर ಸೆಕ್ಟರ್ செக்டர் செக்டார் సెక్టార్ సెక్టర్',
  phase: 'फेज फ़ेज़ फेज़ फ़ेज फेस फ़ेस फेझ चरण टप्पा ಫೇಸ್ ಫೇಜ್ ஃபேஸ் ఫేజ్ ఫేస్',
  stage: 'स्टेज ಹಂತ ಸ್ಟೇಜ್ ஸ்டேஜ் స్టేజ్',
  block: 'ब्लॉक ब्लाक ಬ್ಲಾಕ್ பிளாக் ப்ளாக் బ్లాక్',
  pocket: 'पॉकेट पाकेट',
  part: 'पार्ट भाग',
  first: 'पहला पहिला फर्स्ट ಮೊದಲ ಮೊದಲನೇ ಒಂದನೇ முதல் మొదటి',
  second: 'दूसरा दुसरा ಎರಡನೇ இரண்டாவது రెండవ రెండో',
  third: 'तीसरा तिसरा ಮೂರನೇ மூன்றாவது మూడవ మూడో',
  fourth: 'चौथा ನಾಲ್ಕನೇ',
  fifth: 'ಐದನೇ',
  sixth: 'ಆರನೇ',
  seventh: 'ಏಳನೇ',
  eighth: 'ಎಂಟನೇ',
  ninth: 'ಒಂಬತ್ತನೇ',
};

const KINDS_OF_PLACE = {
  road: 'रोड रस्ता ರಸ್ತೆ ರೋಡ್ சாலை ரோடு ரோட் రోడ్డు రోడ్',
  layout: 'लेआउट ಲೇಔಟ್ ಬಡಾವಣೆ',
  extension: 'एक्सटेंशन एक्स्टेंशन विस्तार ವಿಸ್ತರಣೆ விரிவாக்கம் விரிவு',
  colony: 'कॉलोनी कालोनी कॉलनी ಕಾಲೋನಿ ಕಾಲೊನಿ காலனி కాలనీ',
  garden: 'गार्डन ಗಾರ್ಡನ್ கார்டன் గార్డెన్',
  complex: 'संकुल',
  cantonment: 'छावनी कैंट',
  station: 'स्टेशन स्थानक ನಿಲ್ದಾಣ ಸ್ಟೇಷನ್ நிலையம் ஸ்டேஷன் స్టేషన్',
  metro: 'मेट्रो ಮೆಟ್ರೋ ಮೆಟ್ರೊ மெட்ரோ మెట్రో',
  railway: 'रेलवे रेल्वे ರೈಲ್ವೆ ರೈಲು ரயில் ரயில்வே రైల్వే',
  aiims: 'एम्स',
  airport: 'एयरपोर्ट विमानतळ ಏರ್ಪೋರ್ಟ್ ఎయిర్పోర్ట్ విమానాశ్రయం',
  hospital: 'अस्पताल हॉस्पिटल रुग्णालय ಆಸ್ಪತ್ರೆ மருத்துவமனை ఆసుపత్రి ఆస్పత్రి హాస్పిటల్',
  college: 'कॉलेज कालेज महाविद्यालय ಕಾಲೇಜು ಕಾಲೇಜ್ கல்லூரி కళాశాల కాలేజీ',
  university: `विश्वविद्यालय यूनिवर्सिटी ವಿಶ್ವವಿದ್ಯಾಲಯ பல்கலைக்கழகம் విశ్వవిద్యాలయం
    యూనివర్సిటీ`,
};

// An address's ending is found word by word, so these are needed whole.
const CITIES_AND_STATES = {
  bangalore: 'ಬೆಂಗಳೂರು बेंगलुरु बेंगलुरू बंगलौर बैंगलोर बंगळुरू பெங்களூர் பெங்களூரு బెంగళూరు',
  chennai: 'சென்னை चेन्नई ಚೆನ್ನೈ చెన్నై',
  delhi: 'दिल्ली',
  faridabad: 'फरीदाबाद फ़रीदाबाद',
  ghaziabad: 'गाजियाबाद ग़ाज़ियाबाद गाज़ियाबाद',
  gurgaon: 'गुड़गांव गुड़गाँव गुडगांव गुरुग्राम',
  hyderabad: 'హైదరాబాద్ హైదరాబాదు हैदराबाद',
  mumbai: 'मुंबई मुम्बई',
  noida: 'नोएडा नोयडा नॉएडा',
  pune: 'पुणे',
  secunderabad: 'సికింద్రాబాద్ సికింద్రాబాదు',
  thane: 'ठाणे',
  haryana: 'हरियाणा',
  karnataka: 'ಕರ್ನಾಟಕ',
  maharashtra: 'महाराष्ट्र',
  tamilnadu: 'தமிழ்நாடு',
  telangana: 'తెలంగాణ',
  uttar: 'उत्तर',
  pradesh: 'प्रदेश',
  india: 'भारत ಭಾರತ இந்தியா',
  chirag: 'चिराग चिराग़',
  greater: 'ग्रेटर',
  navi: 'नवी',
  new: 'न्यू नई नयी नया नवीन ನ್ಯೂ புதிய நியூ న్యూ',
  old: 'ओल्ड पुराना पुरानी जुना जुनी जुने ಓಲ್ಡ್ ಹಳೆಯ பழைய ఓల్డ్',
};

/** Always read as the English word. */
export const TRANSLATIONS = table({ ...SIDES_AND_PARTS, ...KINDS_OF_PLACE, ...CITIES_AND_STATES });

/**
 * What a word may also stand for, when the name is not found as it is: नवी सांगवी is New Sangvi,
 * though नवी पेठ is Navi Peth.
 */
export const OTHER_MEANINGS = table({
  new: 'navi ಹೊಸ కొత్త புது',
  old: 'ಹಳೆ ಹಳೇ పాత',
  west: 'पश्चिम',
  south: 'दक्षिण ದಕ್ಷಿಣ',
  road: 'मार्ग',
  extension: 'layout',
  colony: 'वसाहत குடியிருப்பு',
  coast: 'கடற்கரை',
  village: 'गांव गाँव गाव',
});

/** The letters that label blocks and sectors. */
export const LETTERS = table({
  a: 'ए ಎ ஏ ఎ ఏ',
  b: 'बी ಬಿ பி బి బీ',
  c: 'सी ಸಿ சி సి సీ',
  d: 'डी ಡಿ டி డి డీ',
  e: 'ई',
  f: 'एफ',
  g: 'जी',
  h: 'एच',
  j: 'जे',
  l: 'एल',
  m: 'एम',
  n: 'एन',
  t: 'ಟಿ',
});

const anyOf = (words) => words.normalize('NFKD').trim().split(/\s+/).join('|');

/** What follows a digit in "7th": ೭ನೇ, 7வது, 7वां. */
export const ORDINAL_ENDINGS = anyOf('ನೇ ನೆ வது ஆவது ஆம் ம் వ वां वाँ वा वीं');

/** Words for "near", which follow the place in these languages. */
export const NEAR_AFTER = anyOf(`के.पास के.सामने के.पीछे के.निकट जवळ समोर शेजारी ಹತ್ತಿರ ಬಳಿ ಎದುರು ಸಮೀಪ
  அருகில் அருகே எதிரில் దగ్గర సమీపంలో ఎదురుగా పక్కన`).normalize('NFC');

/** "In", "to" and "near" are joined to a name. Each ending comes with what it has replaced. */
export const CASE_ENDINGS = Object.entries({
  '': `मध्ये मधे मधील च्या जवळ ात ला ದಲ್ಲಿ ಯಲ್ಲಿ ನಲ್ಲಿ ದ ಯ ಕ್ಕೆ ಗೆ யில் வில் யில க்கு లో లోని కి కు`,
  'ು': 'ಿನಲ್ಲಿ ಿನ ಿಗೆ',
  ம்: 'த்தில் த்தில த்துல த்திற்கு த்துக்கு',
  '்': 'ில் ுல ுக்கு ிற்கு',
  டு: 'ட்டில் ட்டுல',
  று: 'ற்றில்',
}).map(([replaced, endings]) => [new RegExp(`(?<=...)(?:${anyOf(endings)})$`), replaced]);
