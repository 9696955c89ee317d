import { View } from 'react-native';
import { ListingRow } from '../common/listings/ListingRow';
import { Icon, Touchable } from '../kit';

/** A shortlisted listing as a tick box. */
export function CompareChoice({ listing, isChosen, onToggle }) {
  const tick = (
    <View
      className={`h-7 w-7 items-center justify-center rounded-full border-2 ${isChosen ? 'border-brand bg-brand' : 'border-outline'}`}
    >
      {isChosen && <Icon name="check" size={16} color="white" />}
    </View>
  );
  return (
    <Touchable role="checkbox" aria-checked={isChosen} className="px-4" onPress={onToggle}>
      <ListingRow listing={listing} trailing={tick} />
    </Touchable>
  );
}
