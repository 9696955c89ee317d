import { EnquiryList } from '../../components/enquiries/EnquiryList';
import { EmptyState, Panes, Screen, TopBar } from '../../components/kit';

export function EnquiriesScreen() {
  return (
    <Panes side={<EnquiryList />} alone="side">
      <Screen header={<TopBar />} pageTitle="Enquiries">
        <EmptyState
          icon="message-circle"
          title="Your conversations open here"
          message="Choose an enquiry to write, fix a visit or make an offer."
        />
      </Screen>
    </Panes>
  );
}
