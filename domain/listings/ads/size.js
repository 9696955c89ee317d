import { readFeet } from '../../input/particulars.js';
import { agreed, find, stated } from '../../vocabulary/patterns.js';

const SQFT_PER_ACRE = 43_560;
const LARGEST_PLOT = 2.5 * SQFT_PER_ACRE;
const LONGEST_LEAD = 3;
const SMALLEST_BARE_AREA = 200;

const isLink = ({ is }) => is.colon || is.filler || is.of || is.comma || is.areaLabel;

/** Each area with its kind, which may stand on either side: "carpet area of 950 sft", "950 sft carpet". */
function areasIn(terms) {
  const taken = new Set();
  return terms.flatMap(({ is }, at) => {
    const lead = terms.slice(Math.max(0, at - LONGEST_LEAD), at);
    const label = lead.findLast((term) => !isLink(term));
    const isLabelled = label?.is.areaKind && !taken.has(label) && lead.at(-1).written !== ',';
    const [next, afterNext] = terms.slice(at + 1, at + 3);
    const bare = is.number ?? is.feet;
    const isBare =
      bare >= SMALLEST_BARE_AREA && !next?.is.unknown && (isLabelled || next?.is.areaKind);
    const sqft = isBare ? bare : is.sqft;
    if (sqft === undefined) return [];

    const noun = next && isLink(next) && next.written !== ',' ? afterNext : next;
    const labelsNext = noun?.is.areaKind && isLabelled;
    const kind = isLabelled ? label : noun?.is.areaKind && noun;
    if (!labelsNext) taken.add(kind);
    // A clubhouse's feet are not the property's.
    const isOfSomethingElse = !kind && noun?.is.amenity && !noun.is.balconies;
    if (isOfSomethingElse || (label?.is.otherArea && !lead.at(-1).is.comma)) return [];
    const isPlot = noun?.is.type === 'plot';
    return {
      sqft: is.unsure ? null : sqft,
      kind: kind?.is?.areaKind ?? (isPlot ? 'plot' : undefined),
    };
  });
}

function areaOf(terms, type) {
  // Any larger is the township's.
  const areas = areasIn(terms).filter(
    ({ sqft }) => sqft < (type === 'plot' ? LARGEST_PLOT : SQFT_PER_ACRE),
  );
  const sizesOf = (wanted) => areas.filter(({ kind }) => kind === wanted).map(({ sqft }) => sqft);
  if (type === 'plot')
    return {
      sqft: agreed(
        sizesOf('plot'),
        areas.map(({ sqft }) => sqft),
      ),
    };
  const kind = areas.find((area) => area.kind && area.kind !== 'plot')?.kind;
  return { kind, sqft: agreed(sizesOf(kind), sizesOf('plot')) };
}

/** "30x40", "30 ft by 40 ft". */
function sidesIn(terms) {
  const [lengthFt, widthFt] = [
    '[number|feet] times number|feet|sqft',
    'number|feet times [number|feet|sqft]',
  ].map((pattern) => stated(terms, pattern));
  // "24x7" is no plot.
  return Math.min(lengthFt, widthFt) >= 8 ? { lengthFt, widthFt } : {};
}

function roadWidthIn(terms) {
  const widths = (unit) => find(terms, `[${unit}] road`, `road colon [${unit}]`);
  return agreed(
    widths('feet'),
    widths('metres').map((metres) => readFeet(`${metres} m`).value),
  );
}

/**
 * `exactSqft` is not rounded, so that a rate per square metre gives a round price.
 * @param {import('../../vocabulary/terms.js').Term[]} terms
 */
export function readSize(terms, type) {
  const area = areaOf(terms, type);
  const sides = ['plot', 'shop'].includes(type) ? sidesIn(terms) : {};
  const fromSides = sides.lengthFt * sides.widthFt || undefined;
  const exactSqft = area.sqft ?? fromSides;
  const sidesFit = Math.abs(fromSides - exactSqft) * 10 <= exactSqft;
  return {
    exactSqft,
    facts: {
      areaSqft: exactSqft && Math.round(exactSqft),
      areaKind: area.sqft && area.kind,
      ...(sidesFit && sides),
      roadWidthFt: roadWidthIn(terms),
      frontageFt: stated(terms, '[feet] frontage', 'frontage colon|of? [feet]'),
    },
  };
}
