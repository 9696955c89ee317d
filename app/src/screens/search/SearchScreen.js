import { useState } from 'react';
import { DistancesFor } from '../../components/common/listings/Distances';
import { Screen } from '../../components/kit';
import { ResultsList } from '../../components/search/ResultsList';
import { SearchHeader } from '../../components/search/SearchHeader';
import { useSearch } from '../../components/search/useSearch';
import { ResultsMap } from '../../components/search-map/ResultsMap';
import { FiltersSheet } from '../../modals/FiltersSheet';

export function SearchScreen({ route, navigation }) {
  const { search, query, onChange } = useSearch(route, navigation);
  const [isMap, setIsMap] = useState(false);
  const [isFiltering, setIsFiltering] = useState(false);
  const onPickLocality = () => navigation.navigate('ChooseLocality', search);

  const header = (
    <SearchHeader
      {...{ search, onChange, isMap, onPickLocality }}
      onToggleMap={() => setIsMap(!isMap)}
      onEditPlaces={() => navigation.navigate('ChoosePlaces', search)}
      onFilter={() => setIsFiltering(true)}
    />
  );
  return (
    <Screen header={header}>
      <DistancesFor search={search}>
        {isMap ? (
          <ResultsMap
            filters={search}
            onPickLocality={onPickLocality}
            onShowList={() => setIsMap(false)}
          />
        ) : (
          <ResultsList {...{ search, query, onChange }} />
        )}
      </DistancesFor>
      <FiltersSheet
        search={search}
        isOpen={isFiltering}
        onApply={onChange}
        onClose={() => setIsFiltering(false)}
      />
    </Screen>
  );
}
