import { canonicalLocality } from '../localities.js';
import { FACTS, suitedValue } from './facts.js';
import { kindText } from './wording.js';

const FOR_WHOM = { women: 'for women', men: 'for men' };

/**
 * "2 BHK apartment in Sample Greens, Wakad", "PG for women in Baner", "Corner plot in Hebbal".
 * @param {object} values A form's, as typed.
 * @returns {string} A blank until the form says enough.
 */
export function suggestTitle(values) {
  const answer = (name) => FACTS[name].schema.safeParse(suitedValue(FACTS[name], values)).data;
  const [type, locality] = [values.type, answer('locality')];
  if (!type || !locality) return '';
  const kind = answer('isCorner')
    ? 'Corner plot'
    : kindText({ type, rooms: answer('rooms'), isStudio: answer('isStudio') });
  const titleIn = (...places) =>
    [kind, FOR_WHOM[answer('gender')], 'in', places.filter(Boolean).join(', ')]
      .filter(Boolean)
      .join(' ');
  const place = canonicalLocality(values.cityId, locality);
  const society = answer('society');
  const full = titleIn(society !== place && society, place);
  return full.length <= FACTS.title.maxLength ? full : titleIn(place);
}
