import { useNavigation } from '@react-navigation/native';
import { formatRupees } from '#domain/basics/rupees.js';
import { formatDate, formatMonth } from '#domain/basics/time.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useRentAgendaQuery } from '../../redux/api/tenanciesApi';
import { Card, Text, Touchable, useIsTextLarge } from '../kit';
import { InvitationLink } from './Invitation';
import { PayRentButton } from './PayRentButton';

function RentDue({ rent: { tenancyId, month, address, left, dueDate, state } }) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const isOverdue = state === 'overdue';
  return (
    <Card isOutlined className={isTextLarge ? '' : 'flex-row items-center'}>
      <Touchable
        className={isTextLarge ? '' : 'flex-1'}
        onPress={() => navigation.navigate('Tenancy', { id: tenancyId })}
      >
        <Text variant="caption" weight="semibold" color={isOverdue ? 'bad' : 'forest'}>
          {`${isOverdue ? 'Rent overdue since' : 'Next rent due'} ${formatDate(dueDate)}`}
        </Text>
        <Text variant="section">{formatRupees(left)}</Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {address}
        </Text>
      </Touchable>
      <PayRentButton
        {...{ tenancyId, month }}
        isSmall
        title="Pay"
        label={`Pay rent for ${formatMonth(month)}`}
      />
    </Card>
  );
}

/** For Home: the next rent to pay and the newest invitation, if there are any. */
export function NextRent() {
  const query = useRentAgendaQuery();
  useRefreshOnReturn(query);
  const { nextDue, invitations: [invitation] = [] } = query.data ?? {};
  return (
    <>
      {nextDue && <RentDue rent={nextDue} />}
      {invitation && <InvitationLink invitation={invitation} />}
    </>
  );
}
