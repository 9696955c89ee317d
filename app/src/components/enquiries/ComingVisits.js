import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { istTime } from '#domain/basics/time.js';
import { hasLapsed } from '#domain/enquiries/visit-timetable.js';
import { useNow } from '../../hooks/useNow';
import { useComingVisitsQuery } from '../../redux/api/enquiriesApi';
import { Card, IconButton, Text, Touchable } from '../kit';
import { dayLabel, partyName } from './threadText';
import { addVisitToCalendar } from './visitInCalendar';

function ComingVisit({ visit, now }) {
  const { enquiryId, startsAt, listing, otherParty } = visit;
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2">
      <Touchable
        className="flex-1"
        onPress={() => navigation.navigate('Thread', { id: enquiryId })}
      >
        <Text variant="heading">{`${dayLabel(startsAt, now)}, ${istTime(startsAt)} IST`}</Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {`${partyName(otherParty)} · ${listing.title}`}
        </Text>
      </Touchable>
      <IconButton
        icon="calendar"
        label="Add to calendar"
        onPress={() => addVisitToCalendar(visit, { listing, otherParty })}
      />
    </View>
  );
}

/** For Home: the next few confirmed visits, if there are any. */
export function ComingVisits() {
  const now = useNow();
  const { data } = useComingVisitsQuery();
  const visits = data?.items.filter((visit) => !hasLapsed(visit, now)) ?? [];
  if (visits.length === 0) return null;
  return (
    <Card isOutlined>
      <Text variant="caption" weight="semibold" color="forest" className="-mb-3">
        {visits.length === 1 ? 'Your next visit' : 'Your next visits'}
      </Text>
      {visits.map((visit) => (
        <ComingVisit key={visit.id} visit={visit} now={now} />
      ))}
    </Card>
  );
}
