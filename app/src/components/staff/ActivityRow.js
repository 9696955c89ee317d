import { formatInstant } from '#domain/time.js';
import { capitalise } from '#domain/words.js';
import { Avatar, Row } from '../kit';

/** One staff action. `namesItem` adds the kind of thing that it was done to. */
export function ActivityRow({ entry, namesItem, onPress }) {
  const { staffName, action, itemKind, note, createdAt } = entry;
  const deed = `${action.replaceAll('_', ' ')} by ${staffName ?? 'a former colleague'}`;
  return (
    <Row
      leading={<Avatar name={staffName} size={40} />}
      title={capitalise(namesItem ? `${itemKind} ${deed}` : deed)}
      detail={[note, formatInstant(createdAt)].filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
