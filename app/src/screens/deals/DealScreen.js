import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { OFFER } from '#domain/enquiries/offers.js';
import { ListingRow } from '../../components/common/listings/ListingRow';
import { headlineOf, stepsAfter } from '../../components/deals/dealSteps';
import {
  Avatar,
  Body,
  EmptyState,
  Notice,
  QueryView,
  Row,
  Screen,
  Section,
} from '../../components/kit';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useDealQuery } from '../../redux/api/dealsApi';

function Deal({ deal }) {
  const navigation = useNavigation();
  const { listing, offer, isOwner } = deal;
  const steps = stepsAfter(deal);
  return (
    <Body>
      <Notice tone="good" title={headlineOf(deal)}>
        {offer
          ? `You both accepted ${OFFER.describe(offer, listing)}.`
          : 'No offer was accepted here, so check the terms with each other.'}
      </Notice>
      {listing && <ListingRow listing={listing} />}
      {steps.length > 0 && (
        <Section title="Next steps">
          <View className="rounded-[20px] border border-line px-4 py-1">
            {steps.map(({ icon, to, ...step }) => (
              <Row
                key={icon}
                {...step}
                leading={<Avatar icon={icon} size={42} />}
                onPress={() => navigation.navigate(...to)}
              />
            ))}
          </View>
        </Section>
      )}
      {!isOwner && (
        <Notice icon="shield">Pay nothing until you have seen the place and met its owner.</Notice>
      )}
    </Body>
  );
}

export function DealScreen({ navigation, route }) {
  const query = useDealQuery(route.params.id);
  useRefreshOnReturn(query);
  return (
    <Screen title="What comes next">
      <QueryView query={query}>
        {({ deal }) =>
          deal ? (
            <Deal deal={deal} />
          ) : (
            <EmptyState
              icon="key"
              title="Nothing is agreed here"
              message="The listing may have been relisted, or the conversation closed."
              action={{
                title: 'Go to enquiries',
                onPress: () => navigation.popTo('Tabs', { screen: 'Enquiries' }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
