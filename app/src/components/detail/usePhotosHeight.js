import { useWindowDimensions } from 'react-native';
import { useRoom, useWidthClass } from '../kit';

const PAGER_SHARE_OF_HEIGHT = 0.44;
const MOSAIC = { shareOfHeight: 0.5, shareOfWidth: 0.48, most: 500 };
// The header lies over a phone's photos. Above a mosaic it waits for the headline to pass.
const HEADER_ROOM = 130;
const HEADLINE_ROOM = 80;

/** How high a listing's photos are, and how far its page scrolls before the header has the title. */
export function usePhotosHeight() {
  const { height } = useWindowDimensions();
  const room = useRoom();
  if (useWidthClass() === 'phone') {
    const photosHeight = Math.round(height * PAGER_SHARE_OF_HEIGHT);
    return { photosHeight, titleFrom: photosHeight - HEADER_ROOM };
  }
  const { shareOfHeight, shareOfWidth, most } = MOSAIC;
  const photosHeight = Math.round(Math.min(height * shareOfHeight, room * shareOfWidth, most));
  return { photosHeight, titleFrom: photosHeight + HEADLINE_ROOM };
}
