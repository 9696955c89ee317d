import { StatusBar } from 'expo-status-bar';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Photo, Text } from '../../kit';
import { PhotoPager } from './PhotoPager';
import { Pinchable } from './Pinchable';
import { Thumbnails } from './Thumbnails';
import { useArrowKeys } from './useArrowKeys';

const renderPhoto = (url, position) => (
  <Pinchable>
    <Photo url={url} isFull fit="contain" label={`Photo ${position + 1}`} className="flex-1" />
  </Pinchable>
);

/** Whole photos on black, over everything else. */
export function Gallery({ photos, index, onIndexChange, onClose }) {
  const { top, bottom } = useSafeAreaInsets();
  const step = (by) => onIndexChange((index + by + photos.length) % photos.length);
  useArrowKeys(step);
  return (
    <Modal
      aria-label="Photos"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <View
          className="flex-1 gap-3 bg-black"
          style={{ paddingTop: top + 4, paddingBottom: bottom + 16 }}
        >
          <View className="flex-row items-center px-2">
            <IconButton icon="x" color="white" label="Close photos" onPress={onClose} />
            <View className="flex-1" />
            <IconButton
              icon="chevron-left"
              color="white"
              label="Previous photo"
              isRepeatable
              onPress={() => step(-1)}
            />
            <Text variant="label" color="white" aria-live="polite">
              {`${index + 1} of ${photos.length}`}
            </Text>
            <IconButton
              icon="chevron-right"
              color="white"
              label="Next photo"
              isRepeatable
              onPress={() => step(1)}
            />
          </View>
          <PhotoPager {...{ photos, index, onIndexChange, renderPhoto }} />
          <Thumbnails photos={photos} index={index} onChoose={onIndexChange} isOnBlack />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
