// What people say in a search and not in an ad. A spelling here loses any sense from the other lists.

const KM = 'km, kms, kilometer, kilometre, किमी, कि मी, किलोमीटर';
const MOVING_FROM = 'moving from, shifting from, relocating from';
const WORKPLACE = `my office, our office, office is, workplace, work, working in, working at, job in,
  job at, commute to, studying at, studying in, mine in, mine is in, wife s in, husband s in`;

/** @type {import('../senses.js').Words} */
export const SEEKING = {
  // These come before a figure.
  bound: {
    atMost: `upto, up to, till, until, within, within a, max, maximum, at most, not more than,
      no more than, not above, not over, not exceeding, not higher than, not beyond, not older than, newer than,
      can stretch to,
      अधिकतम,
      zyada se zyada, jyada se jyada, ज़्यादा से ज़्यादा`,
    below: 'under, undr, below, less than, lower than, cheaper than, before, अंडर',
    atLeast: `at least, min, minimum, starting, starting from, starts from, starting at, since,
      ranges from, ranging from, not less than, no less than, not below, not under, kam se kam,
      कम से कम`,
    above: 'above, over, more than, higher than, bigger than, larger than, greater than, after',
    about: 'around, about, approx, appx, approximately, roughly, lagbhag, kareeb, लगभग, करीब',
  },
  // These follow it.
  boundAfter: {
    atMost: `tak, तक, max, maximum, or less, or below, and below, or under, or lower, ke andar,
      k andar, ke under, andar, के अंदर, अंदर, se zyada nahi, se jyada nahi, se upar nahi,
      से ज़्यादा नहीं, से ऊपर नहीं, पर्यंत, ಒಳಗೆ, வரை, లోపు`,
    below: 'se kam, se niche, se neeche, ke niche, ke neeche, से कम, से नीचे',
    atLeast: `min, minimum, onwards, or more, or above, and above, & above, and up, or higher,
      or bigger, or later, or newer, or after`,
    above: `se upar, se uper, se zyada, se jyada, se bada, ke upar, ke baad, से ऊपर, से ज़्यादा, के बाद,
      ಮೇಲೆ, மேல், పైన`,
  },
  between: 'between, btw, btwn, b/w, midway between, halfway between',
  betweenAfter: 'ke beech, ke bich, के बीच',
  counted: {
    km: `${KM}, km from, kms from, km to, kms to`,
    minutes: 'min, mins, minute, min from, mins from, minutes from, mins to, minutes to, मिनट',
    years: 'year, yr, yrs, saal, साल',
    rk: 'room kitchen',
  },
  abbreviation: 'approx, appx, max, min',

  purpose: {
    rent: `to rent, renting, kiraye, kiraye ka, kiraye ki, किराये, किराए, किराये का, किराए का,
      भाड्याने, ಬಾಡಿಗೆ, ಬಾಡಿಗೆಗೆ, வாடகை, வாடகைக்கு, అద్దె, అద్దెకు`,
    sale: `buy, to buy, buying, purchase, want to buy, looking to buy, investment, kharidna,
      kharidna hai, khareedna, kharidne, kharidni, खरीदना, खरीदना है, खरीदने, खरीदनी, विकत,
      ಮಾರಾಟಕ್ಕೆ, ಖರೀದಿ, விற்பனைக்கு, అమ్మకానికి`,
  },
  charge: {
    price: 'budget, bugdet, budjet, बजट, price range, range',
    deposit: 'security',
    other: `salary, earn, earning, ctc, take home, in hand, kamai, tankha, सैलरी, तनख्वाह, कमाई,
      currently paying, presently paying, now paying, paying now, already paying`,
  },
  inTotal: `total, in total, all in, all inclusive, all included, including everything, overall,
    everything included, sab milake, sab mila ke, sab milakar, कुल, सब मिलाकर`,

  near: `around, near by, nearer to, closer to, close by, next door to, not far from, not too far from,
    in and around, near about, नियर`,
  nearAfter: `paas, pass, k paas, k pass, ke aas paas, ke aaspas, aas paas, ke nazdeek, ke najdik,
    ke nazdik, ke kareeb, ke karib, ke near, पास, के आसपास, के करीब, nearby`,
  walk: 'walking distance, walkable distance, walkable, walk to, paidal, पैदल',
  workplace: WORKPLACE,
  // A place after one of these is being left.
  leaving: `${MOVING_FROM}, moving out of, currently in, currently at, presently in,
    currently living in, currently staying in, currently staying at`,
  from: MOVING_FROM,
  station: `metro, metro station, metro stn, station, stn, railway station, train station,
    local station, local train, मेट्रो, मेट्रो स्टेशन, स्टेशन, रेलवे स्टेशन`,
  // With one of these at either end, some unknown words are a society's name.
  builder: `prestige, sobha, brigade, purva, puravankara, godrej, lodha, mantri, salarpuria, adarsh,
    provident, dlf, m3m, emaar, unitech, vatika, tata, mahindra, ats, supertech, amrapali, gaur, mahagun,
    jaypee, ajnara, omaxe, bptp, my home, aparna, rajapushpa, casagrand, hiranandani, raheja,
    oberoi, runwal, rustomjee, kalpataru, kolte patil, kumar, rohan, nyati, vtp, paranjape`,

  type: {
    house: 'duplex, individual house, independent home',
    shared_flat: `sharing apartment, shared apartment, flat on sharing, sharing basis, shared room,
      preoccupied flat`,
    commercial: 'commercial, commercial space, commercial property',
  },
  bedrooms: { 1: 'single bedroom, single bhk', 2: 'double bedroom', 3: 'triple bedroom' },
  sharing: { 1: 'no sharing, without sharing, non sharing' },
  furnishing: {
    unfurnished: 'no furniture, without furniture, no furnishing, bina furniture, बिना फर्नीचर',
    semi: 'semi, सेमी',
    full: 'with furniture, fully furn, फुली फर्निश्ड',
  },
  amenity: {
    parking: 'car parking, bike parking, covered parking',
    power_backup: 'backup',
    security: 'security',
    wifi: 'internet',
    pet_friendly: 'pet, dog, cat, dog friendly, cat friendly',
  },
  household: { bachelors: 'single man, single woman, spinster' },
  meal: { all: 'food, meal, mess, khana, khaana, khane, खाना, खाने, भोजन' },
  possession: {
    ready: 'ready, ready to move in, ready to occupy',
    under_construction: 'new launch',
  },
  floorNumber: { 0: 'ground, grnd floor, g floor, ग्राउंड' },
  someFloor: 'top floor, high floor, higher floor, middle floor, low floor, lower floor',
  view: 'view',
  upperFloor: 'upper floor',
  builtIn: 'built, constructed',
  today: 'immediate, immediately, asap, available now, right away, turant, तुरंत',
  nextMonth: 'next month, agle mahine, अगले महीने',
  month: {
    1: 'jan, january, जनवरी',
    2: 'feb, february, फरवरी',
    3: 'mar, march, मार्च',
    4: 'apr, april, अप्रैल',
    5: 'may, मई',
    6: 'jun, june, जून',
    7: 'jul, july, जुलाई',
    8: 'aug, august, अगस्त',
    9: 'sep, sept, september, सितंबर',
    10: 'oct, october, अक्टूबर',
    11: 'nov, november, नवंबर',
    12: 'dec, december, दिसंबर',
  },

  no: `dont want, don t want, do not want, dont, don t, do not, avoid, avoiding, other than, never,
    nor, neither, anything but, anywhere but, far from, away from, exclude, skip, hate, w/o,
    not interested, shouldnt, shouldn t, cant, can t, cannot, बगैर`,
  absent: `nahi chahiye, nahi chaiye, nhi chahiye, nahi hona chahiye, na ho, mat, not ok, not okay,
    not wanted, not acceptable, nako, beda, vendam, vaddu, नको, chhod ke,
    chhodkar, chod ke, chod kar, ke alawa, ke bina, se door, se dur, नहीं चाहिए, न हो, छोड़कर,
    के अलावा, के बिना, से दूर, सोडून, ಬೇಡ, ಬಿಟ್ಟು, ಹೊರತುಪಡಿಸಿ, வேண்டாம், வேணாம், தவிர, వద్దు, కాకుండా,
    తప్ప`,
  // What follows one of `needless`, or comes before one of `needlessAfter`, is neither wanted nor not.
  needless: `dont need, don t need, do not need, no need, no need of, no need for, dont mind,
    don t mind, with or without, ok with, okay with, even`,
  needlessAfter: `not needed, not required, not necessary, not important, not a must, optional, or not,
    doesnt matter, doesn t matter, does not matter, no problem, also ok, also fine, is ok, is okay,
    is fine, bhi chalega, zaroori nahi, jaruri nahi, ki zarurat nahi, भी चलेगा, ज़रूरी नहीं`,

  // Each holds a word from elsewhere that means something else here.
  misleading: `near me, bus station, police station, fire station, charging station, petrol station,
    gas station, work from home, office room, food court, metro water, landlord, landlady, cricket ground,
    football ground, sports ground, open ground`,
  // Each sounds like a listed place: इसके like IISc, and பாதை like Padi.
  everyday: 'इसके, गाड़ी, दवाई, இடம், பாதை',
  // Every listing is the owner's own, so "no brokerage" asks for nothing.
  filler: `home, ghar, घर, property, properties, place, accommodation, stay, live, space, option, something,
    any, anywhere, yes, either, both, each, but, please, pls, plz, show, show me, find, find me, search, looking,
    preferably, preferred, prefer, ideally, should, should be, must, must be, have, there, which,
    if possible, friendly, facility, move in, moving, shifting, located, side, away, radius, distance,
    suitable for, wife, husband, partner, mine, his, her, s, mujhe, hume, humein, koi, wala, wali, wale,
    pe, par, liye, k liye, ke saath, ke sath, hona, ho, मुझे, हमें, कोई, वाला, वाली, वाले, पर, के साथ,
    no broker, no brokerage, without broker, without brokerage, zero brokerage, brokerage free,
    bina broker, owner, direct owner, बिना ब्रोकर, पाहिजे, ಮನೆ, ಬೇಕು, வீடு, வேண்டும், ఇల్లు, కావాలి`,
};
