import { View } from 'react-native';
import { withPurpose } from '#domain/search/changes.js';
import { activeFilters, whatText } from '#domain/search/wording.js';
import { useWhereText } from '../../hooks/usePlaces';
import { IconButton, Sideways, TopBar } from '../kit';
import { PurposeSwitch } from './PurposeSwitch';
import { SearchChips } from './SearchChips';
import { SearchPill } from './SearchPill';

export function SearchHeader({
  search,
  onChange,
  isMap,
  onToggleMap,
  onPickLocality,
  onEditPlaces,
  onFilter,
}) {
  const filters = activeFilters(search);
  const where = useWhereText(search);
  return (
    <TopBar className="border-b border-line">
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
        <SearchPill title={where} detail={whatText(search)} onPress={onPickLocality} />
        <IconButton
          isRaised
          icon="sliders"
          label={filters.length > 0 ? `Filters, ${filters.length} set` : 'Filters'}
          count={filters.length}
          onPress={onFilter}
        />
        <IconButton
          isRaised
          icon={isMap ? 'list' : 'map'}
          label={isMap ? 'Show list' : 'Show map'}
          onPress={onToggleMap}
        />
      </View>
      <View className="pb-1.5">
        <Sideways>
          <PurposeSwitch
            value={search.purpose}
            onChange={(purpose) => onChange(withPurpose(search, purpose))}
          />
          <SearchChips
            search={search}
            onRemove={({ removed }) => onChange(removed)}
            onEditPlaces={onEditPlaces}
          />
        </Sideways>
      </View>
    </TopBar>
  );
}
