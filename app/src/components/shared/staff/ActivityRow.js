import { formatInstant } from '#domain/basics/time.js';
import { capitalise } from '#domain/basics/words.js';
import { Avatar, Row } from '../../kit';

const IRREGULAR_PARTICIPLES = { 'took up': 'taken up' };

/** One staff action. `namesItem` adds the kind of thing that it was done to. */
export function ActivityRow({ entry, namesItem, onPress }) {
  const { staffName, action, itemKind, note, createdAt } = entry;
  const deed = `${IRREGULAR_PARTICIPLES[action] ?? action} by ${staffName ?? 'a former colleague'}`;
  return (
    <Row
      leading={<Avatar name={staffName} size={40} />}
      title={capitalise(namesItem ? `${itemKind} ${deed}` : deed)}
      detail={[note, formatInstant(createdAt)].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
