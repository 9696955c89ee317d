import { View } from 'react-native';
import { TileArt } from '../home/TileArt';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

const PROMISES = [
  'Our staff check every listing before it goes live.',
  'See the whole cost before you visit.',
  'Talk to the owner, fix a visit and agree on terms.',
];

const STREET = ['flats', 'house', 'shop'];

/** Fills the side of a laptop's sign-in page: what Chaabi is for, over a street. */
export function Pitch() {
  return (
    <View className="flex-1 overflow-hidden bg-mint">
      <View className="grow justify-center gap-5 self-center px-12 py-8">
        <Text variant="display" color="pine" className="pb-2">
          {'Rent, buy or let,\nwith no broker in between.'}
        </Text>
        {PROMISES.map((promise) => (
          <View key={promise} className="flex-row items-center gap-3">
            <Icon name="check-circle" size={22} color="brand" />
            <Text variant="row" color="label" className="shrink">
              {promise}
            </Text>
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-center border-b-8 border-forest">
        {STREET.map((scene) => (
          <TileArt key={scene} scene={scene} scale={2} />
        ))}
      </View>
    </View>
  );
}
