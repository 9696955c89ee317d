import { useState } from 'react';
import { View } from 'react-native';
import { PHOTO_COUNT } from '#domain/listings/input.js';
import { ActionSheet, Icon, Text, Touchable } from '../../kit';
import { PhotoTile } from './PhotoTile';

const Cell = (props) => <View className="w-1/3 max-w-36 p-1" {...props} />;

function AddTile({ isLarge, onPress }) {
  return (
    <Touchable
      writes
      label="Add photos"
      onPress={onPress}
      className={`items-center justify-center gap-1.5 rounded-2xl border border-dashed border-brand bg-mint ${isLarge ? 'h-48' : 'aspect-square'}`}
    >
      <Icon name="image-plus-outline" size={isLarge ? 44 : 26} color="forest" />
      <Text variant={isLarge ? 'row' : 'caption'} weight="semibold" color="forest">
        Add photos
      </Text>
    </Touchable>
  );
}

function actionsFor(index, { items, retry, moveTo, remove }) {
  const photo = items[index];
  if (!photo) return [];
  const move = (icon, title, to) => ({ icon, title, onPress: () => moveTo(photo, to) });
  return [
    photo.problem && {
      icon: 'refresh-cw',
      title: 'Retry',
      writes: true,
      onPress: () => retry(photo),
    },
    index > 0 && move('star', 'Make it the cover', 0),
    index > 0 && move('arrow-left', 'Move earlier', index - 1),
    index < items.length - 1 && move('arrow-right', 'Move later', index + 1),
    { icon: 'trash-2', title: 'Remove', color: 'bad', onPress: () => remove(photo) },
  ];
}

export function PhotoGrid({ photos }) {
  const { items, inHand, add } = photos;
  const [menu, setMenu] = useState({ isOpen: false });
  return (
    <View>
      {items.length === 0 ? (
        <AddTile isLarge onPress={add} />
      ) : (
        <View className="-m-1 flex-row flex-wrap">
          {items.map((photo, index) => (
            <Cell key={photo.key}>
              <PhotoTile
                {...{ photo, index }}
                isInHand={photo.key === inHand?.key}
                onPress={() =>
                  setMenu({ isOpen: true, key: photo.key, title: `Photo ${index + 1}` })
                }
              />
            </Cell>
          ))}
          {items.length < PHOTO_COUNT.max && (
            <Cell>
              <AddTile onPress={add} />
            </Cell>
          )}
        </View>
      )}
      <ActionSheet
        title={menu.title}
        isOpen={menu.isOpen}
        onClose={() => setMenu({ ...menu, isOpen: false })}
        actions={actionsFor(
          items.findIndex(({ key }) => key === menu.key),
          photos,
        )}
      />
    </View>
  );
}
