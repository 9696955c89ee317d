import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon, Text, Touchable, useWidthClass } from '../kit';

const TILES = [
  { title: 'Post Property', icon: 'home-plus-outline', screen: 'PostListing' },
  { title: 'Pay', icon: 'credit-card-outline', screen: 'Pay' },
  { title: 'Services', icon: 'wrench-outline', screen: 'Services' },
  {
    title: 'Interiors',
    icon: 'sofa-outline',
    screen: 'BookService',
    params: { category: 'interior' },
  },
  { title: 'Calculator', icon: 'calculator-variant-outline', screen: 'Calculator' },
  { title: 'Agreements', icon: 'file-sign', screen: 'Agreements' },
];

export function ServiceTiles() {
  const navigation = useNavigation();
  const width = useWidthClass() === 'phone' ? 'min-w-[33%]' : 'min-w-[16%]';
  return (
    <View
      role="group"
      aria-label="More from Chaabi"
      className="flex-row flex-wrap rounded-[21px] border border-line py-1.5"
    >
      {TILES.map(({ title, icon, screen, params }) => (
        <Touchable
          key={title}
          label={title}
          onPress={() => navigation.navigate(screen, params)}
          className={`${width} grow items-center gap-1 rounded-2xl px-1 py-2.5 web:hover:bg-white`}
        >
          <Icon name={icon} size={26} color="forest" />
          <Text variant="caption" weight="semibold" color="label" className="text-center">
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
