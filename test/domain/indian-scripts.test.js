import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { soundIndex } from '#domain/localities/sound-index.js';
import {
  canonicalLocality,
  findLocality,
  isWholeCity,
  localityKey,
  suggestLocalities,
} from '#domain/localities.js';

// Model-labelled. Each group tries one rule.
const SAME_AS_IN_LATIN = {
  'letters with several sounds': [
    ['chennai', 'வடபழனி', 'Vadapalani'],
    ['chennai', 'குன்றத்தூர்', 'Kundrathur'],
    ['chennai', 'இராமாபுரம்', 'Ramapuram'],
    ['bangalore', 'ಅಮೃತಹಳ್ಳಿ', 'Amruthahalli'],
    ['delhi', 'कड़कड़डूमा', 'Karkardooma'],
    ['delhi', 'बुराडी', 'Burari'],
    ['ghaziabad', 'ज्ञान खंड', 'Gyan Khand'],
  ],
  'endings that English changes': [
    ['pune', 'कोरेगाव पार्क', 'Koregaon Park'],
    ['chennai', 'சைதாப்பேட்டை', 'Saidapet'],
    ['hyderabad', 'రాయదుర్గం', 'Raidurg'],
  ],
  'English names': [
    ['bangalore', 'ವೈಟ್‌ಫೀಲ್ಡ್', 'Whitefield'],
    ['chennai', 'குரோம்பேட்டை', 'Chromepet'],
    ['delhi', 'कनॉट प्लेस', 'Connaught Place'],
  ],
  initials: [
    ['bangalore', 'ಹೆಚ್‌ಬಿಆರ್‌ ಲೇಔಟ್', 'HBR Layout'],
    ['bangalore', 'HSR ಬಡಾವಣೆ', 'HSR Layout'],
    ['hyderabad', 'ఎల్బీ నగర్', 'LB Nagar'],
  ],
  'translated words': [
    ['pune', 'जुनी सांगवी', 'Old Sangvi'],
    ['pune', 'नवी सांगवी', 'New Sangvi'],
    ['pune', 'नवी पेठ', 'Navi Peth'],
    ['bangalore', 'ಹೊಸ ರಸ್ತೆ', 'Hosa Road'],
    ['chennai', 'அண்ணா சாலை', 'Anna Salai'],
    ['chennai', 'கிழக்கு கடற்கரை சாலை', 'ECR'],
    ['mumbai', 'वांद्रे (प.)', 'Bandra West'],
  ],
  'numbered parts': [
    ['bangalore', 'ಜೆಪಿ ನಗರ ೭ನೇ ಹಂತ', 'JP Nagar Phase 7'],
    ['bangalore', 'ಬಿಟಿಎಂ 2ನೇ ಹಂತ', 'BTM Layout Stage 2'],
    ['noida', 'नोएडा सेक्टर ९३ए', 'Sector 93A'],
    ['delhi', 'साकेत जे ब्लॉक', 'Saket Block J'],
  ],
  'case endings': [
    ['pune', 'बाणेरमध्ये', 'Baner'],
    ['mumbai', 'अंधेरी पश्चिममध्ये', 'Andheri West'],
    ['bangalore', 'ಬೆಳ್ಳಂದೂರಿನಲ್ಲಿ', 'Bellandur'],
    ['chennai', 'தாம்பரத்தில்', 'Tambaram'],
    ['hyderabad', 'కొండాపూర్‌లో', 'Kondapur'],
  ],
  addresses: [
    ['pune', 'सॅम्पल टॉवर्स, वाकड, पुणे ४११०५७', 'Wakad'],
    ['pune', 'बालेवाडीजवळ, बाणेर', 'Baner'],
    ['bangalore', 'ಅಗರ ಸಮೀಪ, ಕೋರಮಂಗಲ', 'Koramangala'],
    ['noida', 'सेक्टर 62 नोएडा, उत्तर प्रदेश', 'Sector 62'],
  ],
  'unlisted places': [['pune', 'तुळशी बाग', 'Tulshi Bag']],
};
const SPELLINGS = Object.values(SAME_AS_IN_LATIN).flat();

