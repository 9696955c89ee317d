import { fromByteArray } from 'base64-js';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { shadows } from '../../../constants/theme';
import { Bone, EmptyState, IconButton, Skeleton, Text } from '../../kit';
import { ViewerFrame } from './ViewerFrame';

const ZOOM = { min: 1, max: 3, step: 0.5 };

export const PageSkeleton = () => (
  <Skeleton>
    <Bone className="aspect-[5/7] w-full rounded-lg" />
  </Skeleton>
);

export const ZoomControl = ({ zoom, onChange, bottom }) => (
  <View
    className="absolute flex-row items-center self-center rounded-full bg-white px-1"
    style={[shadows.floating, { bottom }]}
  >
    <IconButton
      icon="minus"
      label="Zoom out"
      isRepeatable
      disabled={zoom === ZOOM.min}
      onPress={() => onChange(zoom - ZOOM.step)}
    />
    <Text variant="label" className="min-w-12 text-center">{`${zoom * 100}%`}</Text>
    <IconButton
      icon="plus"
      label="Zoom in"
      isRepeatable
      disabled={zoom === ZOOM.max}
      onPress={() => onChange(zoom + ZOOM.step)}
    />
  </View>
);

/** Draws a PDF's bytes. */
export function PdfPages({ bytes, title, bottomInset = 0, onRetry }) {
  const frame = useRef(null);
  const [news, setNews] = useState();
  const [zoom, setZoom] = useState(ZOOM.min);
  const send = (message) => frame.current.postMessage(JSON.stringify(message));

  function hear(latest) {
    if (latest === 'ready') send({ pdf: fromByteArray(bytes) });
    setNews(latest);
  }

  function zoomTo(level) {
    setZoom(level);
    send({ zoom: level });
  }

  if (news === 'failed') {
    return (
      <EmptyState
        icon="alert-circle"
        title="This PDF cannot be shown here"
        message="It may be damaged or locked with a password. Share it to try another app."
        action={{ title: 'Retry', onPress: onRetry }}
      />
    );
  }
  return (
    <View className="flex-1">
      <ViewerFrame ref={frame} title={title} onNews={hear} />
      {news === 'drawn' ? (
        <ZoomControl zoom={zoom} onChange={zoomTo} bottom={bottomInset + 16} />
      ) : (
        <View className="absolute inset-0 bg-white">
          <PageSkeleton />
        </View>
      )}
    </View>
  );
}
