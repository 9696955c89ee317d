import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/theme';

const {
  brand,
  forest,
  pine,
  white,
  waitingTint: lamp,
  bad: brick,
  info: glass,
  waiting: earth,
} = colors;

const Windows = ({ xs, ys, width = 5, height = 5, fill = white }) =>
  xs.flatMap((x) =>
    ys.map((y) => <Rect key={`${x} ${y}`} {...{ x, y, width, height, fill }} rx={1} />),
  );

const Tree = ({ x, y = 64 }) => (
  <G transform={`translate(${x} ${y})`}>
    <Circle cy={-16} r={8} fill={brand} />
    <Path d="M0 0v-16m0 7l4-4" stroke={pine} strokeWidth={1.6} strokeLinecap="round" />
  </G>
);

const SCENES = {
  flats: (
    <>
      <Circle cx={26} cy={24} r={9} fill={white} />
      <Path d="M50 64V9a3 3 0 0 1 3-3h6V1h10v5h10a3 3 0 0 1 3 3v55z" fill={forest} />
      <Path d="M26 64V28a3 3 0 0 1 3-3h21v39z" fill={brand} />
      <Windows xs={[55, 63.5, 72]} ys={[13, 23, 33, 43]} />
      <Windows xs={[31, 40]} ys={[32, 42, 52]} fill={lamp} />
      <Rect x={62} y={54} width={8} height={12} rx={2} fill={lamp} />
      <Tree x={14} />
    </>
  ),
  house: (
    <>
      <Rect x={64} y={12} width={7} height={16} rx={1} fill={pine} />
      <Path d="M27 64V33l25-20 25 20v31z" fill={white} />
      <Path
        d="M23 35l29-23 29 23"
        fill="none"
        stroke={brick}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={52} cy={30} r={3.5} fill={forest} />
      <Path d="M46 64V49a6 6 0 0 1 12 0v15z" fill={forest} />
      <Windows xs={[32, 63]} ys={[43]} width={9} height={9} fill={earth} />
      <Tree x={13} />
    </>
  ),
  shop: (
    <>
      <Path d="M52 64V10l30-8v62z" fill={glass} />
      <Windows xs={[58]} ys={[16, 24, 32, 40, 48]} width={18} height={3} />
      <Rect x={17} y={34} width={42} height={30} fill={white} />
      <Path
        d="M18 28h40l4 10a4.8 4.8 0 0 1-9.6 0 4.8 4.8 0 0 1-9.6 0 4.8 4.8 0 0 1-9.6 0 4.8 4.8 0 0 1-9.6 0 4.8 4.8 0 0 1-9.6 0z"
        fill={pine}
      />
      <Path
        d="M26 28h8l-.8 10a4.8 4.8 0 0 1-9.6 0zm16 0h8l2.4 10a4.8 4.8 0 0 1-9.6 0z"
        fill={brand}
      />
      <Windows xs={[22]} ys={[48]} width={18} height={10} fill={glass} />
      <Rect x={45} y={48} width={9} height={18} rx={1.5} fill={pine} />
    </>
  ),
  land: (
    <>
      <Circle cx={72} cy={14} r={8} fill={white} />
      <Path d="M2 64l18-20h68v20z" fill={forest} />
      <Path
        d="M15 59l9-10h52l5 10z"
        fill="none"
        stroke={white}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <Rect x={44} y={32} width={2.5} height={22} rx={1} fill={earth} />
      <Rect x={33} y={20} width={25} height={16} rx={3} fill={white} />
      <Path d="M38 26h15m-15 4.5h9" stroke={brick} strokeWidth={2} strokeLinecap="round" />
      <Tree x={72} y={45} />
    </>
  ),
};

/** @param {{ scene: keyof SCENES, scale?: number }} props */
export const TileArt = ({ scene, scale = 1 }) => (
  <Svg width={88 * scale} height={64 * scale} viewBox="0 0 88 64">
    {SCENES[scene]}
  </Svg>
);
