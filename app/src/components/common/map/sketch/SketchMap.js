import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '../../../kit';
import { useSize } from '../viewport/useSize';
import { draggedBy, project } from '../viewport/views';
import { Sketch } from './Sketch';

const AT_REST = { translationX: 0, translationY: 0 };
// Less than a scroll view needs, so that in a form the map takes the drag.
const DRAG_START = 4;
// Android passes a touch only to what lies within its parent, so a marker is centred in a wide box.
const MARKER_BOX = 160;

function Marker({ marker: { lat, lng, label, face, onPress }, view, size }) {
  const [point, centre] = [project({ lat, lng }, view.zoom), project(view, view.zoom)];
  const left = point.x - centre.x + (size.width - MARKER_BOX) / 2;
  const top = point.y - centre.y + (size.height - MARKER_BOX) / 2;
  return (
    <View
      className="absolute items-center justify-center"
      style={{ left, top, width: MARKER_BOX, height: MARKER_BOX, pointerEvents: 'box-none' }}
    >
      <Touchable label={label} className="items-center justify-center" onPress={onPress}>
        {face}
      </Touchable>
    </View>
  );
}

/** MapCanvas on a phone that has no streets to show: the sketch, which can be dragged. */
export function SketchMap({ view, cityId, label, markers = [], onSettle, onPress }) {
  const [size, onLayout] = useSize();
  const [{ translationX, translationY }, setDrag] = useState(AT_REST);
  const dragging = Gesture.Pan()
    .withTestId('sketch')
    .runOnJS(true)
    .minDistance(DRAG_START)
    .onUpdate(setDrag)
    .onEnd((drag) => onSettle?.(draggedBy(view, drag.translationX, drag.translationY)))
    .onFinalize(() => setDrag(AT_REST));

  return (
    <GestureDetector gesture={dragging}>
      <View aria-label={label} className="absolute inset-0 bg-fill" onLayout={onLayout}>
        <View
          style={{
            flex: 1,
            transform: [{ translateX: translationX }, { translateY: translationY }],
          }}
        >
          <Sketch cityId={cityId} {...view} width={size.width} height={size.height} />
          {onPress && <Touchable aria-hidden className="absolute inset-0" onPress={onPress} />}
          {markers.map((marker) => (
            <Marker key={marker.key} {...{ marker, view, size }} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
