// Finds where an owner asks for, or bars, people of a religion, a caste or a diet. The same words
// name temples, colleges and a PG's menu, so a word counts only where it is said of people.
const anyOf = (words) => `(?:${words.trim().split(/\s+/).join('|').replaceAll('_', '[ -]{0,2}')})`;

const COMMUNITY = anyOf(`
  (?:non_)?(?:hind(?:u|oo)|mus[ai]?l[ia]m(?:aa?n)?|moslem|moh[ae]m+[ae]d[ae]n|christian|catholic|sikh|jain|parsi|buddhist)
  brah?m[ia]n bhramin iyer iyengar rajput jaa?t bani[ay]a? mar[wv]a[rd]i maratha lingayat kayasth dalit
  reddy kamma gowda nair yadav gujjar vaishnav
  sc/?_st obc general_(?:caste|category) (?:upper|high|lower|low|forward|same|our)_(?:caste?|religion)
  हिंदू हिन्दू हिंदु मुस्लिम मुसलमान ईसाई सिख जैन ब्राह्मण राजपूत दलित सवर्ण`);
const EATER = anyOf(
  '(?:pure_|strict_|non_)?(?:veg[ei]?t[ae]?rian|vegan|veggie|shakahari) शाकाहारी मांसाहारी',
);
const DIET = anyOf('(?:pure_|strict_)?veg non_veg');
const MEAT = anyOf('non_veg(?:etarian)? nv meat beef pork eggs? मांस नॉन_वेज मांसाहार');
const VICE = anyOf('smoking drinking alcohol liquor part(?:y|ies) pets?');
const GROUP = `(?:${COMMUNITY}|${EATER}|${DIET})`;

const PEOPLE = anyOf(`
  famil(?:y|ies) tenants? people persons? bachelors? couples? girls? boys? ladies women men students?
  buyers? (?:room|flat)_mates? (?:fe)?males? community(?!\\s(?:hall|cent)) eaters? khane_wale parivaa?r log(?:on?)? परिवार(?:ों)? लोग(?:ों)? किरायेदार`);
const ASKING = anyOf(`
  only strictly exclusively pref+er(?:r?ed|ably|ence|able)? no not_for except for must_be should_be
  sirf keval केवल सिर्फ़?`);
const BETWEEN = anyOf('for to an? will_be given is small decent good pure strict');
const BARRED = anyOf(`
  not_(?:be_)?(?:allowed|permitted|entertained|preferred|accepted) prohibited banned need_not
  (?:please_|pls_)?excuse (?:do_not|don['’]?t)_(?:call|contact) (?:allowed_|ko_)?nahi mana मना वर्जित नहीं`);
const RULING = `(?:only(?! \\d)|pref+err?(?:ed|able)|hi|ke liye|ही|के लिए|${BARRED})`;

const ENDS = String.raw`(?= ?(?:$|[^\p{L}\p{M}\d '’-]|- )| (?:and|or|no|only|allowed|please|pls|preferred)\b)`;
const WHOM = `${GROUP}(?:s? ${PEOPLE}|s|ों|${ENDS})`;
const IS = '[ :-]{1,3}(?:(?:is|are|will be|strictly) ){0,2}';

const CONDITIONS = new RegExp(
  String.raw`(?<![\p{L}\p{M}])(?:${[
    `${ASKING}[ :-]{1,3}(?:${BETWEEN} ){0,3}${WHOM}`,
    `${GROUP}(?:s|ों)?(?: ${PEOPLE})?${IS}${RULING}`,
    `${GROUP} (?:working )?${PEOPLE}`,
    `(?:religion|caste|community)${IS}${COMMUNITY}`,
    `${MEAT}(?: allowed)? ?[:-] ?no${ENDS}`,
    `no ${VICE}(?:,? ?${VICE}){0,3}(?: or | and | ?/ ?)${MEAT}`,
    `(?:no|cannot|can['’]t|not) (?:cook(?:ing)?|eat(?:ing)?|bring(?:ing)?) (?:of )?${MEAT}`,
    `no ${MEAT}(?: (?:food|cooking)(?: allowed)?|${ENDS}|(?= in(?:side)? ))`,
    `${MEAT}(?: (?:or|and) \\w{3,8})?(?: (?:food|cooking|khana))?${IS}${BARRED}`,
    `only (?:${DIET}|${EATER}) (?:food|cooking)${IS}(?:allowed|permitted)`,
    `(?:${DIET}|${EATER}) (?:society|building|household)`,
  ].join('|')})(?![\p{L}\p{M}])`,
  'gu',
);

// The household that is there already, a surname, a welcome to all sides, and a rule that there is none.
const HARMLESS_BEFORE = new RegExp(
  String.raw`(?:(?:we are|we['’]re|owners? (?:is|are)|(?:run|owned|managed|cooked) by)(?: \w+){0,2}|\b(?:mrs?|ms|dr|shri|ask for)\.?|both|veg(?:etarians?)? ?(?:and|or|&|/)|no (?:restrictions?|objections?|bar|problem|issues?)(?: \w+)?) ?$`,
);
const HARMLESS_AFTER = new RegExp(
  String.raw`^ ?(?:(?:and|or|&|/) ?non[ -]?veg|(?:(?:is|are) )?(?:also|too|fine|ok(?:ay)?|restrictions?)\b)`,
);
const MENU =
  /\b(?:meals?|food|mess|menu|served?|provided?|breakfast|lunch|dinner|tiffin|khana)\b|खाना|भोजन/;
const OF_CONDUCT = new RegExp(
  `${COMMUNITY} |${PEOPLE}|^preference|ans\\b|allowed|permitted|cook|eat(?:ing)? |${BARRED}`,
);
const CONTEXT_LENGTH = 40;

function isHarmless(sentence, { 0: words, index: start }) {
  const end = start + words.length;
  const before = sentence.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = sentence.slice(end, end + CONTEXT_LENGTH);
  const isMenu =
    MENU.test(before + words + after) && !OF_CONDUCT.test(words) && /veg|शाक/.test(words);
  return isMenu || HARMLESS_BEFORE.test(before) || HARMLESS_AFTER.test(after);
}

/**
 * The words that set a condition of religion, caste or diet.
 * @param {string} line In lower case, with single spaces.
 */
export const conditionsIn = (line) =>
  line
    .split(/(?<!\b(?:mrs?|ms|dr))\.|[!?।]/)
    .flatMap((sentence) =>
      [...sentence.matchAll(CONDITIONS)]
        .filter((match) => !isHarmless(sentence, match))
        .map(([words]) => words),
    );
