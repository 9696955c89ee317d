import { DELETED_ACCOUNT, formatPhone } from '#domain/accounts/accounts.js';
import { call } from '../../services/calls';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** A person and their `part` in a request, with a way to ring them when there is a number. */
export function ContactRow({ name, part, phone }) {
  return (
    <Row
      leading={<Avatar name={name} size={44} />}
      title={name ?? (phone ? 'No name given' : DELETED_ACCOUNT)}
      detail={phone ? `${part}\n${formatPhone(phone)}` : part}
      trailing={
        phone && (
          <IconButton
            icon="phone"
            color="forest"
            label={`Call ${part.toLowerCase()}`}
            onPress={() => call(phone)}
          />
        )
      }
    />
  );
}
