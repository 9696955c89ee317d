import { alpha, CREAM, darken } from './colour.js';
import { path, spread, stroke, times } from './svg.js';

function diamonds({ camera }, [x0, x1], zs, colours) {
  const diamond = (x, z) =>
    camera.outline([
      [x - 8, 0, z],
      [x, 0, z - 9],
      [x + 8, 0, z],
      [x, 0, z + 9],
    ]);
  const row = (z) => spread(x0, x1, Math.round((x1 - x0) / 21), (x) => diamond(x, z));
  return spread(...zs, 5, (z, i) => path(row(z), colours[i % 2]));
}

const stripes = ({ camera }, [x0, x1], zs, colours) =>
  spread(...zs, 7, (z, i) =>
    path(camera.flat([x0 - 8, x1 + 8], 0, [z - 3, z + 3]), colours[i % 2]),
  );

function medallion({ camera }, [x0, x1], [z0, z1], colours) {
  const ring = (reach, count) =>
    times(count, (i) => {
      const angle = (i * 2 * Math.PI) / count;
      const x = (x0 + x1 + Math.cos(angle) * (x1 - x0) * reach) / 2;
      const z = (z0 + z1 + Math.sin(angle) * (z1 - z0) * reach) / 2;
      return camera.disc(x, 0, z, 7, 5);
    });
  return times(4, (i) => path(ring((i + 1) / 4, (i + 1) * 8), colours[i % 2]));
}

/** A flat-woven rug with a border and a fringe. */
export function dhurrie(look, [x0, x1], [z0, z1]) {
  const { camera, palette, random } = look;
  const [ground, thread] = random.pick([
    [palette.deep, CREAM],
    ['#FAEFD9', palette.deep],
    [darken(palette.feature, 0.12), CREAM],
  ]);
  const weave = random.pick([diamonds, stripes, medallion]);
  return [
    stroke(
      spread(x0, x1, 50, (x) => camera.line([x, 0, z1], [x, 0, z1 + 4])),
      CREAM,
      2,
    ),
    path(camera.flat([x0, x1], 0, [z0, z1]), ground),
    stroke(camera.flat([x0 + 9, x1 - 9], 0, [z0 + 9, z1 - 8]), palette.accent, 5),
    weave(
      look,
      [x0 + 26, x1 - 26],
      [z0 + 28, z1 - 25],
      [alpha(thread, 0.55), alpha(palette.accent, 0.7)],
    ),
  ];
}
