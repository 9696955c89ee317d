const HEADLINE_TERMS = 16;
const DESCRIBING = ['filler', 'colon', 'praise', 'furnishing', 'purpose', 'or', 'number', 'sqft'];

const isProperty = ({ is }) => !is.flatmate && (is.type || is.bhk || is.rk || is.rooms);
const isPassedOver = ({ is }) => DESCRIBING.some((sense) => is[sense] !== undefined);

/** "I am looking for a 2 bhk", but neither "Looking for a 2 bhk?" nor "for those looking for one". */
function asksBefore(terms, at) {
  const lead = terms.slice(0, at).findLast(({ is }) => !is.speaker)?.is;
  const rest = terms.slice(at + 1);
  const object = rest.find((term) => !isPassedOver(term));
  const isQuestion = rest.find(({ is }) => is.stop)?.written === '?';
  return (!lead || lead.stop || lead.comma) && object && isProperty(object) && !isQuestion;
}

/** "2 bhk required", "कमरा किराये पर चाहिए", but not "flatmate required". */
function asksAfter(terms, at) {
  const subject = terms.slice(0, at).findLast((term) => !isPassedOver(term));
  const next = terms[at + 1]?.is;
  const isOwners = next?.then || next?.household || next?.gender || next?.flatmate;
  return subject && isProperty(subject) && !terms[at - 1].is.filler && !isOwners;
}

/**
 * Whether it comes from someone who wants a place. Their budget and wishes are no listing's facts.
 * @param {import('../../vocabulary/terms.js').Term[]} terms
 */
export const isWantedAd = (terms) =>
  !terms.some(({ is }) => is.pitch) &&
  terms
    .slice(0, HEADLINE_TERMS)
    .some(
      ({ is }, at) =>
        is.asksAround || (is.wants && asksBefore(terms, at)) || (is.wanted && asksAfter(terms, at)),
    );