describe('a place in an Indian script', () => {
  for (const [rule, spellings] of Object.entries(SAME_AS_IN_LATIN)) {
    it(`means the same as in Latin letters: ${rule}`, () => {
      for (const [city, typed, latin] of spellings) {
        assert.equal(localityKey(city, typed), localityKey(city, latin), typed);
      }
    });
  }

  it('reads the same composed or decomposed, and with or without joiners', () => {
    for (const [city, typed] of SPELLINGS) {
      const joined = typed.replace(/[्್్](?=\p{L})/gu, '$&\u200d');
      for (const form of [typed.normalize('NFD'), joined, typed.replaceAll('\u200c', '')]) {
        assert.equal(localityKey(city, form), localityKey(city, typed), typed);
      }
    }
  });

  it('is not taken for a listed place that only sounds close', () => {
    for (const [city, typed] of [
      ['bangalore', 'ಬೊಮ್ಮೇನಹಳ್ಳಿ'], // Not Bommanahalli.
      ['bangalore', 'ಜಯಂತಿನಗರ'], // Not Shanti Nagar.
      ['bangalore', 'ಐ ಬಸಾಪುರ'], // Not Basapura.
      ['bangalore', 'எண்ணூர்'], // Not Hennur.
      ['bangalore', 'ಎನ್‌ಜಿ ರಸ್ತೆ'], // Not MG Road.
      ['chennai', 'கே. நகர்'], // Not KK Nagar.
      ['mumbai', 'नायगाव पश्चिम'], // Not Naigaon East.
      ['mumbai', 'कार'], // A car, not Khar.
      ['ghaziabad', 'संपर्क'], // Contact, not Shyam Park.
      ['noida', 'सेक्टर 1, ग्रेटर नोएडा'],
    ]) {
      assert.equal(findLocality(city, typed), undefined, typed);
    }
  });

  it('tells listed look-alikes apart', () => {
    for (const [city, typed, name] of [
      ['chennai', 'காரம்பாக்கம்', 'Karambakkam'],
      ['chennai', 'காரப்பாக்கம்', 'Karapakkam'],
      ['chennai', 'பெரம்பூர்', 'Perambur'],
      ['delhi', 'शकरपुर', 'Shakarpur'],
      ['delhi', 'शकूरपुर', 'Shakurpur'],
    ]) {
      assert.equal(canonicalLocality(city, typed), name);
    }
  });

  it('may be the whole city', () => {
    assert.ok(isWholeCity('bangalore', 'ಬೆಂಗಳೂರು, ಕರ್ನಾಟಕ'));
    assert.ok(isWholeCity('delhi', 'नई दिल्ली'));
  });

  it('is suggested at every keystroke from the third', () => {
    for (const [city, typed, name] of [
      ['ghaziabad', 'इंदिरापुरम', 'Indirapuram'],
      ['mumbai', 'मालाड पश्चिम', 'Malad West'],
      ['bangalore', 'ಸರ್ಜಾಪುರ ರಸ್ತೆ', 'Sarjapur Road'],
      ['chennai', 'வேளச்சேரி', 'Velachery'],
      ['hyderabad', 'కూకట్‌పల్లి', 'Kukatpally'],
    ]) {
      for (let length = 3; length <= typed.length; length++) {
        const names = suggestLocalities(city, typed.slice(0, length)).map((place) => place.name);
        assert.ok(names.includes(name), typed.slice(0, length));
      }
    }
    assert.equal(suggestLocalities('delhi', 'द्वारका सेक् 12')[0].name, 'Sector 12 Dwarka');
  });

  it('keeps its key when its stored name is read again, whatever the letters', () => {
    const letter = fc.constantFrom(...new Set(SPELLINGS.flatMap(([, typed]) => [...typed])));
    const city = fc.constantFrom('pune', 'bangalore', 'chennai');
    const holds = fc.property(city, fc.string({ unit: letter, maxLength: 20 }), (id, typed) => {
      assert.equal(localityKey(id, canonicalLocality(id, typed)), localityKey(id, typed));
      assert.ok(suggestLocalities(id, typed).length <= 8);
    });
    fc.assert(holds, { seed: 19, numRuns: 300 });
  });
});

it('finds any list of names by sound', () => {
  const { find, startingLike } = soundIndex(['Manyata Tech Park', 'Manipal Hospital']);
  assert.equal(find('ಮಣಿಪಾಲ್ ಆಸ್ಪತ್ರೆ'), 'Manipal Hospital');
  assert.equal(find('ಮಾನ್ಯತಾ'), undefined);
  assert.deepEqual(startingLike('ಮಾನ್ಯತಾ'), ['Manyata Tech Park']);
});
