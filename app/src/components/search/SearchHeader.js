import { View } from 'react-native';
import { withPurpose } from '#domain/search/changes.js';
import { activeFilters, whatText, whereText } from '#domain/search/wording.js';
import { Chip, IconButton, Sideways, TopBar } from '../kit';
import { PurposeSwitch } from './PurposeSwitch';
import { SearchPill } from './SearchPill';

export function SearchHeader({ search, onChange, isMap, onToggleMap, onPickLocality, onFilter }) {
  const filters = activeFilters(search);
  const remove = (names) =>
    onChange({ ...search, ...Object.fromEntries(names.map((name) => [name, null])) });
  return (
    <TopBar className="border-b border-line">
      <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
        <SearchPill title={whereText(search)} detail={whatText(search)} onPress={onPickLocality} />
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
          {filters.map(({ text, names }) => (
            <Chip
              key={names[0]}
              icon="x"
              title={text}
              label={`Remove filter: ${text}`}
              onPress={() => remove(names)}
            />
          ))}
        </Sideways>
      </View>
    </TopBar>
  );
}
