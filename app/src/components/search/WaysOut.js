import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CITY_NAMES } from '#domain/basics/cities.js';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useWaysOutQuery } from '../../redux/api/searchApi';
import { Bone, Button, PendingPart, Prompt, Text } from '../kit';
import { OtherSearches } from './OtherSearches';

const BONES = <Bone className="h-44 rounded-xl" />;

function FirstOwner({ cityId }) {
  const navigation = useNavigation();
  return (
    <Prompt
      title={`Nothing is listed in ${CITY_NAMES[cityId]} yet`}
      message="Have a place to let or sell? Be the first to post it, with no brokerage."
    >
      <Button title="Post your property" onPress={() => navigation.navigate('PostListing')} />
    </Prompt>
  );
}

/** For a search that finds nothing: the closest ones that find something. */
export function WaysOut({ search, onChange }) {
  const query = useWaysOutQuery(search);
  useRefreshOnReturn(query);
  const offers = query.currentData?.items;
  if (!offers) return <PendingPart name="Wider searches" query={query} bones={BONES} />;
  if (offers.length === 0) return <FirstOwner cityId={search.cityId} />;
  return (
    <View className="gap-2">
      <Text variant="label" color="muted" role="heading" aria-level={2}>
        Wider searches, and how many they find
      </Text>
      <OtherSearches offers={offers} icon="search" onChoose={onChange} />
    </View>
  );
}
