import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { cardPhotoUrl } from '#domain/listings/photos.js';
import { API_URL } from '../../constants/server';
import { Icon } from './Icon';

/**
 * A stored photo, by its path on the server, in a box sized by `className` or `style`. It uses the
 * card-sized copy unless `isFull`. `children` lie over it.
 */
export function Photo({ url, isFull, label = '', fit = 'cover', className = '', style, children }) {
  return (
    <View
      className={`overflow-hidden ${fit === 'cover' ? 'bg-fill' : ''} ${className}`}
      style={style}
    >
      {/* Shows until the photo covers it, and stays if there is none to be had. */}
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="image" size={26} color="outline" />
      </View>
      {Boolean(url) && (
        <Image
          source={API_URL + (isFull ? url : cardPhotoUrl(url))}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit={fit}
          cachePolicy="memory-disk"
          transition={200}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
