import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { stateLabels } from '#domain/basics/lifecycle.js';
import { DAYS_TO_CLOSE, HELP_LIFECYCLE, HELP_SUBJECTS } from '#domain/help/rules.js';
import { useUser } from '../../hooks/useUser';
import { useHelpQueueInfiniteQuery } from '../../redux/api/helpApi';
import { QueueCard } from '../common/staff/QueueCard';
import { CardsSkeleton, Chips, PagedList, Pill } from '../kit';

const SHELVES = stateLabels(HELP_LIFECYCLE);

const EMPTY = {
  waiting: {
    icon: 'check-circle',
    title: 'Nobody is waiting for help',
    message: 'Requests from every city stay here until you answer them.',
  },
  answered: {
    icon: 'message-circle',
    title: 'No answered requests',
    message: `An answered request stays here until its writer replies, or for ${DAYS_TO_CLOSE} days.`,
  },
  closed: {
    icon: 'archive',
    title: 'No closed requests',
    message: 'Closed requests are kept here for a while, and can be reopened.',
  },
};

function QueuedRequest({ request }) {
  const navigation = useNavigation();
  const user = useUser();
  const { id, about, isUnproven } = request;
  return (
    <QueueCard
      id={id}
      icon="life-buoy"
      title={request.opening}
      detail={isUnproven ? 'Not signed in' : (request.customerName ?? 'No name given')}
      since={request.updatedAt}
      isOverdue={request.overdue}
      isOwn={request.userId === user.id}
      onPress={() => navigation.navigate('StaffHelp', { id })}
    >
      {isUnproven && <Pill tone="waiting" label="Unproven" />}
      {about && <Pill tone="info" label={HELP_SUBJECTS[about.kind].label} />}
    </QueueCard>
  );
}

export function HelpQueue() {
  const [shelf, setShelf] = useState('waiting');
  const query = useHelpQueueInfiniteQuery({ shelf });
  return (
    <>
      <View className="px-4 pb-1">
        <Chips label="Requests to show" options={SHELVES} value={shelf} onChange={setShelf} />
      </View>
      <PagedList
        query={query}
        skeleton={<CardsSkeleton />}
        empty={EMPTY[shelf]}
        renderItem={({ item }) => <QueuedRequest request={item} />}
      />
    </>
  );
}
