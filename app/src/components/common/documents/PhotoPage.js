import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { ZoomControl } from './PdfPages';

// A picture has no controls, and must still scroll from a keyboard.
const FOCUSABLE = { tabIndex: Platform.OS === 'web' ? 0 : undefined };

/** Draws a private JPEG's bytes, of which no cache keeps a copy. */
export function PhotoPage({ bytes, title }) {
  const uri = useMemo(() => `data:image/jpeg;base64,${fromByteArray(bytes)}`, [bytes]);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  return (
    <View className="flex-1 bg-fill" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView {...FOCUSABLE}>
        <ScrollView horizontal {...FOCUSABLE}>
          <Image
            source={uri}
            accessibilityLabel={title}
            cachePolicy="none"
            contentFit="contain"
            allowDownscaling={false}
            style={{ width: frame.width * zoom, height: frame.height * zoom }}
          />
        </ScrollView>
      </ScrollView>
      <ZoomControl zoom={zoom} onChange={setZoom} bottom={16} />
    </View>
  );
}
