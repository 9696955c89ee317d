import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useLazyListingNeighboursQuery } from '../../redux/api/verificationApi';
import { showFailure, showNews } from '../../services/toasts';
import { useClaimFirstFree } from '../common/staff/useNextInQueue';
import { KeyButton } from '../kit';

/** Opens the most urgent listing that no colleague has. */
export function StartReviewing({ cityId }) {
  const navigation = useNavigation();
  const [loadHead] = useLazyListingNeighboursQuery();
  const claimFirstFree = useClaimFirstFree();
  const oneAtATime = useOneAtATime();

  async function start() {
    const { data, error } = await loadHead({ cityId });
    if (error) return showFailure(error);
    const id = await claimFirstFree(data.next);
    if (!id) return showNews('The listings that are left are yours, or with colleagues');
    return navigation.isFocused() && navigation.navigate('ReviewListing', { id });
  }

  return (
    <View className="px-4 py-1.5">
      <KeyButton title="Start reviewing" shortcut="J" onPress={() => oneAtATime(start)} />
    </View>
  );
}
