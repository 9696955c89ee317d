import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { Touchable } from '../../../kit';
import { CIRCLE_LOOK, keyOfCircle } from '../viewport/circles';
import { useSize } from '../viewport/useSize';
import { draggedBy, pointsPerKm, project } from '../viewport/views';
import { Sketch } from './Sketch';

const AT_REST = { translationX: 0, translationY: 0 };
// Less than a scroll view needs, so that in a form the map takes the drag.
const DRAG_START = 4;
// Android passes a touch only to what lies within its parent, so a marker is centred in a wide box.
const MARKER_BOX = 160;

function positionOf(place, view, { width, height }) {
  const [point, centre] = [project(place, view.zoom), project(view, view.zoom)];
  return { x: point.x - centre.x + width / 2, y: point.y - centre.y + height / 2 };
}

const Circles = ({ circles, view, size }) => (
  <Svg aria-hidden style={StyleSheet.absoluteFill} width={size.width} height={size.height}>
    {circles.map((circle) => {
      const { x, y } = positionOf(circle, view, size);
      const radius = circle.km * pointsPerKm(circle, view.zoom);
      return <Circle key={keyOfCircle(circle)} cx={x} cy={y} r={radius} {...CIRCLE_LOOK} />;
    })}
  </Svg>
);

function Marker({ marker: { lat, lng, label, face, onPress }, view, size }) {
  const { x, y } = positionOf({ lat, lng }, view, size);
  const [left, top] = [x - MARKER_BOX / 2, y - MARKER_BOX / 2];
  return (
    <View
      className="absolute items-center justify-center"
      style={{ left, top, width: MARKER_BOX, height: MARKER_BOX, pointerEvents: 'box-none' }}
    >
      {onPress ? (
        <Touchable label={label} className="items-center justify-center" onPress={onPress}>
          {face}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} style={{ pointerEvents: 'none' }}>
          {face}
        </View>
      )}
    </View>
  );
}

/** MapCanvas on a phone that has no streets to show: the sketch, which can be dragged. */
export function SketchMap({ view, cityId, label, markers = [], circles = [], onSettle, onPress }) {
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
          {circles.length > 0 && <Circles {...{ circles, view, size }} />}
          {onPress && <Touchable aria-hidden className="absolute inset-0" onPress={onPress} />}
          {markers.map((marker) => (
            <Marker key={marker.key} {...{ marker, view, size }} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
