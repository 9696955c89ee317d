// The words around a place's name. The names themselves are in domain/localities.
import { CITIES } from '../../localities/cities.js';
import { NEAR_AFTER, TRANSLATIONS } from '../../localities/translations.js';

const inIndianScripts = (english) =>
  [...TRANSLATIONS.keys()].filter((word) => TRANSLATIONS.get(word) === english);

/** "greater noida", "ग्रेटर नोएडा" and the rest. */
function spellingsOf(name) {
  const [first, second = ['']] = name.split(' ').map(inIndianScripts);
  return [name, ...first.flatMap((start) => second.map((end) => `${start} ${end}`))];
}

/** @type {import('../senses.js').Words} */
export const PLACES = {
  city: Object.fromEntries(
    [...CITIES].map(([cityId, { names }]) => [cityId, names.flatMap(spellingsOf).join(',')]),
  ),
  in: 'in, at, @, location, locality, address, loc, in the heart of, पता',
  // Hindi puts these after the place.
  inAfter: 'me, mein, mai, main, में, मे',
  near: `near, near to, nr, nearby, opp, opposite, behind, beside, next to, close to, adjacent to,
    adjoining, walking distance, walkable, away from, distance from, drive from, km from, kms from,
    minutes from, mins from, min from, km to, minutes to, mins to, connected to, connectivity,
    access to, proximity, overlooks, overlooking, landmark, suitable for`,
  nearAfter: `nearby, view, ke paas, ke pass, ke samne, ke peeche, के नज़दीक,
    ${NEAR_AFTER.replaceAll('.', ' ').replaceAll('|', ',')}`,
  // The number after one of these is part of a name.
  numbered: `sector, sec, sect, phase, ph, stage, block, pocket, tower, wing, gali, lane, nh, flat no,
    house no, plot no, shop no, gate no, road no, room no, सेक्टर, सैक्टर, फेज़, ब्लॉक`,
  societyLabel:
    'society, society name, project, project name, building name, apartment name, सोसाइटी',
  societyEnding: `apartment, apt, apts, society, chs, cghs, tower, heights, residency, residence,
    greens, garden, enclave, homes, county, meadows, woods, springs, palms, paradise, estate, court,
    park, plaza, complex, अपार्टमेंट, सोसाइटी, सोसायटी, टावर, हाइट्स, रेजीडेंसी, ग्रीन्स`,
  streetEnding: 'road, rd, street, marg, nagar, colony, layout, vihar, chowk, highway, expressway',
  // No society is named by these alone: "in posh gated society".
  praise: `gated, posh, prime, good, nice, best, big, small, new, old, brand new, premium, luxury,
    luxurious, beautiful, spacious, peaceful, reputed, secure, safe, well, maintained, residential,
    high rise, low rise, standalone, modern, popular, excellent, decent, multistorey, housing, same`,
};
