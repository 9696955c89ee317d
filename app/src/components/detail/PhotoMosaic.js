import { View } from 'react-native';
import { shadows } from '../../constants/theme';
import { Button, Icon, Photo, Text, Touchable } from '../kit';
import { SharpPhoto } from './SharpPhoto';

/** For each number of photos, the positions in each column after the first photo's. */
const COLUMNS = [
  [],
  [],
  [[1]],
  [[1, 2]],
  [[1], [2, 3]],
  [
    [1, 2],
    [3, 4],
  ],
];
const MOST_TILES = COLUMNS.length - 1;

function Tile({ url, position, isLarge, onOpen }) {
  const Picture = isLarge ? SharpPhoto : Photo;
  return (
    <Touchable
      label={`Open photo ${position + 1}`}
      disabled={!url}
      className="flex-1 web:-outline-offset-4 web:hover:opacity-90"
      onPress={() => onOpen(position)}
    >
      <Picture url={url} className="flex-1" />
    </Touchable>
  );
}

export const NoPhotos = () => (
  <View className="mx-4 h-40 items-center justify-center gap-2 rounded-[25px] bg-fill">
    <Icon name="image" size={26} color="outline" />
    <Text color="label">No photos yet</Text>
  </View>
);

/**
 * The first photo large, and up to four more beside it.
 * @param {{ photos: string[], count: number }} props `count` holds room for those not yet known.
 */
export function PhotoMosaic({ photos, count, height, onOpen }) {
  const columns = COLUMNS[Math.min(count, MOST_TILES)];
  const isPair = count === 2;
  const tile = (position, isLarge) => (
    <Tile key={position} url={photos[position]} {...{ position, isLarge, onOpen }} />
  );
  return (
    <View className="mx-4 flex-row gap-2 overflow-hidden rounded-[25px]" style={{ height }}>
      <View style={{ flex: isPair ? 1 : 2 }}>{tile(0, true)}</View>
      {columns.map((positions) => (
        <View key={positions[0]} className="flex-1 gap-2">
          {positions.map((position) => tile(position, positions.length === 1))}
        </View>
      ))}
      {photos.length > MOST_TILES && (
        <View className="absolute bottom-4 right-4 rounded-full bg-white" style={shadows.floating}>
          <Button
            kind="quiet"
            isSmall
            icon="grid"
            title={`Show all ${photos.length} photos`}
            onPress={() => onOpen(0)}
          />
        </View>
      )}
    </View>
  );
}
