import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatInstant } from '#domain/basics/time.js';
import { CLOSED_REASONS, WITHHOLDINGS } from '#domain/listings/lifecycle.js';
import { formatQueueCount } from '#domain/staff/desk.js';
import { ListingRow } from '../common/listings/ListingRow';
import { ContactRow, Card, Fact, Pill, Section, Text } from '../kit';

export function ReportedPerson({ standing }) {
  const { userName, userPhone, listing, timesReported, isSuspended, canSuspend } = standing;
  const hasLeft = !userName && !userPhone;
  return (
    <Card isOutlined>
      <View className="-my-3">
        <ContactRow name={userName} part={listing ? 'Owner' : 'Seeker'} phone={userPhone} />
      </View>
      <Fact label="Reports about them" value={formatQueueCount(timesReported)} />
      {isSuspended && <Pill tone="bad" icon="user-x" label="Suspended" />}
      {hasLeft && canSuspend && (
        <Text color="label">
          They have deleted their account. Their number can be suspended only while a report about
          them is open.
        </Text>
      )}
    </Card>
  );
}

export function ReportedListing({ listing }) {
  const navigation = useNavigation();
  const { id, description, closedReason, withheldAs, deletedAt } = listing;
  return (
    <Section title="Their listing">
      <ListingRow
        listing={listing}
        detail={
          deletedAt
            ? 'Deleted by its owner'
            : (WITHHOLDINGS[withheldAs] ?? CLOSED_REASONS[closedReason])
        }
        onPress={deletedAt ? undefined : () => navigation.navigate('ListingDetail', { id })}
      />
      {description && (
        <Text selectable color="label">
          {description}
        </Text>
      )}
    </Section>
  );
}

export function ReportedThread({ report: { messages, work, userId, userName } }) {
  if (messages.length === 0 && !work) return null;
  return (
    <Section title="The thread">
      {work && (
        <View className="mr-8 gap-0.5 rounded-2xl bg-fill p-3">
          <Text variant="caption" color="label">
            Work, in their introduction
          </Text>
          <Text selectable variant="input">
            {work}
          </Text>
        </View>
      )}
      {messages.map(({ id, fromId, text, at }) => {
        const isTheirs = fromId === userId;
        return (
          <View
            key={id}
            className={`gap-0.5 rounded-2xl p-3 ${isTheirs ? 'mr-8 bg-fill' : 'ml-8 border border-line'}`}
          >
            <Text variant="caption" color="label">
              {`${isTheirs ? (userName ?? 'Reported person') : 'Reporter'} · ${formatInstant(at)}`}
            </Text>
            <Text selectable variant="input">
              {text}
            </Text>
          </View>
        );
      })}
    </Section>
  );
}
