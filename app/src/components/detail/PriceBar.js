import { View } from 'react-native';
import { BottomBar } from '../kit';
import { AskingPrice } from './AskingPrice';

/** The price and the page's main action, pinned to a phone's foot. */
export function PriceBar({ listing, action }) {
  return (
    <BottomBar>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <AskingPrice listing={listing} />
        <View className="max-w-full grow">{action}</View>
      </View>
    </BottomBar>
  );
}
