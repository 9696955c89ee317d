import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../../constants/theme';
import { Icon, Photo, Pill, Text, Touchable } from '../../kit';

function stateOf({ url, problem, isShrunk }, isInHand) {
  if (url) return null;
  if (problem) return 'Failed';
  if (!isInHand) return 'Waiting';
  return isShrunk ? 'Uploading' : 'Resizing';
}

function Unsent({ photo: { uri, isShrunk, problem }, state, isInHand }) {
  return (
    <>
      {/* An original is too large to draw twenty of. */}
      {isShrunk && <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      <View
        className={`absolute inset-0 items-center justify-center gap-1 ${isShrunk ? 'bg-scrim' : 'bg-fill'}`}
      >
        {isInHand ? (
          <ActivityIndicator aria-hidden color={isShrunk ? colors.white : colors.brand} />
        ) : (
          <Icon name={problem ? 'alert-circle' : 'clock'} color={isShrunk ? 'white' : 'muted'} />
        )}
        <Text variant="caption" weight="medium" color={isShrunk ? 'white' : 'muted'}>
          {state}
        </Text>
      </View>
    </>
  );
}

export function PhotoTile({ photo, index, isInHand, onPress }) {
  const state = stateOf(photo, isInHand);
  return (
    <Touchable
      label={[`Photo ${index + 1}`, state ?? (index === 0 && 'Cover')].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Photo url={photo.url} className="aspect-square rounded-2xl">
        {state && <Unsent {...{ photo, state, isInHand }} />}
        <View className="absolute right-1.5 top-1.5 rounded-full bg-white p-1">
          <Icon name="more-horizontal" size={14} />
        </View>
        {index === 0 && !state && (
          <View className="absolute bottom-1.5 left-1.5">
            <Pill tone="onPhoto" label="Cover" />
          </View>
        )}
      </Photo>
    </Touchable>
  );
}
