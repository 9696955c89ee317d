import { View } from 'react-native';
import { placeText } from '#domain/listings/wording.js';
import { PAPER_KINDS, PAPER_LIFECYCLE } from '#domain/trust/papers.js';
import { FileViewer } from '../../components/common/documents/FileViewer';
import { PdfPages } from '../../components/common/documents/PdfPages';
import { PhotoPage } from '../../components/common/documents/PhotoPage';
import { BottomBar, EmptyState, Fact, QueryView, Screen, Text } from '../../components/kit';
import { PaperDecision } from '../../components/papers/PaperDecision';
import { useUser } from '../../hooks/useUser';
import { useStaffPaperQuery } from '../../redux/api/trustApi';

function PaperToCheck({ paper }) {
  const { id, kind, status, ownerId, ownerName, contentType, listing } = paper;
  const user = useUser();
  if (status !== 'waiting' || !contentType) {
    const { label } = PAPER_LIFECYCLE.states[status === 'waiting' ? 'lapsed' : status];
    return <EmptyState icon="lock" title={label} message="The file has been erased." />;
  }
  if (ownerId === user.id) {
    return <EmptyState icon="lock" title="This is yours" message="A colleague must handle it." />;
  }
  const address = [listing.address, listing.society, placeText(listing)].filter(Boolean).join(', ');
  return (
    <>
      <View className="gap-1 border-b border-line px-4 pb-3">
        <Text color="label">
          Accept a tax receipt or power bill from the last two years that shows:
        </Text>
        <Fact label="Name" value={ownerName} />
        <Fact label="Address" value={address} />
      </View>
      <FileViewer
        key={id}
        url={`/staff/papers/${id}/file`}
        title={PAPER_KINDS[kind]}
        Pages={contentType === 'application/pdf' ? PdfPages : PhotoPage}
      />
      <BottomBar>
        <PaperDecision paper={paper} />
      </BottomBar>
    </>
  );
}

export function StaffPaperScreen({ route }) {
  return (
    <Screen title="Owner’s paper">
      <QueryView query={useStaffPaperQuery(route.params.id)}>
        {(paper) => <PaperToCheck paper={paper} />}
      </QueryView>
    </Screen>
  );
}
