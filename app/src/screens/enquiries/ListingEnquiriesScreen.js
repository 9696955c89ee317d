import { ThreadPage } from '../../components/enquiries/ThreadPage';
import { EmptyState, Panes, Screen, TopBar, useWidthClass } from '../../components/kit';
import { Pending, shownData } from '../../components/kit/QueryView';
import { SeekerList } from '../../components/listing-enquiries/SeekerList';
import { useEnquiryQuery } from '../../redux/api/enquiriesApi';
import { useListingEnquirySummaryQuery } from '../../redux/api/listingEnquiriesApi';

const TITLE = 'Who has asked';

const OpenThread = ({ id, onBack }) => (
  <ThreadPage {...{ id, onBack }} query={useEnquiryQuery(id)} />
);

/** Params: the listing's `id`, and the `thread` that a laptop shows beside its enquiries. */
export function ListingEnquiriesScreen({ navigation, route }) {
  const summary = useListingEnquirySummaryQuery(route.params.id);
  const found = shownData(summary);
  const hasBothPanes = useWidthClass() === 'laptop';
  const openId = route.params.thread;
  const setOpenId = (thread) => navigation.setParams({ thread });
  const open = (id) => (hasBothPanes ? setOpenId(id) : navigation.navigate('Thread', { id }));

  const list = (
    <Screen title={TITLE}>
      {found ? (
        <SeekerList {...found} openId={hasBothPanes && openId} onOpen={open} />
      ) : (
        <Pending query={summary} />
      )}
    </Screen>
  );
  return (
    <Panes side={list} sideWidth={440} alone="side">
      {openId ? (
        <OpenThread id={openId} onBack={() => setOpenId(undefined)} />
      ) : (
        <Screen header={<TopBar />} pageTitle={TITLE}>
          <EmptyState
            icon="users"
            title="Choose someone to talk to"
            message="Or tick several, to invite, answer or decline them together."
          />
        </Screen>
      )}
    </Panes>
  );
}
