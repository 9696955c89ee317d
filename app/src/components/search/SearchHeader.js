import { View } from 'react-native';
import { withPurpose } from '#domain/search/changes.js';
import { activeFilters, whatText } from '#domain/search/wording.js';
import { useWhereText } from '../../hooks/usePlaces';
import { Chip, IconButton, Sideways, TopBar, useWidthClass } from '../kit';
import { PurposeSwitch } from './PurposeSwitch';
import { SearchChips } from './SearchChips';
import { SearchPill } from './SearchPill';

function mapControl(hasList, hasMap) {
  if (!hasMap) return { icon: 'map', title: 'Show map' };
  return hasList ? { icon: 'grid', title: 'Hide map' } : { icon: 'list', title: 'Show list' };
}

/** An icon on a phone, and an icon with its words where there is room. */
function Control({ title, label = title, count, ...props }) {
  if (useWidthClass() === 'phone') return <IconButton isRaised {...{ label, count }} {...props} />;
  return <Chip title={count ? label : title} isSelected={count > 0} {...props} />;
}

export function SearchHeader({
  search,
  onChange,
  hasList,
  hasMap,
  onToggleMap,
  onPickLocality,
  onEditPlaces,
  onFilter,
}) {
  const filters = activeFilters(search);
  const where = useWhereText(search);
  const isLaptop = useWidthClass() === 'laptop';
  const purpose = (
    <PurposeSwitch
      value={search.purpose}
      onChange={(next) => onChange(withPurpose(search, next))}
    />
  );
  return (
    <TopBar className="border-b border-line">
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
        <View className={`flex-1 flex-row ${isLaptop ? 'mr-2 max-w-[480px]' : ''}`}>
          <SearchPill title={where} detail={whatText(search)} onPress={onPickLocality} />
        </View>
        {isLaptop && <View>{purpose}</View>}
        <Control
          icon="sliders"
          title="Filters"
          label={filters.length > 0 ? `Filters, ${filters.length} set` : 'Filters'}
          count={filters.length}
          onPress={onFilter}
        />
        <View className={isLaptop ? 'ml-auto' : ''}>
          <Control {...mapControl(hasList, hasMap)} onPress={onToggleMap} />
        </View>
      </View>
      <View className="pb-1.5">
        <Sideways mayWrap={isLaptop}>
          {!isLaptop && purpose}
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
