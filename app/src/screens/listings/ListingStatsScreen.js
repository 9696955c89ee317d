import { FIX_WORDS, QUIET_REASONS } from '#domain/listing-stats/advice.js';
import { Body, Notice, QueryView, Screen, Section, Text } from '../../components/kit';
import { Fix } from '../../components/stats/Fix';
import { Interest } from '../../components/stats/Interest';
import { useListingStatsQuery } from '../../redux/api/statsApi';

function Stats({ stats }) {
  const { listing, quietReason } = stats;
  // A newer server may know of more.
  const fixes = stats.fixes.filter(({ kind }) => FIX_WORDS[kind]);
  return (
    <Body>
      <Text variant="heading">{listing.title}</Text>
      <Interest stats={stats} />
      {quietReason && (
        <Section title="Why no enquiries yet">
          <Text color="label">{QUIET_REASONS[quietReason]}</Text>
        </Section>
      )}
      {fixes.length > 0 && (
        <Section title="What could help">
          {fixes.map((fix) => (
            <Fix key={fix.kind} fix={fix} listing={listing} />
          ))}
        </Section>
      )}
      {listing.status === 'live' && fixes.length === 0 && (
        <Notice tone="good">We see nothing to fix. Sharing it would bring more people.</Notice>
      )}
      {listing.status === 'pending_verification' && (
        <Notice>We are verifying it. People can find it again once we have.</Notice>
      )}
    </Body>
  );
}

export function ListingStatsScreen({ route }) {
  return (
    <Screen title="How it is doing">
      <QueryView query={useListingStatsQuery(route.params.id)}>
        {(stats) => <Stats stats={stats} />}
      </QueryView>
    </Screen>
  );
}
