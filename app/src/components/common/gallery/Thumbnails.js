import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { haptics } from '../../../services/haptics';
import { Photo, Touchable, useWidthClass } from '../../kit';

const SIZE = { width: 78, height: 63 };

export function Thumbnails({ photos, index, onChoose, isOnBlack }) {
  const strip = useRef(null);
  const ring = isOnBlack ? 'border-white' : 'border-ink';
  const isCentred = useWidthClass() !== 'phone';

  useEffect(() => {
    strip.current.scrollTo({ x: Math.max(0, index - 1.5) * SIZE.width });
  }, [index]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName={`px-3 ${isCentred ? 'grow justify-center' : ''}`}
    >
      {photos.map((url, position) => (
        <Touchable
          key={url}
          label={`Show photo ${position + 1}`}
          style={SIZE}
          className={`rounded-[18px] border-2 p-0.5 ${position === index ? ring : 'border-transparent'}`}
          onPress={() => {
            haptics.medium();
            onChoose(position);
          }}
        >
          <Photo url={url} className="flex-1 rounded-[14px]" />
        </Touchable>
      ))}
    </ScrollView>
  );
}
