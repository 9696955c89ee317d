import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { offMarketText, sortOutCompared, unseenByGuestText } from '#domain/sharing/comparison.js';
import { useCityOfLink } from '../../hooks/useCityId';
import { useAskToSignIn } from '../../hooks/useErrand';
import { useUser } from '../../hooks/useUser';
import { useComparedListingsQuery } from '../../redux/api/shortlistApi';
import { Body, Button, EmptyState, Notice, QueryView, Screen } from '../kit';
import { ShareComparisonButton } from '../sharing/ShareComparisonButton';
import { ComparisonTable } from './ComparisonTable';

function LeftOut({ gone, behindSignIn, signIn }) {
  return (
    <View className="gap-2">
      {gone > 0 && <Notice>{offMarketText(gone)}</Notice>}
      {behindSignIn > 0 && (
        <>
          <Notice tone="info" icon="lock">
            {unseenByGuestText(behindSignIn)}
          </Notice>
          <Button kind="secondary" {...signIn} />
        </>
      )}
    </View>
  );
}

function Comparison({ listings, offMarket, unseen, signIn }) {
  const navigation = useNavigation();
  const behindSignIn = useUser() ? 0 : unseen;
  const gone = offMarket + unseen - behindSignIn;
  if (listings.length > 0) {
    return (
      <ComparisonTable listings={listings}>
        {gone + behindSignIn > 0 && <LeftOut {...{ gone, behindSignIn, signIn }} />}
      </ComparisonTable>
    );
  }
  const search = { title: 'Search', onPress: () => navigation.popTo('Tabs', { screen: 'Search' }) };
  const [title, message, action] =
    behindSignIn > 0
      ? ['Sign in to see this comparison', unseenByGuestText(behindSignIn), signIn]
      : [
          'Nothing left to compare',
          'These listings are no longer available, or the link is incomplete.',
          search,
        ];
  return (
    <Body>
      <EmptyState icon="columns" {...{ title, message, action }} />
    </Body>
  );
}

/** The listings that a link names, whoever has shortlisted them. */
export function SharedComparison({ ids }) {
  const query = useComparedListingsQuery(ids);
  const sorted = sortOutCompared(query.currentData ?? []);
  useCityOfLink(sorted.listings[0]?.cityId);
  const signIn = { title: 'Sign in', onPress: useAskToSignIn('comparison') };
  const share = sorted.listings.length > 1 && <ShareComparisonButton listings={sorted.listings} />;
  return (
    <Screen title="Compare" actions={share}>
      <QueryView query={query}>{() => <Comparison {...sorted} signIn={signIn} />}</QueryView>
    </Screen>
  );
}
