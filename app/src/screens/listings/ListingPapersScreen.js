import { View } from 'react-native';
import { PAPER_LIMITS, takesPapers } from '#domain/trust/papers.js';
import { Body, EmptyState, Notice, QueryView, Row, Screen, Text } from '../../components/kit';
import { AddPaper } from '../../components/papers/AddPaper';
import { PaperStanding } from '../../components/papers/PaperStanding';
import { useListingQuery } from '../../redux/api/listingsApi';
import { useListingPaperQuery } from '../../redux/api/trustApi';

const PROMISES = [
  {
    icon: 'shield',
    title: 'Earn “Owner’s papers seen”',
    detail: 'It is optional. A live listing stays in search while we look.',
  },
  {
    icon: 'lock',
    title: 'Only our staff see it',
    detail: `We erase it as soon as they decide, and after ${PAPER_LIMITS.keptDays} days at most.`,
  },
  {
    icon: 'slash',
    title: 'We never ask for Aadhaar',
    detail: 'Send no identity card. If the paper shows an Aadhaar number, cover it first.',
  },
];

function Papers({ listing, paper }) {
  const isSettled = ['waiting', 'accepted'].includes(paper?.status);
  return (
    <Body>
      <Text variant="section">{listing.title}</Text>
      {paper && <PaperStanding paper={paper} />}
      {paper?.status !== 'accepted' && (
        <View>
          {PROMISES.map((promise) => (
            <Row key={promise.icon} {...promise} />
          ))}
        </View>
      )}
      {!isSettled &&
        (takesPapers(listing) ? (
          <AddPaper listingId={listing.id} />
        ) : (
          <Notice>You can add a paper while the listing is pending or live.</Notice>
        ))}
    </Body>
  );
}

export function ListingPapersScreen({ navigation, route }) {
  const listingQuery = useListingQuery(route.params.id);
  const paperQuery = useListingPaperQuery(route.params.id);
  return (
    <Screen title="Owner’s papers">
      {paperQuery.error?.status === 404 ? (
        <EmptyState
          icon="home"
          title="This listing is gone"
          message="We keep no paper for it."
          action={{ title: 'My listings', onPress: () => navigation.replace('MyListings') }}
        />
      ) : (
        <QueryView query={paperQuery}>
          {({ paper }) => (
            <QueryView query={listingQuery}>
              {(listing) => <Papers listing={listing} paper={paper} />}
            </QueryView>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
