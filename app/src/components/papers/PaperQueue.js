import { useNavigation } from '@react-navigation/native';
import { placeText } from '#domain/listings/wording.js';
import { PAPER_KINDS } from '#domain/trust/papers.js';
import { useUser } from '../../hooks/useUser';
import { usePaperQueueInfiniteQuery } from '../../redux/api/trustApi';
import { QueueCard } from '../common/staff/QueueCard';
import { CardsSkeleton, PagedList } from '../kit';

const EMPTY = {
  icon: 'check-circle',
  title: 'No papers to check',
  message: 'Owners’ tax receipts and power bills arrive here.',
};

export function PaperQueue({ cityId }) {
  const navigation = useNavigation();
  const user = useUser();
  const cardOf = ({ item: { id, kind, listing, ownerId, createdAt, overdue } }) => (
    <QueueCard
      id={id}
      icon="file-text"
      title={PAPER_KINDS[kind]}
      detail={`${listing.title}\n${placeText(listing)}`}
      since={createdAt}
      isOverdue={overdue}
      isOwn={ownerId === user.id}
      onPress={() => navigation.navigate('StaffPaper', { id })}
    />
  );
  return (
    <PagedList
      query={usePaperQueueInfiniteQuery({ cityId })}
      skeleton={<CardsSkeleton />}
      empty={EMPTY}
      renderItem={cardOf}
    />
  );
}
