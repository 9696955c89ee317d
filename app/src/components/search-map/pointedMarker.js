import { formatRupeesShort } from '#domain/basics/rupees.js';
import { boxOf } from '../common/map/viewport/views';
import { MarkerFace } from './MarkerFace';

// Keeps a tag at the map's edge whole, and clear of the buttons at its top and foot.
const MARGINS = { width: 110, height: 140 };

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

function wayOut([west, south, east, north], { lat, lng }) {
  if (lat > north) return 'arrow-up';
  if (lat < south) return 'arrow-down';
  if (lng < west) return 'arrow-left';
  return lng > east ? 'arrow-right' : undefined;
}

/**
 * A card's price on its spot, over whichever pin or cluster holds it. The map stays where its user
 * put it, so a spot that is out of view gets an arrow at the edge.
 */
export function pointedMarker(card, view, { width, height }) {
  const icon = wayOut(boxOf(view, { width, height }), card);
  const inner = { width: width - MARGINS.width, height: height - MARGINS.height };
  const [west, south, east, north] = boxOf(view, inner);
  return {
    key: `pointed ${card.id} ${icon}`,
    lat: icon ? clamp(card.lat, south, north) : card.lat,
    lng: icon ? clamp(card.lng, west, east) : card.lng,
    label: `${card.title}, ${formatRupeesShort(card.price)}`,
    face: <MarkerFace group={{ price: card.price }} icon={icon} isChosen />,
    isAbove: true,
  };
}
