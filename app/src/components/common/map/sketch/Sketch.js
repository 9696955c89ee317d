import { memo } from 'react';
import Svg, { Polygon, Text } from 'react-native-svg';
import { colors, fonts, typography } from '../../../../constants/theme';
import { project } from '../viewport/views';
import { PATCH_ZOOM, REACH, patchesOf } from './patches';

const TINTS = [
  { fill: colors.mint },
  { fill: colors.line, fillOpacity: 0.45 },
  { fill: colors.goodTint, fillOpacity: 0.55 },
  { fill: colors.waitingTint, fillOpacity: 0.3 },
  { fill: colors.brand, fillOpacity: 0.08 },
];

// A name sits just beneath its centre, clear of a pin or price there.
const NAME = { drop: 28, pointsPerLetter: 7, gap: 20, height: 44 };

const overlap = (a, b) =>
  Math.abs(a.y - b.y) < NAME.height &&
  Math.abs(a.x - b.x) < ((a.name.length + b.name.length) * NAME.pointsPerLetter) / 2 + NAME.gap;

/** Where names would collide, the earlier one stays. */
function uncrowded(names) {
  const kept = [];
  for (const name of names) if (!kept.some((other) => overlap(name, other))) kept.push(name);
  return kept;
}

/** A city's localities as named patches: the ground of a map that has no streets to show. */
export const Sketch = memo(function Sketch({ cityId, lat, lng, zoom, width, height }) {
  const middle = project({ lat, lng }, PATCH_ZOOM);
  const scale = 2 ** (zoom - PATCH_ZOOM);
  const place = ({ x, y }) => ({
    x: Math.round((x - middle.x) * scale + width / 2),
    y: Math.round((y - middle.y) * scale + height / 2),
  });
  const crosses = (outline, axis, length) =>
    outline.some((point) => point[axis] > 0) && outline.some((point) => point[axis] < length);
  const mayReach = (position, length) =>
    Math.abs(position - length / 2) <= length / 2 + REACH * scale;

  const patches = patchesOf(cityId).map(({ name, rank, centre, outline }) => {
    const { x, y } = place(centre);
    const isNear = mayReach(x, width) && mayReach(y, height);
    return { name, rank, x, y, outline: isNear ? outline().map(place) : [] };
  });
  const isInSight = ({ outline }) => crosses(outline, 'x', width) && crosses(outline, 'y', height);

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      {patches.filter(isInSight).map(({ name, rank, outline }) => (
        <Polygon
          key={name}
          points={outline.map(({ x, y }) => `${x},${y}`).join(' ')}
          stroke={colors.white}
          strokeWidth={Math.min(1.5 * Math.sqrt(scale), 6)}
          strokeLinejoin="round"
          {...TINTS[rank % TINTS.length]}
        />
      ))}
      {uncrowded(patches)
        .filter(isInSight)
        .map(({ name, x, y }) => (
          <Text
            key={name}
            x={x}
            y={y + NAME.drop}
            textAnchor="middle"
            fill={colors.neutral}
            fontFamily={fonts.medium}
            fontSize={typography.caption.fontSize}
          >
            {name}
          </Text>
        ))}
    </Svg>
  );
});
