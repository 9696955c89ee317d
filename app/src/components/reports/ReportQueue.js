import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DELETED_ACCOUNT } from '#domain/accounts/accounts.js';
import { placeText } from '#domain/listings/wording.js';
import { REPORT_KINDS, isPartyTo } from '#domain/reports/rules.js';
import { useUser } from '../../hooks/useUser';
import { useReportQueueInfiniteQuery } from '../../redux/api/reportsApi';
import { QueueCard } from '../common/staff/QueueCard';
import { CardsSkeleton, PagedList, Pill, Row } from '../kit';

const EMPTY = {
  icon: 'flag',
  title: 'No open reports',
  message: 'Reports of listings and people arrive here, earliest deadline first.',
};

const faceOf = ({ enquiryId, listing, userName, userPhone, note }) =>
  listing && !enquiryId
    ? { photo: listing.photo, title: listing.title, detail: note ?? placeText(listing) }
    : {
        icon: 'user',
        title: userName ?? (userPhone ? 'Unnamed account' : DELETED_ACCOUNT),
        detail: note ?? 'Reported in a thread',
      };

export function ReportQueue({ cityId }) {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <PagedList
      query={useReportQueueInfiniteQuery({ cityId })}
      skeleton={<CardsSkeleton />}
      empty={EMPTY}
      header={
        <View className="px-4">
          <Row
            icon="archive"
            title="All reports"
            onPress={() => navigation.navigate('AllReports')}
          />
          <Row
            icon="user-x"
            title="Suspended accounts"
            onPress={() => navigation.navigate('Suspensions')}
          />
        </View>
      }
      renderItem={({ item: report }) => (
        <QueueCard
          id={report.id}
          {...faceOf(report)}
          since={report.createdAt}
          isOverdue={report.overdue}
          isOwn={isPartyTo(report, user)}
          onPress={() => navigation.navigate('Report', { id: report.id })}
        >
          <Pill tone="waiting" icon="flag" label={REPORT_KINDS[report.reason]} />
        </QueueCard>
      )}
    />
  );
}
