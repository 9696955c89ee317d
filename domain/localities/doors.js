// The usual ways of writing what leads to one door.

const pattern = (source) => new RegExp(source, 'giu');

const DOOR = String.raw`(?:[a-z]{1,2}[ -]?)?\d{1,5}[a-z]?(?:[/-](?:\d{1,5}[a-z]?|[a-z])){0,4}\b`;
const PREMISES = String.raw`flat|house|door|plot|site|shop|office|unit|villa|apartment|apt|room|survey|[hd]`;
const MEASURED = String.raw`sq|sft|bhk|rk|ft|feet|gaj|y(?:ar)?d|per\b|/-|rs\b|m\b|met|carpet|built|super`;
const COUNTED = String.raw`bed|bath|balcon|toilet|wheeler`;
const NOT_A_FIGURE = String.raw`(?![,.]?\d|[\s-]?(?:${MEASURED}|${COUNTED}))`;
const WING = String.raw`(?!a |in |is |of |at |to |rs)[a-z]{1,2}[ -]?`;

/** Doors' numbers, and the links and coordinates that lead to one. */
export const WHEREABOUTS = [
  String.raw`\b(?:${PREMISES})\.? ?(?:no\b\.?|number|#)[ :-]{0,3}${DOOR}(?![\s-]?wheeler)`,
  String.raw`\bflat (?:a (?=\d+0[1-9]\b)|${WING})?\d{3,4}\b${NOT_A_FIGURE}`,
  String.raw`(?<![\p{L}\p{N}'’./-])[a-z][/-]?\d{3,4}\b${NOT_A_FIGURE}`,
  String.raw`(?<![&\w])# ?${DOOR}`,
  String.raw`(?:फ्लैट|फ्लॅट|मकान|प्लॉट) (?:नंबर|नं\.?) ?\p{N}{1,5}`,
  // Any link may be to a map or to a page of the owner's, and an email address often holds a name.
  String.raw`(?:https?://|\bwww\.|\bmaps\.(?:app|google)\.|\bgoo\.gl/)\S*[^\s.,)]`,
  String.raw`(?<![\w.+-])[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+`,
  String.raw`\b\d{1,2}\.\d{3,}[°N, ]{1,5}\d{2}\.\d{3,}`,
].map(pattern);

const NTH = String.raw`\d{1,3} ?(?:st|nd|rd|th)|ground|gr|top|first|second|third|f(?:our|if)th|sixth|seventh|eighth|ninth|tenth|eleventh|twelfth|twentieth|[a-z]{3,5}teenth`;
const NTH_IN_HINDI = String.raw`(?:pe?a?he?li|d(?:u|oo)sa?ri|t(?:i|ee)sa?ri|cha?uthi|[a-z]{3,6}(?:vi|vin|veen))`;
const FLOOR = String.raw`[ .-]{0,2}(?:floor|flr|fl|storey|man[zj]il)\b`;
// "G+4 floor" and "a 3 storey building" tell only how tall it is.
const ONE_FLOOR = String.raw`(?<!\+ ?)\b(?:${NTH}|${NTH_IN_HINDI}|\d{1,3}(?!${FLOOR} (?:building|house|villa)))`;

/** Each matches just the word that says which floor. */
export const FLOORS = [
  String.raw`${ONE_FLOOR}(?=${FLOOR})`,
  String.raw`(?<=\b(?:floor|level)(?: no\.?| number)?[ :-]{1,3})(?:${NTH}|\d{1,2})\b(?! (?:quality|class|time))${NOT_A_FIGURE}`,
  String.raw`\b\d{1,3}(?:st|nd|rd|th)?(?= ?(?:/|(?:out )?of) ?\d{1,3} floors\b)`,
  String.raw`(?<!\S)\S{1,12}(?= (?:मंजिल|मंज़िल|मजला|मजल्यावर|फ्लोर)(?![\p{L}\p{M}]))`,
].map(pattern);

const NO_PART_OF_A_NAME = [
  ...WHEREABOUTS,
  ...[
    String.raw`${ONE_FLOOR}${FLOOR}`,
    String.raw`\bflat \d{1,2}\b${NOT_A_FIGURE}`,
    // "12, Palm Grove" and "402 Palm Grove", but not "100 Feet Road" or "4 Bungalows".
    String.raw`^\s*(?:\d{1,4}[a-z]?(?:/\d{1,4})*(?= ?,)|\d{1,2}0[1-9](?= )${NOT_A_FIGURE})`,
  ].map(pattern),
];

const GAP = '\n';
const AROUND_GAPS = /[ ,.:/-]*\n[\n ,.:/-]*/;

/** The name of a society or a locality, less any door or floor that was typed into it. */
export function withoutDoors(name) {
  const gapped = NO_PART_OF_A_NAME.reduce((rest, each) => rest.replace(each, GAP), name);
  if (gapped === name) return name;
  return gapped
    .replace(/\(\s*\)/g, GAP)
    .split(AROUND_GAPS)
    .filter(Boolean)
    .join(', ');
}
