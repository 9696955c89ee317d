import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CATEGORIES } from '#domain/search/changes.js';
import { Text, Touchable, useWidthClass } from '../kit';
import { TileArt } from './TileArt';

const TILES = [
  {
    title: 'Rent',
    detail: 'Flats, rooms, PGs',
    scene: 'flats',
    tint: 'bg-mint',
    search: { purpose: 'rent', type: CATEGORIES.homes },
  },
  {
    title: 'Buy',
    detail: 'Flats and houses',
    scene: 'house',
    tint: 'bg-waitingTint/70',
    search: { purpose: 'sale', type: CATEGORIES.homes },
  },
  {
    title: 'Commercial',
    detail: 'Shops and offices',
    scene: 'shop',
    tint: 'bg-infoTint/70',
    search: { purpose: 'rent', type: CATEGORIES.commercial },
  },
  {
    title: 'Plots',
    detail: 'Land to build on',
    scene: 'land',
    tint: 'bg-badTint/60',
    search: { purpose: 'sale', type: CATEGORIES.plots },
  },
];

const ART_SCALES = { phone: 1, tablet: 1.25, laptop: 1.75 };

export function SearchTiles() {
  const widthClass = useWidthClass();
  const width = widthClass === 'phone' ? 'min-w-[50%]' : 'min-w-[25%]';
  const navigation = useNavigation();
  return (
    <View role="group" aria-label="Find a property" className="-m-1.5 flex-row flex-wrap">
      {TILES.map(({ title, detail, scene, tint, search }) => (
        <View key={title} className={`${width} grow p-1.5`}>
          <Touchable
            onPress={() => navigation.navigate('Search', search)}
            className={`grow justify-between overflow-hidden rounded-[21px] ${tint}`}
          >
            <View className="px-3.5 pt-3">
              <Text variant="heading">{title}</Text>
              <Text variant="caption" color="neutral">
                {detail}
              </Text>
            </View>
            <View aria-hidden className="self-end">
              <TileArt scene={scene} scale={ART_SCALES[widthClass]} />
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
