import { colors } from '../../constants/theme';
import { Photo } from '../kit';

/** The small copy is cached from the card, and stands in while the full one loads. */
export const SharpPhoto = ({ url, className }) => (
  <Photo url={url} className={className} style={{ pointerEvents: 'none' }}>
    <Photo url={url} isFull className="flex-1" style={{ backgroundColor: colors.transparent }} />
  </Photo>
);
