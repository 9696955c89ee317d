import { useState } from 'react';
import { View } from 'react-native';
import { CHANGE_KINDS, WAIT_HOURS } from '#domain/accounts/waiting-changes.js';
import { formatInstant } from '#domain/basics/time.js';
import { useUser } from '../../hooks/useUser';
import {
  useChangeQueueInfiniteQuery,
  useStopChangeAsStaffMutation,
} from '../../redux/api/waitingChangesApi';
import { showSuccess } from '../../services/toasts';
import { QueueSearch } from '../common/staff/QueueSearch';
import {
  Button,
  Card,
  CardsSkeleton,
  ContactRow,
  Fact,
  Notice,
  PagedList,
  ReasonSheet,
} from '../kit';

const NONE_WAITING = {
  icon: 'shield',
  title: 'No change is waiting',
  message: `A new payout account, UPI ID or number waits here for ${WAIT_HOURS} hours, in case it must be stopped.`,
};
const NONE_FOUND = {
  icon: 'search',
  title: 'No change found',
  message: 'Enter the whole mobile number that the account has now.',
};

const REASONS = ['You told us that this was not you', 'We could not confirm that this was you'];

function QueuedChange({ change, onStop }) {
  const isOwn = change.userId === useUser().id;
  return (
    <View className="px-4 py-1.5">
      <Card isOutlined>
        <View className="-my-3">
          <ContactRow name={change.customerName} part="Customer" phone={change.customerPhone} />
        </View>
        <Fact label={CHANGE_KINDS[change.kind]} value={`••${change.last4}`} />
        <Fact label="Starts" value={formatInstant(change.dueAt)} />
        {isOwn ? (
          <Notice>This is yours, so stop it from Home.</Notice>
        ) : (
          <Button kind="secondary" isSmall title="Stop this change" writes onPress={onStop} />
        )}
      </Card>
    </View>
  );
}

/** Nothing here needs a decision: a change goes ahead unless somebody stops it. */
export function ChangeQueue({ cityId }) {
  const [search, setSearch] = useState('');
  const [stoppingId, setStoppingId] = useState(null);
  const [stop] = useStopChangeAsStaffMutation();

  async function stopFor({ reason }) {
    await stop({ id: stoppingId, reason }).unwrap();
    setStoppingId(null);
    showSuccess('The change is stopped');
  }

  return (
    <>
      <QueueSearch
        label="Find a change"
        buttonLabel="Search changes"
        placeholder="Customer’s mobile"
        onSearch={setSearch}
      />
      <PagedList
        query={useChangeQueueInfiniteQuery(search ? { search } : { cityId })}
        skeleton={<CardsSkeleton />}
        empty={search ? NONE_FOUND : NONE_WAITING}
        renderItem={({ item }) => (
          <QueuedChange change={item} onStop={() => setStoppingId(item.id)} />
        )}
      />
      <ReasonSheet
        title="Stop this change?"
        message="The customer will read your reason."
        suggestions={REASONS}
        confirmTitle="Yes, stop it"
        isOpen={Boolean(stoppingId)}
        onClose={() => setStoppingId(null)}
        onSubmit={stopFor}
      />
    </>
  );
}
