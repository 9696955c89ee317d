const CHARGE = '(?:fees?|charges?)';
const SHARE = String.raw`(?:\d[\d.]{0,3} ?(?:%|percent)|half|\b(?:\d\d?|one|two|a|fifteen)[ -]?(?:days?|months?)['’s]{0,2} (?:\w{1,8} ){0,2}rent)`;

const TALK = Object.values({
  trade: String.raw`broker(?:ages?|s)?|brok[ae]?rage|brokarage|broking|comm?iss?ions?|dalali?|middle ?m[ae]n|mediators?`,
  firm: String.raw`realtors?|(?:property|estate|rental) (?:dealers?|consultan(?:ts?|cy)|agen(?:ts?|cy|cies)|advisors?)|real ?estate (?:firm|company|marketing|services)`,
  fee: `(?:agent|agency|consultancy|consultation|consulting|professional|finder['’]?s?|visit|visiting) ${CHARGE}`,
  // A society's service charge is a monthly sum. An agent's "applies", or is a share of the rent.
  serviceCharge: String.raw`(?<=\b(?:our|my) )service ${CHARGE}|(?<!(?:society|building|maintenance|monthly) )service ${CHARGE}(?=[^.,]{0,25}?(?:${SHARE}|appl[iy]|as per))|service ${CHARGE}(?<=${SHARE}[^.,]{0,30})`,
}).join('|');

const TERM = String.raw`\b(?:${TALK})\b|दलाली?|ब्रोकर(?:ेज)?|कमीशन|प्रॉपर्टी डीलर`;
const ALSO = String.raw` ?(?:or|and|/|&)? ?`;
const TERMS = new RegExp(`(?:${TERM})(?:${ALSO}(?:${TERM})){0,4}`, 'g');

const DENIED_BEFORE =
  /(?:(?:(?<![a-z])(?:no|not|non|never|zero|nil|without|save|avoid|skip|excuse|bina|free (?:of|from))|(?<![\d.,])0|n['’]t|\bdont)(?:[ /]+(?:a|an|any|on|for|the|your|of|to|or|need|have|want|pay|paying|charge|charging|take|calls?|from|through|via|entertain|extra|hidden|real|agents?|dealers?))*|बिना(?: किसी)?|नो)[ %:/-]*$/;
const DENIED_AFTER = new RegExp(
  String.raw`^(?:${ALSO}(?:agen(?:ts?|cy|cies)|dealers?|${CHARGE}))*(?:[ :=-]*(?:(?:is|are) )?(?:free|nil|none|zero|no(?! ?\w)|0(?![\d.])|not\b(?! negotiable| included)|nahi|नहीं)|[ ,.:-]*(?:(?:please|pls|plz|pl|kindly|strictly|should|ko) )?(?:e[xs]cuse|avoid|(?:stay|keep) away|need not|(?:do not|don['’]?t|not) (?:call|contact|disturb|allowed|entertained)|दूर|(?:कृपया )?(?:संपर्क|कॉल|फोन) (?:न|ना|मत) ))`,
);
const CONTEXT_LENGTH = 48;

function isDenied(text, { 0: words, index: start }) {
  const end = start + words.length;
  return (
    DENIED_BEFORE.test(text.slice(Math.max(0, start - CONTEXT_LENGTH), start)) ||
    DENIED_AFTER.test(text.slice(end, end + CONTEXT_LENGTH))
  );
}

/**
 * The words in which an agent speaks of their trade or fee. Honest owners write "no brokerage" and
 * "brokers excuse" all the time, and those do not count.
 * @param {string} text In lower case, with single spaces.
 */
export const brokerTalkIn = (text) =>
  [...text.matchAll(TERMS)].filter((match) => !isDenied(text, match)).map(([words]) => words);
