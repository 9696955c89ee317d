import { shadows } from '../../constants/theme';
import { Touchable } from '../kit';
import { SearchLines } from './SearchLines';

/** Looks like a search box, and opens the page that has one. */
export function SearchPill({ title, detail, onPress }) {
  return (
    <Touchable
      label={`Choose a locality. ${title}, ${detail}`}
      onPress={onPress}
      style={shadows.floating}
      className="min-h-[52px] flex-1 flex-row items-center gap-3 rounded-full bg-white px-4 py-1"
    >
      <SearchLines icon="search" title={title} detail={detail} />
    </Touchable>
  );
}
